import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { press, renderApp } from '../support/renderApp';
import { FakeSeriesServer } from './FakeSeriesServer';

export async function openQrScreen({ handlers, ...options } = {}) {
  const seriesServer = new FakeSeriesServer();
  const app = await renderApp({
    ...options,
    handlers: { ...seriesServer.handlers, ...handlers },
  });
  await press('Show QR');
  return { ...app, seriesServer };
}

export function getQrCodeProps() {
  return screen.UNSAFE_queryByType(QRCode)?.props;
}

export function getDisplayedPayload() {
  return getQrCodeProps()?.value ?? null;
}
