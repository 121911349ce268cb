import type { UserTier } from '@komadome/core';

export const DEV_ADMIN_API_KEY = 'dev-admin-key';

export const TEST_LOGINS: Record<UserTier, { phone: string; label: string }> = {
  light: { phone: '+819000000001', label: 'Light user' },
  full: { phone: '+819000000002', label: 'Full member' },
};

export interface TestCard {
  number: string;
  label: string;
  funding?: 'debit' | 'prepaid' | 'unknown';
  /** The 3-D Secure transStatus; C challenges at registration and at every payment. The default is Y. */
  transStatus?: 'C' | 'N' | 'A' | 'U';
  declinesCharges?: boolean;
}

/** Any other number that passes the Luhn check is a credit card without a challenge. */
export const TEST_CARDS = {
  visa: { number: '4242424242424242', label: 'Visa' },
  mastercard: { number: '5555555555554444', label: 'Mastercard' },
  jcb: { number: '3566002020360505', label: 'JCB' },
  amex: { number: '378282246310005', label: 'American Express (4-digit CVC)' },
  diners: { number: '36227206271667', label: 'Diners Club' },
  challenge: {
    number: '4000000000003220',
    label: '3-D Secure challenge',
    transStatus: 'C',
  },
  threeDSecureFailure: {
    number: '4000008400001629',
    label: '3-D Secure fails',
    transStatus: 'N',
  },
  notEnrolled: {
    number: '4000000000003055',
    label: '3-D Secure not set up',
    transStatus: 'A',
  },
  threeDSecureUnavailable: {
    number: '4000008400001280',
    label: '3-D Secure unavailable',
    transStatus: 'U',
  },
  debit: { number: '4000056655665556', label: 'Debit', funding: 'debit' },
  prepaid: { number: '5105105105105100', label: 'Prepaid', funding: 'prepaid' },
  declined: {
    number: '4000000000000341',
    label: 'Charges are declined',
    declinesCharges: true,
  },
} satisfies Record<string, TestCard>;

/**
 * pending stays unfinished until it is completed; response_lost charges and then drops the connection;
 * request_lost drops the connection without charging.
 */
export const CHARGE_OUTCOMES = [
  'succeeded',
  'declined',
  'requires_action',
  'pending',
  'response_lost',
  'request_lost',
] as const;
export type ScriptedChargeOutcome = (typeof CHARGE_OUTCOMES)[number];
