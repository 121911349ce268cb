import type { BoundingBox } from '../geo';
import type { Lot } from '../lots';
import type { ParkingSessionStatus } from '../parking';
import type { PaymentStatus } from '../payments';

/** Events are hints: a client refetches the entity, and refetches on every connect. */
export interface ServerEvents {
  'payment:update': (payment: { id: string; status: PaymentStatus }) => void;
  'points:update': (points: { delta: number }) => void;
  'session:update': (session: {
    id: string;
    stallNo: string;
    status: ParkingSessionStatus;
    exitDeadline: string | null;
  }) => void;
  'lot:update': (lot: Lot) => void;
}

export interface ClientEvents {
  /** Replaces the socket's area for lot:update. */
  'lots:subscribe': (area: { bbox: BoundingBox }) => void;
  'lots:unsubscribe': () => void;
}
