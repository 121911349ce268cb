import { z } from 'zod';
import { timestampSchema, yenSchema } from '../schema';

export const MAX_CAP_PERIOD_HOURS = 720;

const timeOfDaySchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected HH:mm');
const periodHoursSchema = z.int().min(1).max(MAX_CAP_PERIOD_HOURS);

export const dayTypeSchema = z.enum(['weekday', 'holiday']);
export type DayType = z.infer<typeof dayTypeSchema>;

export const feeRuleSchema = z.object({
  fromTime: timeOfDaySchema,
  toTime: timeOfDaySchema,
  unitMinutes: z.int().min(1).max(1440),
  unitYen: z.int().min(0).max(100_000),
  maxYen: yenSchema.nullable().default(null),
  maxWindowHours: periodHoursSchema.nullable().default(null),
  /** Absent or null for a rule that applies every day. */
  dayType: dayTypeSchema.nullish(),
});
export type FeeRule = z.infer<typeof feeRuleSchema>;

export const sessionFeeCapSchema = z.object({
  maxYen: yenSchema,
  /** null means calendar days. */
  periodHours: periodHoursSchema.nullable(),
  isRecurring: z.boolean(),
});
export type SessionFeeCap = z.infer<typeof sessionFeeCapSchema>;

export interface Tariff {
  feeRules: FeeRule[];
  sessionFeeCap?: SessionFeeCap | null;
  graceMinutes?: number | null;
}

const lineItemFields = {
  fromAt: timestampSchema,
  toAt: timestampSchema,
  amountYen: z.int(),
};

export const feeLineItemSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('units'),
    ...lineItemFields,
    unitMinutes: z.int(),
    unitYen: z.int(),
    unitCount: z.int(),
  }),
  /** The negative amount by which a rule's maxYen or the lot's sessionFeeCap lowers the fee. */
  z.object({
    kind: z.enum(['cap', 'sessionCap']),
    ...lineItemFields,
    maxYen: z.int(),
  }),
  /** grace and reserved are 0; settled is the negative of what was paid earlier in the stay. */
  z.object({
    kind: z.enum(['grace', 'reserved', 'settled']),
    ...lineItemFields,
  }),
]);
export type FeeLineItem = z.infer<typeof feeLineItemSchema>;

export const parkingFeeSchema = z.object({
  feeYen: z.int(),
  feeLineItems: z.array(feeLineItemSchema),
});
export type ParkingFee = z.infer<typeof parkingFeeSchema>;

export const feeIncreaseSchema = z.object({
  /** The first millisecond at which the fee is feeYen. */
  at: timestampSchema,
  feeYen: z.int(),
});
export type FeeIncrease = z.infer<typeof feeIncreaseSchema>;
