import accounts from './0001_accounts';
import locations from './0002_locations';
import parking from './0003_parking';
import payments from './0004_payments';
import membership from './0005_membership';
import gazetteer from './0006_gazetteer';
import socketAdapter from './0007_socket_adapter';
import paymentStatusIndex from './0008_payment_status_index';
import cashAmounts from './0009_cash_amounts';
import unlistedLots from './0010_unlisted_lots';

/** SQL by migration name. Released migrations are never edited: add a new one. */
export const MIGRATIONS: Record<string, string> = {
  '0001_accounts': accounts,
  '0002_locations': locations,
  '0003_parking': parking,
  '0004_payments': payments,
  '0005_membership': membership,
  '0006_gazetteer': gazetteer,
  '0007_socket_adapter': socketAdapter,
  '0008_payment_status_index': paymentStatusIndex,
  '0009_cash_amounts': cashAmounts,
  '0010_unlisted_lots': unlistedLots,
};
