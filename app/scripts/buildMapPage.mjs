// Bundles src/mapPage/script into a module that exports it as a string, because Hermes keeps no function source.
// Usage: node buildMapPage.mjs OUTPUT_PATH
import { buildSync } from 'esbuild';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const { outputFiles } = buildSync({
  entryPoints: [join(import.meta.dirname, '../src/mapPage/script/main.ts')],
  bundle: true,
  minifyWhitespace: true,
  format: 'iife',
  target: 'es2019',
  write: false,
});

writeFileSync(
  process.argv[2],
  `// Generated from ./script by \`npm run build:map-page\`. Do not edit.
export const PAGE_SCRIPT: string = ${JSON.stringify(outputFiles[0].text)};
`
);
