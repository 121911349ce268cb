import type { AppMessage } from '../protocol';
import { sendToApp, subscribeToApp } from './appBridge';
import { YandexMap } from './YandexMap';

let map: YandexMap | undefined;

/** The app answers ready with setCamera, which creates the map, and then setScene. */
function applyMessage(message: AppMessage): void {
  if (message.type === 'setScene') {
    map?.setScene(message.scene);
  } else {
    map ??= new YandexMap(document.getElementById('map')!, message.camera);
    map.setCamera(message.camera, message.cameraVersion);
  }
}

async function runOrReportError(operation: () => unknown): Promise<void> {
  try {
    await operation();
  } catch {
    sendToApp({ type: 'error' });
  }
}

// After a refused key or a network failure, ymaps3 is not defined.
void runOrReportError(async () => {
  await ymaps3.ready;
  subscribeToApp((message) => runOrReportError(() => applyMessage(message)));
  sendToApp({ type: 'ready' });
});
