import { facilityHandlers } from './facility/facilityHandlers';
import { machineHandlers } from './machine/machineHandlers';
import { operatorHandlers } from './operator/operatorHandlers';
import { lotHandlers } from './public/lotHandlers';
import { signInHandlers } from './public/signInHandlers';
import { systemHandlers } from './public/systemHandlers';
import type { RouteHandlers } from './RouteHandlers';
import { shopTerminalHandlers } from './shopTerminal/shopTerminalHandlers';
import { accountHandlers } from './user/accountHandlers';
import { membershipHandlers } from './user/membershipHandlers';
import { parkingHandlers } from './user/parkingHandlers';
import { paymentHandlers } from './user/paymentHandlers';
import { paymentMethodHandlers } from './user/paymentMethodHandlers';
import { qrTokenHandlers } from './user/qrTokenHandlers';
import { receiptHandlers } from './user/receiptHandlers';
import { reservationHandlers } from './user/reservationHandlers';

/** The type check fails while any route of the route table has no handler. */
export const HANDLERS: RouteHandlers = {
  ...systemHandlers,
  ...signInHandlers,
  ...lotHandlers,
  ...accountHandlers,
  ...parkingHandlers,
  ...paymentMethodHandlers,
  ...paymentHandlers,
  ...qrTokenHandlers,
  ...membershipHandlers,
  ...receiptHandlers,
  ...reservationHandlers,
  ...machineHandlers,
  ...facilityHandlers,
  ...shopTerminalHandlers,
  ...operatorHandlers,
};
