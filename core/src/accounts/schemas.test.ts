import { expect, test } from 'vitest';
import {
  deviceDetailsSchema,
  isBirthDateInPast,
  profileChangesSchema,
  verificationCodeSchema,
} from './schemas';

test.each([
  '1990-04-01',
  '19900401',
  '1990/4/1',
  '1990.04.01',
  '1990年4月1日',
  '1990 年 4 月 1 日',
  '　１９９０／０４／０１　',
])('reads the birth date %j as 1990-04-01', (birthDate) => {
  expect(profileChangesSchema.parse({ birthDate })).toEqual({
    birthDate: '1990-04-01',
  });
});

test.each([
  [{ birthDate: '1990-02-29' }, 'invalid_birth_date'],
  [{ birthDate: '1990-13-01' }, 'invalid_birth_date'],
  [{ birthDate: '1990111' }, 'invalid_birth_date'],
  [{ birthDate: '04/01/1990' }, 'invalid_birth_date'],
  [{ birthDate: '0990-04-01' }, 'invalid_birth_date'],
  [{ email: 'taro@' }, 'invalid_email'],
  [{ email: 'taro.@example.com' }, 'invalid_email'],
  [{ email: `${'a'.repeat(250)}@example.com` }, 'invalid_email'],
  [{ name: ' 　' }, 'text_required'],
  [{ name: 'a\u0000b' }, 'text_invalid_characters'],
  [{ name: 'a\ud800' }, 'text_invalid_characters'],
  [{ nickname: 'あ'.repeat(31) }, 'text_too_long'],
])('rejects the profile %j with %s', (changes, errorCode) => {
  expect(profileChangesSchema.safeParse(changes).error.issues[0].message).toBe(
    errorCode
  );
});

test('trims a name without altering its characters, and normalises an email address', () => {
  expect(
    profileChangesSchema.parse({
      name: ' 𠮷田　﨑子 ',
      email: ' ｔａｒｏ＠example.com ',
    })
  ).toEqual({ name: '𠮷田　﨑子', email: 'taro@example.com' });
});

test.each(['012345', '０１２３４５', '012 345', '012-345'])(
  'reads the code %j as 012345',
  (input) => {
    expect(verificationCodeSchema.parse(input)).toBe('012345');
  }
);

test('a birth date is in the past from midnight in Tokyo', () => {
  expect(isBirthDateInPast('2027-01-31', '2027-01-31T14:59:59Z')).toBe(false);
  expect(isBirthDateInPast('2027-01-31', '2027-01-31T15:00:00Z')).toBe(true);
});

test.each(['taro.@docomo.ne.jp', 'ta..ro@ezweb.ne.jp'])(
  'accepts the carrier address %s',
  (email) => {
    expect(profileChangesSchema.parse({ email })).toEqual({ email });
  }
);

test.each([null, '', 'a\u0000', 'a'.repeat(101)])(
  'drops the device model %j and keeps the other details',
  (model) => {
    const device = { installationId: 'phone-1', platform: 'android' };

    expect(deviceDetailsSchema.parse({ ...device, model })).toEqual(device);
  }
);
