import {
  DAY_MS,
  formatInteger,
  formatMethodName,
  formatYen,
  translateErrorCode,
  getTokyoDateParts,
  getTokyoDayStartMs,
  MINUTE_MS,
  selectLocalizedText,
  toTokyoDate,
  toTokyoTime,
  type FeeRule,
  type Instant,
  type Language,
  type MethodSummary,
  type Ticket,
} from '@komadome/core';
import type { TFunction } from 'i18next';
import { ConnectionError, ResponseError } from '../services/RequestError';
import type { ServerClock } from '../services/ServerClock';

const RELATIVE_DAY_KEYS = {
  '-1': 'format.yesterday',
  '0': 'format.today',
  '1': 'format.tomorrow',
} as const;

/** Formats values in the app's language. Dates and times are in Asia/Tokyo; a YYYY-MM-DD or YYYY-MM string is a valid instant. */
export class Formatter {
  constructor(
    private readonly t: TFunction,
    readonly language: Language,
    private readonly serverClock: ServerClock
  ) {}

  /** Selects between an operator's text and its English version, such as name and nameEn. */
  localize<Text extends string | null>(
    text: Text,
    englishText: string | null | undefined
  ): Text | string {
    return selectLocalizedText(text, englishText, this.language);
  }

  /** "31 Jan", with the year when it is not the current one. */
  formatDate(instant: Instant): string {
    const values = this.getDateValues(instant);
    const isCurrentYear =
      values.year === getTokyoDateParts(this.serverClock.getTimeMs()).year;
    return this.t(
      isCurrentYear ? 'format.date' : 'format.dateWithYear',
      values
    );
  }

  /** "Sun 31 Jan". */
  formatDateWithWeekday(instant: Instant): string {
    return this.t('format.dateWithWeekday', {
      date: this.formatDate(instant),
      weekday: this.getDateValues(instant).weekdayName,
    });
  }

  /** "Today", "Yesterday", "Tomorrow" or the date. */
  formatDay(instant: Instant): string {
    const dayOffset =
      (getTokyoDayStartMs(instant) -
        getTokyoDayStartMs(this.serverClock.getTimeMs())) /
      DAY_MS;
    return Math.abs(dayOffset) <= 1
      ? this.t(RELATIVE_DAY_KEYS[String(dayOffset) as '0'])
      : this.formatDate(instant);
  }

  /** "Jan 2027". */
  formatMonth(instant: Instant): string {
    return this.t('format.month', this.getDateValues(instant));
  }

  /** "Jan". */
  formatMonthName(instant: Instant): string {
    return this.getDateValues(instant).monthName;
  }

  /** "Today 14:05". */
  formatDayAndTime(instant: Instant): string {
    return `${this.formatDay(instant)} ${toTokyoTime(instant)}`;
  }

  /** "14:05", or "yesterday 14:05" when it is not on the day of reference, for use inside a sentence. */
  formatTime(
    instant: Instant,
    reference: Instant = this.serverClock.getTimeMs()
  ): string {
    return toTokyoDate(instant) === toTokyoDate(reference)
      ? toTokyoTime(instant)
      : this.formatDayAndTime(instant).replace(/^[A-Z]/, (letter) =>
          letter.toLowerCase()
        );
  }

  /** "12:45–14:20". */
  formatTimeRange(start: Instant, end: Instant): string {
    return this.t('format.range', {
      start: this.formatTime(start),
      end: this.formatTime(end, start),
    });
  }

  /** "Sun 31 Jan 12:00–14:00". */
  formatDatedTimeRange(start: Instant, end: Instant): string {
    const endDate =
      toTokyoDate(end) === toTokyoDate(start) ? '' : `${this.formatDate(end)} `;
    return this.t('format.range', {
      start: `${this.formatDateWithWeekday(start)} ${toTokyoTime(start)}`,
      end: endDate + toTokyoTime(end),
    });
  }

  /** "1 h 35 min", rounded down to a minute. */
  formatDuration(durationMs: number): string {
    const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
    const values = {
      hours: Math.floor(totalMinutes / 60),
      minutes: totalMinutes % 60,
    };
    if (values.hours === 0) {
      return this.t('format.minutes', values);
    }
    return this.t(
      values.minutes === 0 ? 'format.hours' : 'format.hoursAndMinutes',
      values
    );
  }

  /** "9:41". */
  formatCountdown(seconds: number): string {
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  }

  /** "40 m" or "1.2 km". */
  formatDistance(distanceMeters: number): string {
    const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
    return roundedMeters < 1000
      ? `${roundedMeters}\u00a0m`
      : `${(distanceMeters / 1000).toFixed(distanceMeters < 10_000 ? 1 : 0)}\u00a0km`;
  }

  /** "¥220 / 20 min". */
  formatRate({
    unitYen,
    unitMinutes,
  }: Pick<FeeRule, 'unitYen' | 'unitMinutes'>): string {
    return this.t('format.rate', {
      amount: formatYen(unitYen),
      minutes: unitMinutes,
    });
  }

  /** "Yaesu 2-chome · Stall 12". */
  formatLotAndStall(lotName: string, stallNo: string | null): string {
    return this.joinParts(
      lotName,
      stallNo && this.t('format.stall', { stallNo })
    );
  }

  /** "1,284 pt". */
  formatPoints(points: number): string {
    return `${formatInteger(points)}\u00a0pt`;
  }

  /** "¥300 off" or "60 min free". */
  formatTicketValue({
    valueYen,
    valueMinutes,
  }: Pick<Ticket, 'valueYen' | 'valueMinutes'>): string {
    return valueYen === null
      ? this.t('format.minutesFree', { minutes: valueMinutes })
      : this.t('format.yenOff', { amount: formatYen(valueYen) });
  }

  formatMethod(method: MethodSummary): string {
    return formatMethodName(method, this.language).replace('• ', '•\u00a0');
  }

  /** Accepts a thrown error or an error code, such as a failureCode or the message of a schema issue. */
  formatError(error: unknown): string {
    if (error instanceof ConnectionError) {
      return this.t(
        error.reason === 'timeout'
          ? 'common.timeout'
          : 'common.connectionNeeded'
      );
    }
    return error instanceof ResponseError
      ? error.message
      : translateErrorCode(String(error), this.language);
  }

  /** Joins the parts that are not empty with a middle dot. */
  joinParts(...parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(' · ');
  }

  private getDateValues(instant: Instant): {
    year: number;
    day: number;
    monthName: string;
    weekdayName: string;
  } {
    const { year, month, day, weekday } = getTokyoDateParts(instant);
    return {
      year,
      day,
      monthName: this.t('format.monthNames').split(' ')[month - 1] ?? '',
      weekdayName: this.t('format.weekdayNames').split(' ')[weekday] ?? '',
    };
  }
}
