import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../../theme';
import type { WebPageViewProps } from '../../NativeViews';

/** Only iOS asks about the web pages in frames, such as a 3-D Secure challenge. */
function isFramedPage(request: { url: string; isTopFrame?: boolean }): boolean {
  return request.isTopFrame === false && /^(https?|about):/i.test(request.url);
}

function renderLoadingIndicator(): ReactElement {
  return (
    <ActivityIndicator
      size="large"
      color={colors.accent}
      style={[StyleSheet.absoluteFill, styles.loading]}
    />
  );
}

export function NativeWebPageView({
  source,
  label,
  ref,
  onMessage,
  shouldLoadUrl,
  onLoadError,
}: WebPageViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({
      // WebView.postMessage dispatches on document on Android and on window on iOS.
      postMessage: (data) =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}));`
        ),
    }),
    []
  );

  /** Loads a new window's URL in this view, as iOS does by itself. */
  function loadWindowUrl(url: string): void {
    if (shouldLoadUrl(url)) {
      webViewRef.current?.injectJavaScript(
        `window.location.assign(${JSON.stringify(url)});`
      );
    }
  }

  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={label}
      // The library opens any URL outside this list in another app without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        isFramedPage(request) || shouldLoadUrl(request.url)
      }
      onOpenWindow={
        Platform.OS === 'android'
          ? ({ nativeEvent }) => loadWindowUrl(nativeEvent.targetUrl)
          : undefined
      }
      onMessage={
        onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))
      }
      onError={(event) => {
        // Suppresses the library's untranslated error view.
        event.preventDefault();
        onLoadError();
      }}
      onHttpError={({ nativeEvent }) =>
        nativeEvent.statusCode >= 500 && onLoadError()
      }
      onContentProcessDidTerminate={() => onLoadError()}
      onRenderProcessGone={() => onLoadError()}
      // Android applies the system's text scale, which would overflow the map page's fixed-size pins.
      textZoom={'html' in source ? 100 : undefined}
      allowsLinkPreview={false}
      startInLoadingState
      renderLoading={renderLoadingIndicator}
    />
  );
}

const styles = StyleSheet.create({
  loading: { backgroundColor: colors.background },
});
