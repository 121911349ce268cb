import { HOUR_MS, toIsoTimestamp, toTokyoTime } from '@komadome/core';
import {
  PAID_SESSION,
  RESERVATION,
  toTimestamp,
  UNPAID_SESSION,
} from '../../../../tests/reminders/reminderEntities';
import { SERVER_START_MS } from '../../../../tests/support/FakeApi';
import { createTranslator } from '../../../locales';
import { Formatter } from '../../../utils/Formatter';
import { planReminders } from './planReminders';

const ALL_ENABLED = {
  exitDeadline: true,
  feeIncrease: true,
  freeCancellation: true,
};

function createPlan(input, language = 'en') {
  const { t } = createTranslator(language);
  return planReminders(
    {
      sessions: [],
      reservations: [],
      preferences: ALL_ENABLED,
      nowMs: SERVER_START_MS,
      ...input,
    },
    t,
    new Formatter(t, language, { getTimeMs: () => SERVER_START_MS })
  );
}

const FULL_STATE = {
  sessions: [UNPAID_SESSION, { ...PAID_SESSION, id: 'session-2' }],
  reservations: [RESERVATION],
};

test('plans each future reminder at its lead time, earliest first, with a unique id', () => {
  const reminders = createPlan(FULL_STATE);

  expect(
    reminders.map(({ dueAtMs, title }) => [toTokyoTime(dueAtMs), title])
  ).toEqual([
    ['14:30', 'Leave by 14:35'],
    ['14:38', 'Goes up to ¥1,540 at 14:43'],
    ['14:58', 'Goes up to ¥1,760 at 15:03'],
    ['16:30', 'Free cancellation ends at 17:00'],
  ]);
  expect(new Set(reminders.map(({ id }) => id)).size).toBe(4);
});

test("writes the text and the lot's name in the app's language", () => {
  expect(createPlan({ sessions: [PAID_SESSION] }, 'ja')).toMatchObject([
    {
      title: '14:35までに出庫してください',
      body: expect.stringContaining('八重洲2丁目'),
    },
  ]);
});

test.each(Object.keys(ALL_ENABLED))(
  'disabling %s removes only that kind',
  (disabledKind) => {
    const reminders = createPlan({
      ...FULL_STATE,
      preferences: { ...ALL_ENABLED, [disabledKind]: false },
    });

    expect([...new Set(reminders.map(({ kind }) => kind))]).toEqual(
      Object.keys(ALL_ENABLED).filter((kind) => kind !== disabledKind)
    );
  }
);

test.each([
  { status: 'cancelled' },
  { status: 'used' },
  { isPaid: false },
  { priceYen: 0 },
  { startAt: toTimestamp('15:30') },
])('a reservation with %j has no reminder', (fields) => {
  expect(createPlan({ reservations: [{ ...RESERVATION, ...fields }] })).toEqual(
    []
  );
});

test('keeps the earliest 50 reminders', () => {
  const reservations = Array.from({ length: 70 }, (_, index) => ({
    ...RESERVATION,
    id: String(index),
    startAt: toIsoTimestamp(Date.parse(RESERVATION.startAt) + index * HOUR_MS),
  }));

  expect(
    createPlan({ reservations: reservations.toReversed() }).map(
      ({ subjectId }) => subjectId
    )
  ).toEqual(reservations.slice(0, 50).map(({ id }) => id));
});
