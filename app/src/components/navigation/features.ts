import type { Feature } from '../../types/Feature';
import { authFeature } from '../auth';
import { checkoutFeature } from '../checkout';
import { machinePaymentFeature } from '../machinePayment';
import { mapFeature } from '../map';
import { memberCardFeature } from '../memberCard';
import { parkingFeature } from '../parking';
import { paymentMethodsFeature } from '../paymentMethods';
import { receiptsFeature } from '../receipts';
import { remindersFeature } from '../reminders';
import { reservationsFeature } from '../reservations';
import { scannerFeature } from '../scanner';
import { settingsFeature } from '../settings';
import { shopPaymentFeature } from '../shopPayment';
import { ticketsFeature } from '../tickets';

export const FEATURES: Feature[] = [
  authFeature,
  checkoutFeature,
  machinePaymentFeature,
  mapFeature,
  memberCardFeature,
  parkingFeature,
  paymentMethodsFeature,
  receiptsFeature,
  remindersFeature,
  reservationsFeature,
  scannerFeature,
  settingsFeature,
  shopPaymentFeature,
  ticketsFeature,
];
