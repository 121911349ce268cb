import {
  formatYen,
  getFreeCancellationDeadlineMs,
  MINUTE_MS,
  toEpochMs,
  toTokyoTime,
  type Instant,
  type Reservation,
  type TrackedSession,
} from '@komadome/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../utils/Formatter';

/** How long before its deadline each kind of reminder is delivered. */
export const LEAD_MINUTES = {
  exitDeadline: 5,
  feeIncrease: 5,
  freeCancellation: 30,
};
export type ReminderKind = keyof typeof LEAD_MINUTES;
export type ReminderPreferences = Record<ReminderKind, boolean>;

/** Below the 64 pending notifications that iOS keeps for an app. */
const MAX_REMINDER_COUNT = 50;

export interface Reminder {
  id: string;
  kind: ReminderKind;
  /** The id of the parking session or reservation. */
  subjectId: string;
  title: string;
  body: string;
  /** The lot and stall. */
  location: string;
  /** Epoch milliseconds on the server's clock. */
  dueAtMs: number;
}

interface PlanInput {
  sessions: TrackedSession[];
  reservations: Reservation[];
  preferences: ReminderPreferences;
  nowMs: number;
}

interface Deadline {
  at: Instant;
  subject: TrackedSession | Reservation;
  amount?: string;
  period?: string;
}

function listDeadlines(
  kind: ReminderKind,
  { sessions, reservations }: PlanInput,
  formatter: Formatter
): Deadline[] {
  switch (kind) {
    case 'exitDeadline':
      return sessions.flatMap((subject) =>
        subject.status === 'paid' && subject.exitDeadline
          ? { at: subject.exitDeadline, subject }
          : []
      );
    case 'feeIncrease':
      return sessions.flatMap((subject) =>
        subject.upcomingIncreases.map(({ at, feeYen }) => ({
          at,
          subject,
          amount: formatYen(feeYen),
        }))
      );
    case 'freeCancellation':
      return reservations
        .filter(
          ({ status, isPaid, priceYen }) =>
            status === 'booked' && isPaid && priceYen > 0
        )
        .map((subject) => ({
          at: getFreeCancellationDeadlineMs(subject.startAt),
          subject,
          period: formatter.formatDatedTimeRange(
            subject.startAt,
            subject.endAt
          ),
        }));
  }
}

/** Returns every reminder that is enabled and due after nowMs, earliest first. */
export function planReminders(
  input: PlanInput,
  t: TFunction,
  formatter: Formatter
): Reminder[] {
  function buildReminder(
    kind: ReminderKind,
    { at, subject, ...details }: Deadline
  ): Reminder {
    const dueAtMs = toEpochMs(at) - LEAD_MINUTES[kind] * MINUTE_MS;
    const location = formatter.formatLotAndStall(
      formatter.localize(subject.lotName, subject.lotNameEn),
      subject.stallNo
    );
    // The text is read at dueAtMs, so it has no word relative to nowMs, such as "Tomorrow".
    const values = { ...details, location, time: toTokyoTime(at) };
    return {
      id: `${kind}:${subject.id}:${dueAtMs}`,
      kind,
      subjectId: subject.id,
      title: t(`reminders.${kind}.title`, values),
      body: t(`reminders.${kind}.body`, values),
      location,
      dueAtMs,
    };
  }

  return (Object.keys(LEAD_MINUTES) as ReminderKind[])
    .filter((kind) => input.preferences[kind])
    .flatMap((kind) =>
      listDeadlines(kind, input, formatter).map((deadline) =>
        buildReminder(kind, deadline)
      )
    )
    .filter(({ dueAtMs }) => dueAtMs > input.nowMs)
    .sort((first, second) => first.dueAtMs - second.dueAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
