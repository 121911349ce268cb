import { screen } from '@testing-library/react-native';
import { createElement, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { APP_MESSAGE_PREFIX } from '../../src/mapPage/protocol';
import { advanceTime, applyChange, press } from '../support/renderApp';
import { openMap } from './openMap';

const mapPageSource = { html: '', baseUrl: 'https://app.example.com' };

async function openMapPage() {
  const sentMessages = [];
  function WebPageView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      postMessage: (text) =>
        sentMessages.push(JSON.parse(text.slice(APP_MESSAGE_PREFIX.length))),
    }));
    return createElement(View, { ...props, testID: 'WebPageView' });
  }
  const serviceOverrides = { mapPageSource, views: { WebPageView } };
  return { ...(await openMap({ serviceOverrides })), sentMessages };
}

const getPageProps = () => screen.getByTestId('WebPageView').props;
const sendFromPage = (message) =>
  applyChange(() => getPageProps().onMessage(JSON.stringify(message)));
const reportCamera = ({ camera, cameraVersion }) =>
  sendFromPage({
    type: 'viewportChanged',
    viewport: { camera, bbox: [139, 35, 140, 36] },
    cameraVersion,
  });

test('the pin view replaces a page that is not ready after 15 s, until the connection returns', async () => {
  const { device } = await openMapPage();
  await advanceTime(14_500);
  expect(screen.getByTestId('WebPageView')).toBeTruthy();
  await advanceTime(500);
  expect(screen.queryByTestId('WebPageView')).toBeNull();
  expect(screen.getByText("The street map didn't load")).toBeTruthy();
  expect(screen.getByLabelText(/^Yaesu · Space/)).toBeTruthy();

  await applyChange(() => device.update({ isOnline: false }));
  await applyChange(() => device.update({ isOnline: true }));
  expect(screen.getByTestId('WebPageView')).toBeTruthy();
});

test('a ready page does not time out, and messages outside the protocol change nothing', async () => {
  const { api } = await openMapPage();
  const requestCount = api.requests.length;
  const invertedViewport = {
    camera: { center: { lat: 35, lng: 139 }, zoom: 15 },
    bbox: [140, 36, 139, 35],
  };
  for (const text of [
    '{"type":"ready"}',
    'not JSON',
    '{"type":"pinPressed","pinId":"unknown"}',
    JSON.stringify({
      type: 'viewportChanged',
      viewport: invertedViewport,
      cameraVersion: 1,
    }),
  ]) {
    await applyChange(() => getPageProps().onMessage(text));
  }
  await advanceTime(16_000);
  expect(screen.queryByTestId('map-canvas')).toBeNull();
  expect(api.requests).toHaveLength(requestCount);
});

test('a camera that the page reported is sent back only after the page reloads', async () => {
  const { sentMessages } = await openMapPage();
  const camera = { center: { lat: 35.5, lng: 139.5 }, zoom: 9 };
  await sendFromPage({ type: 'ready' });
  expect(sentMessages.splice(0)).toMatchObject([
    { type: 'setCamera' },
    { type: 'setScene' },
  ]);

  await reportCamera({ camera, cameraVersion: 1 });
  expect(sentMessages.splice(0).filter((message) => message.camera)).toEqual(
    []
  );

  await sendFromPage({ type: 'ready' });
  expect(sentMessages).toMatchObject([{ camera }, { type: 'setScene' }]);
});

test('a late report of an earlier camera does not undo a zoom', async () => {
  const { sentMessages } = await openMapPage();
  await sendFromPage({ type: 'ready' });
  const [firstMessage] = sentMessages;
  await press('Zoom out');

  await reportCamera(firstMessage);
  await press('Zoom out');

  expect(sentMessages.findLast(({ camera }) => camera).camera.zoom).toBeCloseTo(
    firstMessage.camera.zoom - 2
  );
});

test("the web view loads only the page, and Yandex's own links open outside it", async () => {
  const { device } = await openMapPage();
  const termsUrl = 'https://yandex.com/legal/maps_termsofuse/';
  const urls = [
    'https://app.example.com/',
    'https://app.example.com.test/',
    'https://yandex.com.test/maps',
    'intent://maps#Intent;end',
    termsUrl,
  ];
  expect(urls.filter(getPageProps().shouldLoadUrl)).toEqual([urls[0]]);
  expect(device.state.openedUrls).toEqual([termsUrl]);
});
