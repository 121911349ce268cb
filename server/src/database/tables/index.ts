import type {
  ApiKeyRow,
  AuthSessionRow,
  InstallationRow,
  SmsCodeRow,
  SmsCounterRow,
  UserRow,
} from './accounts';
import type { GazetteerEntryRow, GazetteerKeyRow } from './gazetteer';
import type {
  BenefitRow,
  ChangeCounterRow,
  LotRow,
  ShopRow,
} from './locations';
import type {
  MemberScanRow,
  PointsEntryRow,
  QrTokenRow,
  TicketRow,
  TokenSeriesRow,
} from './membership';
import type {
  MachineEventRow,
  ParkingSessionRow,
  QuoteRow,
  ReservationRow,
  TrackedStayRow,
} from './parking';
import type {
  MachineTransactionRow,
  MethodRegistrationRow,
  PaymentMethodRow,
  PaymentRow,
  ReceiptRow,
} from './payments';

export type * from './accounts';
export type * from './gazetteer';
export type * from './locations';
export type * from './membership';
export type * from './parking';
export type * from './payments';

/** SQL names are the snake_case forms of these table and column names. */
export interface RowTypes {
  apiKeys: ApiKeyRow;
  authSessions: AuthSessionRow;
  benefits: BenefitRow;
  changeCounters: ChangeCounterRow;
  gazetteerEntries: GazetteerEntryRow;
  gazetteerKeys: GazetteerKeyRow;
  installations: InstallationRow;
  lots: LotRow;
  machineEvents: MachineEventRow;
  machineTransactions: MachineTransactionRow;
  memberScans: MemberScanRow;
  methodRegistrations: MethodRegistrationRow;
  parkingSessions: ParkingSessionRow;
  paymentMethods: PaymentMethodRow;
  payments: PaymentRow;
  pointsEntries: PointsEntryRow;
  qrTokens: QrTokenRow;
  quotes: QuoteRow;
  receipts: ReceiptRow;
  reservations: ReservationRow;
  shops: ShopRow;
  smsCodes: SmsCodeRow;
  smsCounters: SmsCounterRow;
  tickets: TicketRow;
  tokenSeries: TokenSeriesRow;
  trackedStays: TrackedStayRow;
  users: UserRow;
}

export const TABLE_NAMES = [
  'apiKeys',
  'authSessions',
  'benefits',
  'changeCounters',
  'gazetteerEntries',
  'gazetteerKeys',
  'installations',
  'lots',
  'machineEvents',
  'machineTransactions',
  'memberScans',
  'methodRegistrations',
  'parkingSessions',
  'paymentMethods',
  'payments',
  'pointsEntries',
  'qrTokens',
  'quotes',
  'receipts',
  'reservations',
  'shops',
  'smsCodes',
  'smsCounters',
  'tickets',
  'tokenSeries',
  'trackedStays',
  'users',
] as const satisfies (keyof RowTypes)[];

export type TableName = (typeof TABLE_NAMES)[number];
