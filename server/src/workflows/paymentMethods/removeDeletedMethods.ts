import type { PaymentMethodRow } from '../../database/tables';
import { hasOutstandingProcessorWork } from '../../modules/payments/payments';
import type { ServerContext } from '../../ServerContext';

async function removeMethod(
  { store, paymentProcessor }: ServerContext,
  { id, userId, providerRef }: PaymentMethodRow
): Promise<void> {
  if (await hasOutstandingProcessorWork(store, { userId, methodId: id })) {
    return;
  }
  // A processor may give a wallet or card that is registered again its earlier providerRef.
  if (!(await store.paymentMethods.findOne({ providerRef, deletedAt: null }))) {
    await paymentProcessor.removeMethod(providerRef);
  }
  await store.paymentMethods.delete({ id });
}

/** Removes each deleted method at the processor once its charges and refunds have finished. */
export async function removeDeletedMethods(
  context: ServerContext
): Promise<void> {
  for (const method of await context.store.paymentMethods.findMany({
    deletedAt: { ne: null },
  })) {
    await context.backgroundTasks.track(
      `remove method ${method.id}`,
      removeMethod(context, method)
    );
  }
}
