import { render } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { NativeWebPageView } from './NativeWebPageView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderPage(source = { html: '', baseUrl: 'https://app.example' }) {
  const props = {
    ref: createRef(),
    shouldLoadUrl: (url) => url.startsWith('https://allowed.example'),
    onLoadError: jest.fn(),
  };
  render(<NativeWebPageView source={source} label="Map" {...props} />);
  const [webViewProps] = jest.mocked(WebView).mock.lastCall;
  const window = { dispatchEvent: jest.fn(), location: { assign: jest.fn() } };
  webViewProps.ref.current = {
    injectJavaScript: (script) =>
      runInNewContext(script, { window, MessageEvent }),
  };
  return { ...props, webViewProps, window };
}

test.each([
  ['https://issuer.example/challenge', false, true],
  ['https://allowed.example/next', true, true],
  ['https://other.example/', true, false],
  ['https://other.example/', undefined, false],
  ['paypay://pay', false, false],
])(
  'a request for %s with isTopFrame %s loads: %s',
  (url, isTopFrame, expected) => {
    const { webViewProps } = renderPage();
    expect(webViewProps.onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(
      expected
    );
  }
);

test("a message reaches the page's window unchanged", () => {
  const { ref, window } = renderPage();
  const message = '{"name":"京橋 \'A\' \\"B\\" </script>"}\n';
  ref.current.postMessage(message);
  const [event] = window.dispatchEvent.mock.lastCall;
  expect([event.type, event.data]).toEqual(['message', message]);
});

test('on Android a new window loads in the same view if shouldLoadUrl allows it', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { webViewProps, window } = renderPage();
  for (const targetUrl of [
    'https://other.example/',
    'https://allowed.example/',
  ]) {
    webViewProps.onOpenWindow({ nativeEvent: { targetUrl } });
  }
  expect(window.location.assign.mock.calls).toEqual([
    ['https://allowed.example/'],
  ]);
});

test('a 5xx response is a load error, and a 4xx page is shown', () => {
  const { webViewProps, onLoadError } = renderPage();
  webViewProps.onHttpError({ nativeEvent: { statusCode: 410 } });
  expect(onLoadError).not.toHaveBeenCalled();
  webViewProps.onHttpError({ nativeEvent: { statusCode: 503 } });
  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test("the system's text scale applies to a remote page but not to the map page", () => {
  const remotePage = renderPage({ uri: 'https://allowed.example/' });
  expect(remotePage.webViewProps.textZoom).toBeUndefined();
  expect(renderPage().webViewProps.textZoom).toBe(100);
});
