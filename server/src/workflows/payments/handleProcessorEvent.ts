import type { ProcessorEvent } from '../../integrations/processor/processorSchemas';
import { revokeMethods } from '../../modules/paymentMethods/paymentMethods';
import type { ServerContext } from '../../ServerContext';
import { advanceRegistration } from '../paymentMethods/registerMethod';
import { advanceRefund } from './advanceRefund';
import { settlePayment } from './settlePayment';

async function handleChargeUpdate(
  context: ServerContext,
  paymentId: string
): Promise<void> {
  const payment = await context.store.payments.findOne({ id: paymentId });
  const charge =
    payment && (await context.paymentProcessor.getCharge(paymentId));
  if (payment && charge) {
    await advanceRefund(context, await settlePayment(context, payment, charge));
  }
}

/** An event only names what changed. The state is queried, so a duplicate, early or reordered event is harmless. */
export async function handleProcessorEvent(
  context: ServerContext,
  event: ProcessorEvent
): Promise<void> {
  if (event.type === 'charge.updated') {
    await handleChargeUpdate(context, event.paymentId);
  } else if (event.type === 'method.revoked') {
    await revokeMethods(
      context.store,
      { providerRef: event.providerRef },
      'provider'
    );
  } else {
    const registration = await context.store.methodRegistrations.findOne({
      id: event.registrationId,
    });
    if (registration) {
      await advanceRegistration(context, registration);
    }
  }
}
