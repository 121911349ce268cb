import type { ProcessorEvent } from '../../integrations/processor/processorSchemas';
import { revokeMethods } from '../../modules/paymentMethods/paymentMethods';
import type { ServerContext } from '../../ServerContext';
import { advanceRegistration } from '../paymentMethods/registerMethod';
import { syncWithCharge } from './advancePayment';

/** An event only names what changed. The state is queried, so a duplicate, early or reordered event is harmless. */
export async function handleProcessorEvent(
  context: ServerContext,
  event: ProcessorEvent
): Promise<void> {
  if (event.type === 'charge.updated') {
    const payment = await context.store.payments.findOne({
      id: event.paymentId,
    });
    if (payment) {
      await syncWithCharge(context, payment);
    }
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
