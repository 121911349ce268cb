import { useQuery } from '@tanstack/react-query';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import type { CSSProperties, ReactNode } from 'react';
import type { PdfViewProps } from '../../../app/src/services/NativeViews';

const RASTER_SCALE = 2;
const PAGE_STYLE: CSSProperties = {
  flex: 1,
  minHeight: 0,
  margin: 12,
  objectFit: 'contain',
};

/** Returns a PNG data URL. A receipt has one page. */
async function rasteriseFirstPage(url: string): Promise<string> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({ url }).promise;
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: RASTER_SCALE });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  await page.render({ canvas, viewport }).promise;
  await pdf.destroy();
  return canvas.toDataURL();
}

export function FakePdfView({ file, label }: PdfViewProps): ReactNode {
  const { data: imageUrl } = useQuery({
    queryKey: ['pdfPage', file.uri],
    queryFn: () => rasteriseFirstPage(file.uri),
    staleTime: Infinity,
    throwOnError: true,
  });
  return imageUrl && <img src={imageUrl} alt={label} style={PAGE_STYLE} />;
}
