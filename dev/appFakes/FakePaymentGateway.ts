import {
  ERRORS,
  type ErrorCode,
  type MethodRegistration,
  type Payment,
  type WalletKind,
} from '@komadome/core';
import type {
  CardDetails,
  PaymentGateway,
  PaymentOrder,
} from '../../app/src/services/PaymentGateway';
import { ResponseError } from '../../app/src/services/RequestError';

/** An error code stands for the server's refusal, such as card_funding_not_accepted or three_ds_failed. */
type ScriptedResult<Result> = Result | ErrorCode | Error;

/** Each call records its arguments and takes the first scripted result. */
export class FakePaymentGateway implements PaymentGateway {
  readonly registrationResults: ScriptedResult<MethodRegistration>[] = [];
  readonly paymentResults: ScriptedResult<Payment>[] = [];
  readonly calls: [method: keyof PaymentGateway, ...parameters: unknown[]][] =
    [];

  async addCard(card: CardDetails): Promise<MethodRegistration> {
    return this.takeResult(this.registrationResults, 'addCard', card);
  }

  async linkWallet(kind: WalletKind): Promise<MethodRegistration> {
    return this.takeResult(this.registrationResults, 'linkWallet', kind);
  }

  async pay(order: PaymentOrder, idempotencyKey: string): Promise<Payment> {
    return this.takeResult(this.paymentResults, 'pay', order, idempotencyKey);
  }

  private takeResult<Result extends object>(
    results: ScriptedResult<Result>[],
    method: keyof PaymentGateway,
    ...parameters: unknown[]
  ): Result {
    this.calls.push([method, ...parameters]);
    const result =
      results.shift() ?? new Error(`No result is scripted for ${method}`);
    if (typeof result === 'string') {
      throw new ResponseError(ERRORS[result].status, result, ERRORS[result].en);
    }
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }
}
