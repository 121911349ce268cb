import { MAX_UNCLUSTERED_LOT_COUNT } from '@komadome/core';
import { expect, test } from '../support/fixtures';
import { getListRows, getPagePin, openMap } from '../support/mapControls';

test('a car entering the last stall turns its pin to full on an open map', async ({
  phone,
  server,
}) => {
  const lot = await server.createLot({
    capacity: 2,
    lat: 35.6822,
    lng: 139.7675,
  });
  await server.parkCar(lot, { stallNo: '1' });
  await openMap(phone, { permissions: { location: 'denied' } });
  const { t, page } = phone;
  const pin = getPagePin(phone, lot.nameEn);
  await expect(pin).toHaveText('P ¥1,320');
  // Without location, distances are from Tokyo Station.
  await expect(getListRows(phone).first()).toContainText(
    /Kyobashi 2-chome110\sm/
  );

  await server.parkCar(lot, { stallNo: '2', minutesAgo: 1 });
  await expect(pin).toHaveText('Full');
  await expect(getListRows(phone).first()).toContainText('Full');

  // A drag that starts on a pin pans the map and opens nothing.
  const { x, y } = await pin.boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 40, y + 120, { steps: 5 });
  await page.mouse.up();
  await expect(getListRows(phone).first()).not.toContainText(
    /Kyobashi 2-chome110\sm/
  );
  expect(await pin.boundingBox()).toMatchObject({
    x: expect.closeTo(x - 60, 0),
    y: expect.closeTo(y + 100, 0),
  });

  await phone.press(t('map.controls.recentre'));
  await phone.press(t('common.openSettings'));
  expect((await phone.getDeviceState()).systemSettingsOpenCount).toBe(1);

  await pin.click();
  await expect(phone.getText(/^0of 2 free/)).toBeVisible();
  await server.removeCar(lot, { stallNo: '2' });
  await expect(phone.getText(/^1of 2 free/)).toBeVisible();
  await phone.press(t('common.back'));
  await expect(pin).toHaveText('P ¥1,320');
});

test('pressing clusters leads to single lots, and lots at one position are offered in a list', async ({
  phone,
  server,
}) => {
  const osaka = { lat: 34.7025, lng: 135.4959 };
  const gridPositions = Array.from(
    { length: MAX_UNCLUSTERED_LOT_COUNT },
    (_, index) => ({
      lat: osaka.lat + (Math.floor(index / 10) - 7) * 0.003,
      lng: osaka.lng + ((index % 10) - 4.5) * 0.006,
    })
  );
  for (const [index, position] of [
    osaka,
    osaka,
    osaka,
    ...gridPositions,
  ].entries()) {
    await server.createLot({ ...position, nameEn: `Umeda ${index}` });
  }
  await openMap(phone, { position: { ...osaka, accuracyMeters: 10 } });
  const { t, page } = phone;
  await expect(getPagePin(phone, /^3 places/)).toBeVisible();

  for (let pressCount = 0; pressCount < 7; pressCount++) {
    await phone.press(t('map.controls.zoomOut'));
  }
  await expect(phone.getText(t('map.list.clustered'))).toBeVisible();
  await getPagePin(phone, '153 places').click();
  await expect(getPagePin(phone, /places here/).nth(3)).toBeVisible();
  await expect(phone.getText('153 in this area')).toBeVisible();
  await phone.auditScreen('map-clusters');

  await phone.press(t('map.controls.recentre'));
  await expect(phone.getText(t('map.list.clustered'))).toBeHidden();
  await getPagePin(phone, /^3 places/).click();
  const dialogRows = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Umeda' });
  await expect(dialogRows).toHaveCount(3);
  await phone.auditScreen('map-overlapping-lots');
  await dialogRows.filter({ hasText: 'Umeda 2' }).click();
  await expect(page.getByRole('heading', { name: 'Umeda 2' })).toBeVisible();
});
