import { LANGUAGES } from '@komadome/core';
import { expect, test } from '../support/fixtures';
import {
  getFallbackPin,
  getListRows,
  getMapPage,
  getPagePin,
  openMap,
  typeSearchText,
} from '../support/mapControls';
import { expectErrorText } from '../support/parkingSteps';

for (const language of LANGUAGES) {
  const selectText = (en, ja) => ({ en, ja })[language];
  const yaesu = selectText('Yaesu 2-chome', '八重洲2丁目');
  const takaracho = selectText('Takaracho Station', '宝町駅前');

  test(`a visitor filters, sorts and searches the map and reads each kind of detail (${language}) @screens`, async ({
    phone,
  }) => {
    await openMap(phone, { language });
    const { t, page } = phone;
    const fullPin = getPagePin(phone, selectText('Kyobashi East', '京橋東'));
    await expect(getPagePin(phone, yaesu)).toContainText('¥1,320');
    await expect(fullPin).toHaveText(t('map.pins.full'));
    await expect(
      getMapPage(phone).getByText(selectText('Tokyo', '東京'))
    ).toBeVisible();
    await expect(getListRows(phone).first()).toContainText(yaesu);
    await phone.auditScreen('map');

    await phone.press(t('map.list.expand'), { exact: true });
    await page.getByRole('radio', { name: t('map.list.sort.price') }).click();
    await phone.press(t('map.stay.longer'));
    await expect(getListRows(phone)).toContainText([
      '¥1,500',
      '¥1,600',
      '¥1,760',
      '¥2,000',
    ]);
    await phone.auditScreen('map-list');

    await getListRows(phone).filter({ hasText: takaracho }).click();
    await expect(phone.getButton(t('map.detail.reserve'))).toBeEnabled();
    await page.getByRole('radio', { name: /^4/ }).click();
    await expect(phone.getText('¥2,200', { exact: true })).toBeVisible();
    await phone.auditScreen('lot-detail');
    await phone.press(t('map.detail.directions'));
    await expect
      .poll(async () => (await phone.getDeviceState()).openedUrls)
      .toEqual(['https://maps.apple.com/?daddr=35.6758,139.7714&dirflg=d']);
    await phone.press(t('common.back'));

    await getListRows(phone)
      .filter({ hasText: selectText('Marunouchi 3', '丸の内3') })
      .click();
    await expect(phone.getText(t('map.fees.dayTypes.holiday'))).toBeVisible();
    await phone.auditScreen('lot-detail-day-types');
    await phone.press(t('common.back'));
    await phone.press(t('map.list.collapse'), { exact: true });

    const availableSwitch = page.getByRole('switch', {
      name: t('map.filters.availableNow'),
    });
    await availableSwitch.click();
    await expect(fullPin).toBeHidden();
    await page
      .getByRole('switch', { name: t('map.filters.reservable') })
      .click();
    await expect(getListRows(phone)).toHaveCount(2);
    await phone.press(t('map.filters.type'), { exact: true });
    await phone.auditScreen('map-type-filter');
    await page.getByRole('radio', { name: t('map.types.partner') }).click();
    await expect(phone.getText(t('map.list.noMatch'))).toBeVisible();
    await phone.auditScreen('map-no-match');
    await phone.press(t('map.filters.clear'));

    await getPagePin(
      phone,
      selectText('Kyobashi Market', '京橋マルシェ')
    ).click();
    await expect(
      phone.getText(t('format.minutesFree', { minutes: 120 }))
    ).toBeVisible();
    await expect(phone.getText(selectText('coffee', 'コーヒー'))).toBeVisible();
    await expect(phone.getButton(t('map.detail.payHere'))).toBeHidden();
    await expect(phone.getButton(takaracho)).toContainText(/190\sm/);
    await phone.auditScreen('lot-detail-partner');
    await phone.press(t('common.back'));

    await typeSearchText(phone, 'かーしぇあやえす');
    await phone.press(selectText(/Yaesu-dori.*Chuo-ku/, /八重洲通り.*中央区/));
    await expect(phone.getText(t('map.detail.carShareNote'))).toBeVisible();
    await expect(phone.getText(t('map.detail.nearby'))).toBeVisible();
    await phone.auditScreen('lot-detail-car-share');
    await phone.press(t('common.back'));

    await typeSearchText(phone, 'zzzz');
    await expect(phone.getText(t('map.search.emptyTitle'))).toBeVisible();
    await typeSearchText(phone, selectText('shibuya', 'ｼﾌﾞﾔ'));
    const stationResult = phone
      .getButton(selectText(/^Shibuya/, /^渋谷/))
      .first();
    await expect(stationResult).toContainText(selectText('Tokyo', '東京都'));
    await phone.auditScreen('map-search');
    await stationResult.click();
    await expect(
      getPagePin(phone, selectText('Shibuya Sakuragaoka', '渋谷桜丘'))
    ).toBeVisible();
    await phone.auditScreen('map-destination');

    await phone.press(t('map.controls.recentre'));
    await expect(getListRows(phone).filter({ hasText: yaesu })).toContainText(
      /40\sm/
    );
  });

  test(`acceptance check 11: the offline map shows cached pins with "data as of", and Pay is disabled (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    await openMap(phone, { language, user: await server.createUser() });
    const { t, page } = phone;
    const banner = phone.getText(
      new RegExp(t('map.notices.offline', { time: '14:2\\d' }))
    );
    await expect(getPagePin(phone, yaesu)).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => localStorage.queries))
      .toContain('takaracho');

    await phone.updateDevice({ isOnline: false });
    await expect(getFallbackPin(phone, yaesu)).toBeVisible();
    await expect(banner).toBeVisible();
    await phone.relaunch();
    await phone.openTab('Map');
    await expect(getFallbackPin(phone, yaesu)).toBeVisible();
    await expect(banner).toBeVisible();
    await phone.auditScreen('map-offline');

    await getFallbackPin(phone, takaracho).click();
    await expect(phone.getButton(t('map.detail.payHere'))).toBeDisabled();
    await expect(phone.getButton(t('map.detail.reserve'))).toBeDisabled();
    await expect(phone.getText(t('common.connectionNeeded'))).toBeVisible();
    await expect(banner).toBeVisible();
    await phone.auditScreen('lot-detail-offline');

    await phone.updateDevice({ isOnline: true });
    await expect(phone.getButton(t('map.detail.payHere'))).toBeEnabled();
    await expect(banner).toBeHidden();
    await phone.press(t('common.back'));
    await expect(getPagePin(phone, yaesu)).toBeVisible();
  });

  test(`acceptance check 1: a light user 1 km from a lot sees Pay here disabled with the 300 m notice (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const lotPosition = { lat: 35.67905, lng: 139.76935, accuracyMeters: 10 };
    await openMap(phone, {
      language,
      user: await server.createUser({ tier: 'light', card: null }),
      position: { ...lotPosition, lat: lotPosition.lat + 0.009 },
    });
    const { t } = phone;
    const payButton = phone.getButton(t('map.detail.payHere'));
    await typeSearchText(phone, yaesu);
    await phone.press(new RegExp(`^${yaesu}.*${selectText('Chuo', '中央区')}`));
    await expectErrorText(phone, 'out_of_range');
    await expect(payButton).toBeDisabled();
    await phone.auditScreen('lot-detail-out-of-range');

    await phone.setPermission('location', 'undetermined');
    await expectErrorText(phone, 'location_required');
    await expect(payButton).toBeDisabled();
    await phone.auditScreen('lot-detail-no-location');

    await phone.updateDevice({ position: lotPosition });
    await phone.press(t('common.turnOnLocation'));
    await payButton.click();
    await expect(phone.page.getByRole('textbox')).toBeVisible();
    await expect(phone.getText(yaesu, { exact: true })).toBeVisible();
  });
}
