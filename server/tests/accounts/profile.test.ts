import { appendLuhnCheckDigit } from '@komadome/core';
import { describe, expect, test } from 'vitest';
import {
  generatePhone,
  TEST_LOT_POSITION,
} from '../../../dev/testing/createScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const PROFILE = {
  name: '山田 花子',
  birthDate: '1990-04-01',
  email: 'hanako@example.com',
};

const server = setUpTestServer();

test('a profile change sets only the given profile fields', async () => {
  const user = await server.createUser({ card: null });
  const before = await user.call('getMe');

  await user.call('updateMe', {
    body: {
      nickname: ' はな ',
      tier: 'light',
      phone: generatePhone(),
      memberNo: '1',
    },
  });

  expect(await user.call('getMe')).toEqual({ ...before, nickname: 'はな' });
});

describe('upgrade', () => {
  test('gives a 12-digit Luhn memberNo that a repeat keeps', async () => {
    const user = await server.signIn(generatePhone());

    const member = await user.call('upgradeMe', {
      body: { ...PROFILE, birthDate: '１９９０年４月１日' },
    });

    expect(member).toMatchObject({
      ...PROFILE,
      tier: 'full',
      memberNo: expect.stringMatching(/^\d{12}$/),
    });
    expect(appendLuhnCheckDigit(member.memberNo.slice(0, 11))).toBe(
      member.memberNo
    );
    expect(await user.call('upgradeMe', { body: PROFILE })).toEqual(member);
  });

  test('keeps methods and receipts, and applies on every device', async () => {
    const user = await server.createUser({ tier: 'light' });
    const tablet = await server.signIn(user.phone);
    const lot = await server.createLot();
    await server.parkCar(lot);
    const position = TEST_LOT_POSITION;
    const quote = await user.call('createQuote', {
      body: { lotId: lot.id, stallNo: '12', position },
    });
    const payment = await server.payQuote(user, quote, { position });

    await user.call('upgradeMe', { body: PROFILE });

    expect((await tablet.call('listPoints')).balance).toBe(0);
    expect((await tablet.call('listPaymentMethods')).items).toMatchObject([
      { id: user.methodId },
    ]);
    expect((await tablet.call('listReceipts')).items).toMatchObject([
      { paymentId: payment.id },
    ]);
  });

  test.each([
    [{ birthDate: '2099-01-01' }, 'invalid_birth_date'],
    [{ birthDate: '1990-02-30' }, 'invalid_birth_date'],
    [{ email: 'hanako' }, 'invalid_email'],
    [{ name: '' }, 'text_required'],
  ])('refuses %j and changes nothing', async (fields, code) => {
    const user = await server.signIn(generatePhone());

    await expect(
      user.call('upgradeMe', { body: { ...PROFILE, ...fields } })
    ).rejects.toMatchObject({ status: 400, code });
    expect(await user.call('getMe')).toMatchObject({
      tier: 'light',
      name: null,
    });
  });
});

describe('phone change', () => {
  async function changePhone(user, phone, verifiedPhone = phone) {
    const verificationCode = await server.requestSmsCode(verifiedPhone);
    return user.call('changePhone', { body: { phone, verificationCode } });
  }

  test('moves the account, frees the old number and signs out other devices', async () => {
    const user = await server.signIn(generatePhone());
    const tablet = await server.signIn(user.phone);
    const phone = generatePhone();

    await changePhone(user, phone);

    expect(await user.call('getMe')).toMatchObject({ id: user.id, phone });
    await expect(tablet.call('getMe')).rejects.toMatchObject({ status: 401 });
    expect((await server.signIn(phone)).id).toBe(user.id);
    expect((await server.signIn(user.phone)).id).not.toBe(user.id);
  });

  test("refuses another account's number and signs nobody out", async () => {
    const user = await server.signIn(generatePhone());
    const tablet = await server.signIn(user.phone);
    const other = await server.signIn(generatePhone());

    await expect(changePhone(user, other.phone)).rejects.toMatchObject({
      status: 409,
      code: 'phone_in_use',
    });
    expect((await tablet.call('getMe')).phone).toBe(user.phone);
    expect((await other.call('getMe')).phone).toBe(other.phone);
  });

  test("needs the new number's code before it reveals that the number is in use", async () => {
    const user = await server.signIn(generatePhone());
    const other = await server.signIn(generatePhone());

    await expect(
      changePhone(user, other.phone, user.phone)
    ).rejects.toMatchObject({ code: 'sms_code_expired' });
  });
});
