import { MAX_AMOUNT_YEN, type MethodLimits } from '@komadome/core';

export const DEFAULT_METHOD_LIMITS: MethodLimits = {
  card: { minYen: 1, maxYen: MAX_AMOUNT_YEN },
  paypay: { minYen: 1, maxYen: 500_000 },
  dpay: { minYen: 1, maxYen: 500_000 },
  aupay: { minYen: 1, maxYen: 300_000 },
  rakutenpay: { minYen: 1, maxYen: 500_000 },
  merpay: { minYen: 1, maxYen: 500_000 },
};

/** With the database work and the cancellation of a blocking action, a response stays within 10 s. */
export const DEFAULT_PROCESSOR_WAIT_MS = 8000;
