import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createYandexPageSource } from './createYandexPageSource';

test('pageScript.generated.ts equals the output of npm run build:map-page', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'map-page-'));
  const outputPath = join(outputDirectory, 'pageScript.generated.ts');
  execFileSync(process.execPath, [
    join(__dirname, '../../scripts/buildMapPage.mjs'),
    outputPath,
  ]);
  const expectedSource = readFileSync(outputPath, 'utf8');
  rmSync(outputDirectory, { recursive: true });

  expect(readFileSync(join(__dirname, 'pageScript.generated.ts'), 'utf8')).toBe(
    expectedSource
  );
});

test('apiKey stays inside its query parameter', () => {
  const { html, baseUrl } = createYandexPageSource({
    apiKey: 'a"&b<',
    baseUrl: 'https://app.example.com/',
  });
  expect(html).toContain('?apikey=a%22%26b%3C&amp;lang=en_US"');
  expect(baseUrl).toBe('https://app.example.com/');
});
