import {
  APP_MESSAGE_PREFIX,
  type AppMessage,
  type PageMessage,
} from '../protocol';

declare global {
  interface Window {
    /** Injected by react-native-webview. */
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function sendToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Returns the unsubscribe function. */
export function subscribeToApp(
  listener: (message: AppMessage) => void
): () => void {
  const handleEvent = ({ data }: MessageEvent<unknown>): void => {
    if (typeof data === 'string' && data.startsWith(APP_MESSAGE_PREFIX)) {
      listener(JSON.parse(data.slice(APP_MESSAGE_PREFIX.length)));
    }
  };
  window.addEventListener('message', handleEvent);
  return () => window.removeEventListener('message', handleEvent);
}
