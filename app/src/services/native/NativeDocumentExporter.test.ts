import { existsSync, readFileSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { NativeDocumentExporter } from './NativeDocumentExporter';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => {
  const fs = require('node:fs');
  return {
    base64: { encode: require('node:buffer').btoa },
    fs: {
      dirs: {
        CacheDir: fs.mkdtempSync(
          `${require('node:os').tmpdir()}/komadome cache-`
        ),
      },
      exists: async (path) => fs.existsSync(path),
      unlink: (path) => fs.promises.rm(path, { recursive: true }),
      mkdir: (path) => fs.promises.mkdir(path, { recursive: true }),
      mv: fs.promises.rename,
      writeFile: fs.promises.writeFile,
    },
  };
});

const { CacheDir } = BlobUtil.fs.dirs;
const readText = ({ uri }) => readFileSync(fileURLToPath(uri), 'utf8');

jest.mocked(generatePDF).mockImplementation(async ({ html }) => {
  const filePath = `${CacheDir}/conversion.pdf`;
  await writeFile(filePath, html);
  return { filePath };
});
afterAll(() => rmSync(CacheDir, { recursive: true }));

test('the URI names the file exactly, whatever characters baseName has', async () => {
  const file = await new NativeDocumentExporter().createPdf(
    'receipt',
    '領収書 #1'
  );
  expect(basename(fileURLToPath(file.uri))).toBe('領収書 #1.pdf');
  expect(readText(file)).toBe('receipt');
});

test('concurrent PDFs with one name keep their own content', async () => {
  const exporter = new NativeDocumentExporter();
  const files = await Promise.all(
    ['first', 'second'].map((html) => exporter.createPdf(html, 'receipt'))
  );
  expect(files.map(readText)).toEqual(['first', 'second']);
});

test('a CSV file keeps its byte order mark and Japanese text', async () => {
  const text = '\ufeff駐車場,金額\r\n𠮷田,1100\r\n';
  expect(
    readText(await new NativeDocumentExporter().createCsv(text, 'receipts'))
  ).toBe(text);
});

test('the first export of a launch deletes the files of earlier launches', async () => {
  const earlierFile = await new NativeDocumentExporter().createCsv(
    '1',
    'earlier'
  );
  await new NativeDocumentExporter().createCsv('2', 'later');
  expect(existsSync(fileURLToPath(earlierFile.uri))).toBe(false);
});

test('shares the file without treating a dismissal as a failure', async () => {
  const exporter = new NativeDocumentExporter();
  const file = await exporter.createPdf('receipt', 'receipt');
  await exporter.shareFile(file);
  expect(Share.open).toHaveBeenCalledWith({
    url: file.uri,
    type: 'application/pdf',
    failOnCancel: false,
  });
});
