import { fileURLToPath } from 'node:url';
import { expect, test } from '../support/fixtures';
import {
  getFallbackPin,
  getListRows,
  getMapPage,
  getPagePin,
  openMap,
} from '../support/mapControls';

const FAKE_SCRIPT_PATH = fileURLToPath(
  new URL('../support/fakeYandexScript.js', import.meta.url)
);
const MARKUP_NAME = '"><img src=x onerror=alert(1)><b>P</b>';

test('the pin view serves while the Yandex script fails, and a retry shows the Yandex page', async ({
  page,
  phone,
  server,
}) => {
  const requestedUrls = [];
  await page.route(/yandex\./, (route) => {
    requestedUrls.push(route.request().url());
    return requestedUrls.length === 1
      ? route.fulfill({ status: 403 })
      : route.fulfill({ path: FAKE_SCRIPT_PATH });
  });
  await page.addInitScript(() =>
    localStorage.setItem('yandexMapsApiKey', 'test-key')
  );
  await server.createLot({
    name: MARKUP_NAME,
    nameEn: null,
    lat: 35.6822,
    lng: 139.7675,
  });
  const user = await server.createUser();
  await openMap(phone, { user });
  const { t } = phone;
  const mapElement = getMapPage(phone).locator('#map');

  await expect(phone.getText(t('map.notices.pageFailed'))).toBeVisible();
  await expect(getFallbackPin(phone, MARKUP_NAME)).toBeVisible();
  await phone.auditScreen('map-page-failed');

  await phone.press(t('common.retry'));
  await expect(getPagePin(phone, 'Yaesu 2-chome')).toHaveText('P ¥1,320');
  await expect(getPagePin(phone, MARKUP_NAME)).toBeVisible();
  await expect(mapElement.locator('img, b')).toHaveCount(0);
  await phone.auditScreen('map-yandex-page');
  expect(requestedUrls).toEqual(
    Array(2).fill('https://api-maps.yandex.ru/v3/?apikey=test-key&lang=en_US')
  );
  expect(
    await mapElement.evaluate(() => window.fakeYandexMap.props)
  ).toMatchObject({
    theme: 'dark',
    location: { center: [139.76906, 35.67932] },
  });

  await mapElement.evaluate(() => {
    window.postMessage('a message of another script', '*');
    window.fakeYandexMap.setLocation({ center: [139.7006, 35.659] });
  });
  await expect(getListRows(phone)).toHaveText([/Jinnan/, /Sakuragaoka/]);
  await expect(getPagePin(phone, 'Yaesu 2-chome')).toHaveCount(0);

  await phone.press(t('map.controls.recentre'));
  await getPagePin(phone, MARKUP_NAME).click();
  await expect(page.getByRole('heading', { name: MARKUP_NAME })).toBeVisible();

  const pageData = await mapElement.evaluate(() =>
    [document.documentElement.outerHTML, ...window.receivedMessages].join()
  );
  expect(pageData).toContain('setScene');
  expect(pageData).not.toContain(user.token);
});
