import { pino } from 'pino';
import type { PaymentRow } from '../database/tables';
import { DEFAULT_PROCESSOR_WAIT_MS } from '../defaultConfig';
import { getPayment } from '../modules/payments/payments';
import type { ServerContext } from '../ServerContext';
import { BackgroundTasks } from '../support/BackgroundTasks';
import { systemClock } from '../support/Clock';
import { refundPayment } from '../workflows/payments/refundPayment';
import { reportFailure } from './terminal';

/** Returns a logger that reports each logged error as a failure of the command, instead of writing JSON. */
function createTerminalLogger(): ServerContext['logger'] {
  return pino({
    level: 'error',
    hooks: {
      logMethod: ([fields]) => reportFailure((fields as { err: unknown }).err),
    },
  });
}

/** Returns the payment once the processor has answered or the request has failed. */
export async function refundAsOperator(
  resources: Pick<ServerContext, 'store' | 'paymentProcessor' | 'events'>,
  id: string
): Promise<PaymentRow> {
  const logger = createTerminalLogger();
  // A refund sends no SMS, creates no charge and issues no receipt, so it reads no other dependency or setting.
  const context = {
    ...resources,
    logger,
    clock: systemClock,
    backgroundTasks: new BackgroundTasks(logger),
    config: { processorWaitMs: DEFAULT_PROCESSOR_WAIT_MS },
  } as ServerContext;
  await refundPayment(context, { id }, 'operator');
  await context.backgroundTasks.waitUntilIdle();
  return getPayment(context.store, { id });
}
