import { isCardExpired, type MethodKind } from '@komadome/core';
import cardValidator from 'card-validator';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type {
  ProcessorCard,
  ProcessorRegistration,
  RegistrationRequest,
} from '../../../server/src/integrations/processor/processorSchemas';
import { ApiError } from '../../../server/src/support/ApiError';
import { computeHash } from '../../../server/src/support/identifiers';
import { TEST_CARDS, type TestCard } from '../../testData';
import type { FakeCollection } from '../fakes/FakeState';

export const cardDetailsSchema = z.object({
  number: z.string(),
  expMonth: z.int(),
  expYear: z.int().transform((year) => (year < 100 ? 2000 + year : year)),
  cvc: z.string(),
  name: z.string().min(1),
});

const BRANDS_BY_CARD_TYPE: Record<string, string> = {
  'american-express': 'amex',
  'diners-club': 'diners',
};

export interface FakeMethod extends Pick<
  TestCard,
  'transStatus' | 'declinesCharges'
> {
  kind: MethodKind;
  card: ProcessorCard | null;
  fingerprint: string;
  state: 'tokenised' | 'registering' | 'active' | 'revoked' | 'removed';
}

export interface FakeRegistration extends ProcessorRegistration {
  providerRef: string;
  returnUrl: string;
}

/** Card tokens, registrations and stored methods. A card's token becomes its providerRef. */
export class FakeMethodVault {
  constructor(
    readonly methods: FakeCollection<FakeMethod>,
    readonly registrations: FakeCollection<FakeRegistration>
  ) {}

  async tokeniseCard(
    { number, expMonth, expYear, cvc }: z.infer<typeof cardDetailsSchema>,
    now: Date
  ): Promise<string> {
    const { isValid, card } = cardValidator.number(number);
    if (!isValid || !card) {
      throw new ApiError('card_number_invalid');
    }
    if (
      expMonth < 1 ||
      expMonth > 12 ||
      isCardExpired(expMonth, expYear, now)
    ) {
      throw new ApiError('card_expiry_invalid');
    }
    if (!cardValidator.cvv(cvc, card.code.size).isValid) {
      throw new ApiError('card_cvc_invalid');
    }
    const digits = number.replace(/\D/g, '');
    const testCard = Object.values<TestCard>(TEST_CARDS).find(
      (candidate) => candidate.number === digits
    );
    const cardToken = `pm_${randomUUID()}`;
    await this.methods.set(cardToken, {
      kind: 'card',
      card: {
        brand: BRANDS_BY_CARD_TYPE[card.type] ?? card.type,
        last4: digits.slice(-4),
        expMonth,
        expYear,
        funding: testCard?.funding ?? 'credit',
      },
      fingerprint: computeHash(digits),
      transStatus: testCard?.transStatus,
      declinesCharges: testCard?.declinesCharges,
      state: 'tokenised',
    });
    return cardToken;
  }

  async createRegistration(
    registrationId: string,
    request: RegistrationRequest,
    actionUrl: string
  ): Promise<FakeRegistration> {
    const existing = this.registrations.get(registrationId);
    if (existing) {
      return existing;
    }
    const providerRef =
      request.kind === 'card' ? request.cardToken : `pm_${randomUUID()}`;
    const method: FakeMethod | undefined =
      request.kind === 'card'
        ? this.methods.get(providerRef)
        : {
            kind: request.kind,
            card: null,
            fingerprint: request.kind,
            state: 'tokenised',
          };
    const registration: FakeRegistration = {
      registrationId,
      providerRef,
      returnUrl: request.returnUrl,
      status: 'requires_action',
      actionUrl,
      failureCode: null,
      card: null,
      transStatus: null,
      transStatusReason: null,
      method: null,
    };
    if (method?.state !== 'tokenised') {
      return this.registrations.set(registrationId, {
        ...registration,
        status: 'failed',
        actionUrl: null,
        failureCode: 'invalid_token',
      });
    }
    await this.methods.set(providerRef, { ...method, state: 'registering' });
    const started = { ...registration, card: method.card };
    const needsAction = !method.card || method.transStatus === 'C';
    return needsAction
      ? this.registrations.set(registrationId, started)
      : this.completeRegistration(started, method.transStatus ?? 'Y');
  }

  /** transStatus is Y for an approval, and null when the user cancels. */
  async completeRegistration(
    registration: FakeRegistration,
    transStatus: string | null
  ): Promise<FakeRegistration> {
    const { registrationId, providerRef, card } = registration;
    const method =
      transStatus === 'Y'
        ? await this.setMethodState(providerRef, 'active')
        : undefined;
    const failureCode =
      transStatus === null ? 'cancelled' : 'authentication_failed';
    return this.registrations.set(registrationId, {
      ...registration,
      actionUrl: null,
      transStatus: card && transStatus,
      ...(method
        ? {
            status: 'succeeded',
            method: { providerRef, fingerprint: method.fingerprint },
          }
        : { status: 'failed', failureCode }),
    });
  }

  async setMethodState(
    providerRef: string,
    state: FakeMethod['state']
  ): Promise<FakeMethod | undefined> {
    const method = this.methods.get(providerRef);
    return method && this.methods.set(providerRef, { ...method, state });
  }
}
