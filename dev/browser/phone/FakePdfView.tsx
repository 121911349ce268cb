import type { CSSProperties, ReactNode } from 'react';
import type { PdfViewProps } from '../../../app/src/services/NativeViews';

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', border: 0 };

export function FakePdfView({ file, label }: PdfViewProps): ReactNode {
  return (
    <iframe
      title={label}
      src={`${file.uri}#toolbar=0&view=FitH`}
      style={FRAME_STYLE}
    />
  );
}
