import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      createRequire(import.meta.url).resolve(
        'zxing-wasm/reader/zxing_reader.wasm'
      )
    ),
  },
});

/** Returns the text of every code of format (QRCode or Code128) in a PNG. */
export async function decodeCodes(png, format) {
  return (await readBarcodes(new Uint8Array(png), { formats: [format] })).map(
    ({ text }) => text
  );
}
