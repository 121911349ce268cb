import { createListSchema } from '@komadome/core';
import { Webhook } from 'standardwebhooks';
import { Pool } from 'undici';
import { ApiError } from '../../support/ApiError';
import type { PaymentProcessor } from './PaymentProcessor';
import {
  processorChargeSchema,
  processorEventSchema,
  processorRefundSchema,
  processorRegistrationSchema,
  type ChargeRequest,
  type ProcessorCharge,
  type ProcessorEvent,
  type ProcessorRefund,
  type ProcessorRegistration,
  type RegistrationRequest,
} from './processorSchemas';

/** Wallet providers ask for a read timeout of at least 30 s. */
const READ_TIMEOUT_MS = 35_000;

const chargePageSchema = createListSchema(processorChargeSchema);

export interface ProcessorSettings {
  baseUrl: string;
  apiKey: string;
  webhookSecret: string;
}

/** The client of the contract in docs/processor-contract.md. */
export class HttpPaymentProcessor implements PaymentProcessor {
  private readonly connectionPool: Pool;
  private readonly basePath: string;
  private readonly webhook: Webhook;

  constructor(private readonly settings: ProcessorSettings) {
    const { origin, pathname } = new URL(settings.baseUrl);
    this.connectionPool = new Pool(origin, {
      headersTimeout: READ_TIMEOUT_MS,
      bodyTimeout: READ_TIMEOUT_MS,
    });
    this.basePath = `${pathname.replace(/\/$/, '')}/v1`;
    this.webhook = new Webhook(settings.webhookSecret);
  }

  async createRegistration(
    registrationId: string,
    request: RegistrationRequest
  ): Promise<ProcessorRegistration> {
    return processorRegistrationSchema.parse(
      await this.sendRequest('PUT', `/registrations/${registrationId}`, request)
    );
  }

  async getRegistration(
    registrationId: string
  ): Promise<ProcessorRegistration | null> {
    return processorRegistrationSchema
      .nullable()
      .parse(await this.sendRequest('GET', `/registrations/${registrationId}`));
  }

  async removeMethod(providerRef: string): Promise<void> {
    await this.sendRequest(
      'DELETE',
      `/methods/${encodeURIComponent(providerRef)}`
    );
  }

  async createCharge(
    paymentId: string,
    request: ChargeRequest
  ): Promise<ProcessorCharge> {
    return processorChargeSchema.parse(
      await this.sendRequest('PUT', `/charges/${paymentId}`, request)
    );
  }

  async getCharge(paymentId: string): Promise<ProcessorCharge | null> {
    return processorChargeSchema
      .nullable()
      .parse(await this.sendRequest('GET', `/charges/${paymentId}`));
  }

  async *listCharges(date: string): AsyncIterable<ProcessorCharge> {
    let cursor: string | null = null;
    do {
      const query: URLSearchParams = new URLSearchParams(
        cursor ? { date, cursor } : { date }
      );
      const body = await this.sendRequest('GET', `/charges?${query}`);
      if (body === null) {
        throw new Error(
          `The processor does not serve GET ${this.basePath}/charges`
        );
      }
      const page = chargePageSchema.parse(body);
      yield* page.items;
      cursor = page.nextCursor;
    } while (cursor);
  }

  async cancelCharge(paymentId: string): Promise<ProcessorCharge> {
    return processorChargeSchema.parse(
      await this.sendRequest('POST', `/charges/${paymentId}/cancel`)
    );
  }

  async refundCharge(
    paymentId: string,
    refundId: string
  ): Promise<ProcessorRefund> {
    return processorRefundSchema.parse(
      await this.sendRequest('PUT', `/charges/${paymentId}/refunds/${refundId}`)
    );
  }

  parseWebhook(
    rawBody: string,
    headers: Record<string, string>
  ): ProcessorEvent | null {
    try {
      return (
        processorEventSchema.safeParse(this.webhook.verify(rawBody, headers))
          .data ?? null
      );
    } catch (error) {
      throw new ApiError('unauthenticated', { cause: error });
    }
  }

  close(): Promise<void> {
    return this.connectionPool.close();
  }

  /** Returns the JSON body, or null for 204 and for a GET or DELETE that answers 404. */
  private async sendRequest(
    method: 'GET' | 'PUT' | 'POST' | 'DELETE',
    path: string,
    body?: object
  ): Promise<unknown> {
    try {
      const { statusCode, body: responseBody } =
        await this.connectionPool.request({
          method,
          path: this.basePath + path,
          headers: {
            authorization: `Bearer ${this.settings.apiKey}`,
            ...(body && { 'content-type': 'application/json' }),
          },
          body: JSON.stringify(body),
        });
      if (statusCode === 200 || statusCode === 201) {
        return await responseBody.json();
      }
      await responseBody.dump();
      if (
        statusCode === 204 ||
        (statusCode === 404 && (method === 'GET' || method === 'DELETE'))
      ) {
        return null;
      }
      throw new Error(
        `The processor answered a ${method} request with status ${statusCode}`
      );
    } catch (error) {
      throw new ApiError('processor_unavailable', { cause: error });
    }
  }
}
