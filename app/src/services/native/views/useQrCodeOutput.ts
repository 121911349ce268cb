import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** A new array would make the library create a new output. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Detects codes with AVFoundation on iOS. A code that is not text has an undefined payload. */
export function useQrCodeOutput(
  onDetected: (payloads: (string | undefined)[]) => void
): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: (objects) =>
      onDetected(objects.filter(isScannedCode).map(({ value }) => value)),
  });
}
