import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type { WebPageViewProps } from '../../../app/src/services/NativeViews';

/** Gives an html source the object that react-native-webview injects. A page loaded by uri defines it itself. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage({ message }, '*') };</script>`;

const FRAME_STYLE: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
};

/** An iframe cannot send headers, so the fake processor's pages also take them as query parameters. */
function buildFrameUrl(
  uri: string,
  headers: Record<string, string> = {}
): string {
  const url = new URL(uri);
  Object.entries(headers).forEach(([name, value]) =>
    url.searchParams.set(name, value)
  );
  return url.href;
}

/** An iframe cannot observe navigation, so the fake processor's pages report theirs as navigationUrl. */
export function FakeWebPageView({
  source,
  label,
  ref,
  onMessage,
  shouldLoadUrl,
}: WebPageViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) =>
        frameRef.current?.contentWindow?.postMessage(message, '*'),
    }),
    []
  );

  const onFrameMessage = useEffectEvent(
    ({
      source: sender,
      data,
    }: MessageEvent<{ message?: string; navigationUrl?: string }>) => {
      if (sender !== frameRef.current?.contentWindow) {
        return;
      }
      if (data.navigationUrl) {
        shouldLoadUrl(data.navigationUrl);
      } else if (data.message) {
        onMessage?.(data.message);
      }
    }
  );
  useEffect(() => {
    const listener = (event: MessageEvent): void => onFrameMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  const content =
    'uri' in source
      ? { src: buildFrameUrl(source.uri, source.headers) }
      : { srcDoc: source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`) };
  return (
    <iframe ref={frameRef} title={label} style={FRAME_STYLE} {...content} />
  );
}
