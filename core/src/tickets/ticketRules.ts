import type { ParkingFee } from '../fees';
import { toTokyoDate, type Instant } from '../time';
import type { Ticket } from './schemas';

type TicketValue = Pick<Ticket, 'valueYen' | 'valueMinutes'>;
type TicketValidity = Pick<Ticket, 'status' | 'validUntil'>;

export interface TicketDiscount {
  /** At most feeYen. */
  discountYen: number;
  /** The part of the tickets' value that exceeds feeYen and is lost. */
  forfeitedYen: number;
}

/** A ticket is valid through the end of validUntil in Asia/Tokyo. */
export function getTicketStatus(
  { status, validUntil }: TicketValidity,
  now: Instant
): Ticket['status'] {
  return status === 'unused' && validUntil < toTokyoDate(now)
    ? 'expired'
    : status;
}

/** Returns why a machine cannot accept ticket, or null when it can. */
export function findTicketValidityError(
  ticket: TicketValidity,
  now: Instant
): 'ticket_applied' | 'ticket_used' | 'ticket_expired' | null {
  const status = getTicketStatus(ticket, now);
  return status === 'unused' ? null : `ticket_${status}`;
}

/** Returns why ticket cannot be selected in the app, or null when it can. */
export function findTicketSelectionError(
  ticket: TicketValidity & Pick<Ticket, 'appUsable'>,
  now: Instant
): ReturnType<typeof findTicketValidityError> | 'ticket_machine_only' {
  return (
    findTicketValidityError(ticket, now) ??
    (ticket.appUsable ? null : 'ticket_machine_only')
  );
}

/** Converts minutes under the rule with the highest rate per minute among those that the stay occupied. */
function convertMinutesToYen(
  minutes: number,
  { feeLineItems }: ParkingFee
): number {
  const [highestRate] = feeLineItems
    .filter((item) => item.kind === 'units')
    .sort(
      (left, right) =>
        right.unitYen / right.unitMinutes - left.unitYen / left.unitMinutes
    );
  return highestRate
    ? Math.ceil(minutes / highestRate.unitMinutes) * highestRate.unitYen
    : 0;
}

export function sumTicketValues(tickets: TicketValue[]): {
  valueYen: number;
  valueMinutes: number;
} {
  const sumField = (field: keyof TicketValue): number =>
    tickets.reduce((total, ticket) => total + (ticket[field] ?? 0), 0);
  return {
    valueYen: sumField('valueYen'),
    valueMinutes: sumField('valueMinutes'),
  };
}

export function calculateTicketDiscount(
  tickets: TicketValue[],
  fee: ParkingFee
): TicketDiscount {
  const totals = sumTicketValues(tickets);
  const valueYen =
    totals.valueYen + convertMinutesToYen(totals.valueMinutes, fee);
  const discountYen = Math.min(valueYen, fee.feeYen);
  return { discountYen, forfeitedYen: valueYen - discountYen };
}
