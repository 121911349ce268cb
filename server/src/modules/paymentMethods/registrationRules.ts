import { cardBrandSchema, isCardExpired, type ErrorCode } from '@komadome/core';
import type {
  ProcessorCard,
  ProcessorRegistration,
} from '../../integrations/processor/processorSchemas';

/** The EMV 3-D Secure transStatusReason for a cardholder who is not enrolled. */
const NOT_ENROLLED_REASON = '13';

function findCardError(
  { brand, funding, expMonth, expYear }: ProcessorCard,
  now: Date
): ErrorCode | null {
  if (!cardBrandSchema.safeParse(brand).success) {
    return 'card_brand_unsupported';
  }
  if (funding === 'debit' || funding === 'prepaid') {
    return 'card_funding_not_accepted';
  }
  if (funding !== 'credit') {
    return 'card_funding_unknown';
  }
  return isCardExpired(expMonth, expYear, now) ? 'card_expiry_invalid' : null;
}

function findThreeDSecureError({
  transStatus,
  transStatusReason,
}: ProcessorRegistration): ErrorCode | null {
  if (transStatus === 'Y') {
    return null;
  }
  if (transStatus === 'A' || transStatusReason === NOT_ENROLLED_REASON) {
    return 'three_ds_not_enrolled';
  }
  return transStatus === 'U' ? 'three_ds_unavailable' : 'three_ds_failed';
}

/** Returns why the registration is refused, or null when it has succeeded or still can. */
export function findRegistrationError(
  registration: ProcessorRegistration,
  now: Date
): ErrorCode | null {
  const { card, status, failureCode, transStatus } = registration;
  const cardError = card && findCardError(card, now);
  if (cardError || status === 'pending' || status === 'requires_action') {
    return cardError;
  }
  if (status === 'succeeded') {
    return card && findThreeDSecureError(registration);
  }
  if (failureCode === 'invalid_token') {
    return 'card_token_invalid';
  }
  if (failureCode === 'cancelled') {
    return 'registration_cancelled';
  }
  return (
    (transStatus && findThreeDSecureError(registration)) ||
    'registration_declined'
  );
}
