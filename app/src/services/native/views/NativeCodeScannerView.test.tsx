import { render, screen } from '@testing-library/react-native';
import { Camera, useObjectOutput } from 'react-native-vision-camera';
import { NativeCodeScannerView } from './NativeCodeScannerView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useObjectOutput: jest.fn(),
  isScannedCode: (object) => 'value' in object,
}));

const callbacks = { onCodeScanned: jest.fn(), onUnavailable: jest.fn() };

function emitFrame(...payloads) {
  const [{ onObjectsScanned }] = jest.mocked(useObjectOutput).mock.lastCall;
  onObjectsScanned(payloads.map((value) => ({ value })));
}

test("reports a frame's first text code, and no frame after it becomes inactive", () => {
  render(<NativeCodeScannerView {...callbacks} isActive />);
  emitFrame();
  emitFrame(undefined, 'first', 'second');
  screen.rerender(<NativeCodeScannerView {...callbacks} isActive={false} />);
  emitFrame('late');
  expect(callbacks.onCodeScanned.mock.calls).toEqual([['first']]);
});

test('reports a camera error as unavailable', () => {
  render(<NativeCodeScannerView {...callbacks} isActive />);
  const [{ onError }] = jest.mocked(Camera).mock.lastCall;
  onError(new Error('No back camera'));
  expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
});
