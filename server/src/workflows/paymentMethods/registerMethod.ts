import {
  cardBrandSchema,
  type MethodRegistration,
  type WalletKind,
} from '@komadome/core';
import { updateRow } from '../../database/Table';
import type {
  MethodRegistrationRow,
  PaymentMethodRow,
} from '../../database/tables';
import type {
  ProcessorCard,
  ProcessorRegistration,
} from '../../integrations/processor/processorSchemas';
import {
  addMethod,
  findCapacityError,
  toPaymentMethod,
} from '../../modules/paymentMethods/paymentMethods';
import { findRegistrationError } from '../../modules/paymentMethods/registrationRules';
import type { ServerContext } from '../../ServerContext';
import { requireFound, throwIfError } from '../../support/ApiError';
import { generateId } from '../../support/identifiers';
import { getPaymentReturnUrl } from '../payments/advancePayment';

function isFinished({ status }: MethodRegistrationRow): boolean {
  return status === 'succeeded' || status === 'failed';
}

function buildMethod(
  { userId, kind }: MethodRegistrationRow,
  { method }: ProcessorRegistration,
  card: ProcessorCard | null,
  now: Date
): PaymentMethodRow {
  return {
    ...requireFound(method, 'processor_unavailable'),
    id: generateId(),
    userId,
    kind,
    brand: card && cardBrandSchema.parse(card.brand),
    last4: card?.last4 ?? null,
    expMonth: card?.expMonth ?? null,
    expYear: card?.expYear ?? null,
    funding: card && 'credit',
    isDefault: false,
    status: 'active',
    revocationReason: null,
    createdAt: now,
    deletedAt: null,
  };
}

/** Idempotent. A refused method is stored as deleted, so that removeDeletedMethods removes it at the processor. */
function settleRegistration(
  { store, clock }: ServerContext,
  { id, userId }: MethodRegistrationRow,
  outcome: ProcessorRegistration
): Promise<MethodRegistrationRow> {
  const now = clock.now();
  return store.runTransaction(async (transaction) => {
    const { methodRegistrations } = transaction;
    const user = requireFound(
      await transaction.users.findOne({ id: userId }, { lock: 'wait' })
    );
    const registration = requireFound(
      await methodRegistrations.findOne({ id })
    );
    if (isFinished(registration)) {
      return registration;
    }
    const failureCode = user.deletedAt
      ? 'registration_cancelled'
      : (registration.failureCode ??
        findRegistrationError(outcome, now) ??
        (outcome.method && (await findCapacityError(transaction, userId))));
    if (failureCode) {
      if (outcome.method) {
        await transaction.paymentMethods.insert({
          ...buildMethod(registration, outcome, null, now),
          deletedAt: now,
        });
      }
      return updateRow(methodRegistrations, registration, {
        status: 'failed',
        failureCode,
        actionUrl: null,
      });
    }
    if (outcome.status !== 'succeeded') {
      return updateRow(methodRegistrations, registration, {
        status: outcome.actionUrl ? 'authorising' : 'pending',
        actionUrl: outcome.actionUrl,
      });
    }
    const card =
      registration.kind === 'card'
        ? requireFound(outcome.card, 'processor_unavailable')
        : null;
    const method = buildMethod(registration, outcome, card, now);
    await addMethod(transaction, method, now);
    return updateRow(methodRegistrations, registration, {
      status: 'succeeded',
      methodId: method.id,
      actionUrl: null,
    });
  });
}

export async function advanceRegistration(
  context: ServerContext,
  registration: MethodRegistrationRow
): Promise<MethodRegistrationRow> {
  const outcome = isFinished(registration)
    ? null
    : await context.paymentProcessor.getRegistration(registration.id);
  return outcome
    ? settleRegistration(context, registration, outcome)
    : registration;
}

async function describeRegistration(
  { store, clock }: ServerContext,
  { id, status, failureCode, actionUrl, methodId }: MethodRegistrationRow
): Promise<MethodRegistration> {
  const method = methodId
    ? await store.paymentMethods.findOne({ id: methodId, deletedAt: null })
    : null;
  return {
    id,
    status,
    failureCode,
    nextAction: actionUrl ? { url: actionUrl } : null,
    method: method && toPaymentMethod(method, clock.now()),
  };
}

/** Throws when the method is refused without any user action. */
export async function registerMethod(
  context: ServerContext,
  userId: string,
  request: { kind: 'card'; cardToken: string } | { kind: WalletKind }
): Promise<MethodRegistration> {
  const { store, clock, config, paymentProcessor } = context;
  throwIfError(await findCapacityError(store, userId));
  const pendingRegistration: MethodRegistrationRow = {
    id: generateId(),
    userId,
    kind: request.kind,
    status: 'pending',
    actionUrl: null,
    failureCode: null,
    methodId: null,
    createdAt: clock.now(),
  };
  await store.methodRegistrations.insert(pendingRegistration);
  const outcome = await paymentProcessor.createRegistration(
    pendingRegistration.id,
    { ...request, returnUrl: getPaymentReturnUrl(config) }
  );
  const registration = await settleRegistration(
    context,
    pendingRegistration,
    outcome
  );
  throwIfError(registration.failureCode);
  return describeRegistration(context, registration);
}

export async function followRegistration(
  context: ServerContext,
  key: { id: string; userId: string }
): Promise<MethodRegistration> {
  const registration = requireFound(
    await context.store.methodRegistrations.findOne(key)
  );
  return describeRegistration(
    context,
    await advanceRegistration(context, registration)
  );
}
