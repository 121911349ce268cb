import { LANGUAGES } from '@komadome/core';
import {
  bookStall,
  RESERVABLE_LOT_ID,
  toTimestamp,
} from '../support/bookStall';
import { expect, test } from '../support/fixtures';
import { expectErrorText } from '../support/parkingSteps';

const LOT_NAME = /Kajibashi|鍛冶橋/;

const getRadio = (phone, name) => phone.page.getByRole('radio', { name });

for (const language of LANGUAGES) {
  test(`acceptance check 10: a taken slot is refused without a charge, and another is booked overnight and cancelled (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.createUser();
    await phone.launch({ language, user });
    const { t, page } = phone;
    await phone.press(t('home.shortcuts.Reservations'));
    await expect(
      phone.getText(t('reservations.upcoming.emptyTitle'))
    ).toBeVisible();
    await phone.auditScreen('reservations-empty');

    await phone.press(t('reservations.new'));
    await expect(phone.getButton(LOT_NAME)).toBeVisible();
    await phone.auditScreen('reservation-lot');
    await phone.press(LOT_NAME);
    await phone.press(t('reservations.time.openCalendar'));
    await page.locator('input[type=date]').fill('2027-02-13');
    await phone.press(t('common.done'));
    await getRadio(phone, '18–24').click();
    await getRadio(phone, '19:00').click();
    await phone.press(t('reservations.time.continue'));
    const firstPayButton = phone.getButton(
      t('checkout.pay.submit', { amount: '¥1,200' })
    );
    await expect(firstPayButton).toBeEnabled();

    const otherUser = await server.createUser();
    const chargeCount = server.processor.ledger.summariseCharges().length;
    await page.route(
      `${server.apiUrl}/reservations`,
      async (route) => {
        await bookStall(otherUser, '13T18:30', '13T20:00');
        await route.continue();
      },
      { times: 1 }
    );
    await firstPayButton.click();
    await expectErrorText(phone, 'slot_unavailable');
    expect((await user.call('listPayments')).items).toEqual([]);
    expect(
      server.processor.ledger.summariseCharges().slice(chargeCount)
    ).toMatchObject([{ amountYen: 900 }]);
    await phone.auditScreen('reservation-conflict');

    await phone.press(t('reservations.review.chooseAnotherTime'));
    await expect(
      getRadio(phone, `19:00 ${t('reservations.time.taken')}`)
    ).toBeDisabled();
    await getRadio(phone, '22:30').click();
    await phone.press(t('reservations.time.extend'));
    await phone.auditScreen('reservation-time');
    await phone.press(t('reservations.time.continue'));
    await expect(
      phone.getText(t('checkout.pay.earnsPoints', { points: 15 }))
    ).toBeVisible();
    await phone.auditScreen('reservation-review');
    await phone.press(t('checkout.pay.submit', { amount: '¥1,500' }));

    await expect(
      phone.getText(t('checkout.result.yourStall', { stallNo: '1' }))
    ).toBeVisible();
    await phone.auditScreen('result-reserved');
    await phone.press(t('common.done'));
    await phone.press(t('common.cancel'), { exact: true });
    await expect(
      phone.getText(t('reservations.cancel.refund.title', { amount: '¥1,500' }))
    ).toBeVisible();
    await phone.auditScreen('reservation-cancel');
    await phone.press(t('reservations.cancel.confirm'));

    await expect(
      phone.getText(
        t('reservations.cancel.doneWithRefund', { amount: '¥1,500' })
      )
    ).toBeVisible();
    expect((await user.call('listReservations')).items).toMatchObject([
      {
        startAt: toTimestamp('13T22:30'),
        endAt: toTimestamp('14T01:00'),
        status: 'cancelled',
        refundYen: 1500,
      },
    ]);
  });

  test(`the list follows an arrival, a no-show and a late cancellation (${language}) @screens`, async ({
    phone,
    server,
  }) => {
    const user = await server.createUser();
    await bookStall(user, '01T15:00', '01T15:30');
    await bookStall(user, '01T16:00', '01T18:00');
    await bookStall(user, '01T17:00', '02T09:00', 'takaracho');
    await bookStall(user, '06T10:00', '06T16:00');
    await server.advanceClock(105 * 60);
    await server.parkCar(
      await server.createKeyCaller({
        role: 'machine',
        lotId: RESERVABLE_LOT_ID,
      }),
      { stallNo: '1', minutesAgo: 0 }
    );
    await phone.launch({ language, user });
    const { t } = phone;
    await phone.press(t('home.shortcuts.Reservations'));
    await expect(phone.getText(t('reservations.phases.inUse'))).toBeVisible();
    await phone.auditScreen('reservations');

    await phone.getButton(t('common.cancel'), { exact: true }).first().click();
    await expect(
      phone.getText(t('reservations.cancel.noRefund.title'))
    ).toBeVisible();
    await phone.auditScreen('reservation-cancel-late');
    await phone.press(t('reservations.cancel.confirmWithoutRefund'));
    await phone.press(t('common.done'));
    await expect(phone.getButton(t('reservations.card.lot'))).toHaveCount(2);

    await phone.press(t('reservations.card.lot'));
    await expect(
      phone.page.getByRole('heading', { name: LOT_NAME })
    ).toBeVisible();
    await phone.press(t('map.detail.reserve'), { exact: true });
    await expect(getRadio(phone, '18:00')).toBeEnabled();
    await getRadio(phone, '12–18').click();
    await expect(getRadio(phone, '17:30')).toContainText(
      t('reservations.time.taken')
    );
    await expect(getRadio(phone, '16:00')).toBeDisabled();
    await phone.auditScreen('reservation-time-today');
    await phone.press(t('common.back'));
    await phone.press(t('common.back'));

    await getRadio(phone, t('reservations.past.label')).click();
    await expect(
      phone.getText(t('reservations.phases.cancelled'))
    ).toBeVisible();
    await expect(phone.getText(t('reservations.phases.noShow'))).toBeVisible();
    await phone.auditScreen('reservations-past');
  });
}

test('a lot is found by place name without location, and Retry after a decline books the same window', async ({
  phone,
  server,
}) => {
  const user = await server.createUser();
  await server.createLot({
    nameEn: 'Dogenzaka',
    lat: 35.658,
    lng: 139.698,
    reservable: true,
  });
  await phone.launch({
    user,
    permissions: { location: 'denied' },
  });
  await phone.press('Reserve');
  await phone.press('New reservation');
  await expect(
    phone.getText('Reservable lots near Tokyo Station')
  ).toBeVisible();
  await phone.getField('Where are you going?').fill('しぶや');
  await phone.getButton('Shibuya').first().click();
  await phone.press('Dogenzaka');
  await expect(getRadio(phone, '14:00')).toBeDisabled();
  await getRadio(phone, '15:00').click();
  await phone.press('Continue');
  await expect(phone.getText('there is no refund if you cancel')).toBeVisible();

  server.processor.scriptedChargeOutcomes.push('declined');
  await phone.press('Pay ¥1,320');
  await phone.press('Retry');
  await phone.press('Pay ¥1,320');

  await expect(phone.getText('Your stall is 1')).toBeVisible();
  expect((await user.call('listReservations')).items).toMatchObject([
    {
      startAt: toTimestamp('01T15:00'),
      endAt: toTimestamp('01T17:00'),
      isPaid: true,
    },
  ]);
});
