import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { CodeScannerViewProps } from '../../NativeViews';
import { useQrCodeOutput } from './useQrCodeOutput';

export function NativeCodeScannerView({
  isActive,
  onCodeScanned,
  onUnavailable,
}: CodeScannerViewProps): ReactNode {
  const output = useQrCodeOutput((payloads) => {
    const payload = payloads.find(Boolean);
    // The session stops asynchronously, so frames can arrive after isActive becomes false.
    if (payload && isActive) {
      onCodeScanned(payload);
    }
  });

  return (
    <Camera
      // With a position instead of a device, a missing camera is reported to onError.
      device="back"
      outputs={[output]}
      isActive={isActive}
      orientationSource="interface"
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      onError={() => onUnavailable()}
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
});
