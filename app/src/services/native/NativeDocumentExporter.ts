import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import type { DocumentExporter, LocalFile } from '../DocumentExporter';
import { SerialQueue } from './SerialQueue';

declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Sizes are in points. iOS otherwise adds padding and a beige background. */
const A4_PAGE = { width: 595, height: 842, padding: 0, bgColor: '#ffffff' };

function encodeUtf8AsBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return BlobUtil.base64.encode(
    Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')
  );
}

export class NativeDocumentExporter implements DocumentExporter {
  /** The PDF converter holds one conversion: a second is rejected on Android and replaces the first on iOS. */
  private readonly queue = new SerialQueue();
  private fileCount = 0;

  createPdf(html: string, baseName: string): Promise<LocalFile> {
    return this.createFile(
      `${baseName}.pdf`,
      'application/pdf',
      async (path) => {
        // The fileName option is no use, because Android appends random digits to it.
        const { filePath } = await generatePDF({ html, ...A4_PAGE });
        await BlobUtil.fs.mv(filePath, path);
      }
    );
  }

  /** Passes bytes, because iOS drops a leading byte order mark from a string argument. */
  createCsv(text: string, baseName: string): Promise<LocalFile> {
    return this.createFile(`${baseName}.csv`, 'text/csv', (path) =>
      BlobUtil.fs.writeFile(path, encodeUtf8AsBase64(text), 'base64')
    );
  }

  async shareFile({ uri, mimeType }: LocalFile): Promise<void> {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  }

  /** Gives each file its own directory, and first deletes the files of earlier launches. */
  private createFile(
    fileName: string,
    mimeType: string,
    writeFile: (path: string) => Promise<unknown>
  ): Promise<LocalFile> {
    return this.queue.runTask(async () => {
      const { fs } = BlobUtil;
      // On Android, react-native-share exposes no private directory except the cache.
      const exportDirectory = `${fs.dirs.CacheDir}/exports`;
      if (this.fileCount === 0 && (await fs.exists(exportDirectory))) {
        await fs.unlink(exportDirectory);
      }
      this.fileCount += 1;
      const directory = `${exportDirectory}/${this.fileCount}`;
      await fs.mkdir(directory);
      await writeFile(`${directory}/${fileName}`);
      const uri = `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
      return { uri, fileName, mimeType };
    });
  }
}
