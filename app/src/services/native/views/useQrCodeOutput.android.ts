import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A new array would make the library create a new output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Detects codes with ML Kit. Its package is not linked on iOS, where importing it would throw. */
export function useQrCodeOutput(
  onDetected: (payloads: (string | undefined)[]) => void
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) =>
      onDetected(barcodes.map(({ rawValue }) => rawValue)),
    // The error concerns one frame, and the next frame is analysed as usual.
    onError: () => onDetected([]),
  });
}
