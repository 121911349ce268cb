import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const MIN_CODE_WIDTH = 100;
const RASTER_SCALE = 3;
const MARGIN_PIXELS = 80;

prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** A code that is scrolled away or under a dialog cannot be scanned. */
function isUncovered(svg: SVGSVGElement): boolean {
  const { x, y, width, height } = svg.getBoundingClientRect();
  const topElement = svg.ownerDocument.elementFromPoint(
    x + width / 2,
    y + height / 2
  );
  return width >= MIN_CODE_WIDTH && svg.contains(topElement);
}

async function rasterise(svg: SVGSVGElement): Promise<ImageData> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const [width, height] = [
    image.width * RASTER_SCALE,
    image.height * RASTER_SCALE,
  ];
  const canvas = new OffscreenCanvas(
    width + 2 * MARGIN_PIXELS,
    height + 2 * MARGIN_PIXELS
  );
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, MARGIN_PIXELS, MARGIN_PIXELS, width, height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** Decodes the code that the phone is displaying from its pixels, as a reader would. */
export async function readDisplayedCode(
  phoneWindow: Window,
  format: 'QRCode' | 'Code128'
): Promise<string> {
  for (const svg of [...phoneWindow.document.querySelectorAll('svg')].filter(
    isUncovered
  )) {
    const [result] = await readBarcodes(await rasterise(svg), {
      formats: [format],
    });
    if (result) {
      return result.text;
    }
  }
  throw new Error(
    `The phone is not showing a ${format === 'QRCode' ? 'QR code' : 'barcode'}.`
  );
}
