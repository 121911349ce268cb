import { useEffect, type ComponentType, type CSSProperties } from 'react';
import type { CodeScannerViewProps } from '../../../app/src/services/NativeViews';
import type { FakeDevice } from '../../appFakes/FakeDevice';

const PREVIEW_STYLE: CSSProperties = {
  flex: 1,
  background: 'radial-gradient(circle at 50% 40%, #3d4654, #11151b 80%)',
};

export function createFakeCodeScannerView(
  device: FakeDevice
): ComponentType<CodeScannerViewProps> {
  return function FakeCodeScannerView({ isActive, onCodeScanned }) {
    useEffect(
      () =>
        isActive ? device.cameraCodes.subscribe(onCodeScanned) : undefined,
      [isActive, onCodeScanned]
    );
    return <div style={PREVIEW_STYLE} />;
  };
}
