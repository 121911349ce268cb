import {
  buildRouteUrl,
  errorResponseSchema,
  ROUTES,
  SERVER_TIME_HEADER,
  type Language,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  type UntypedRouteRequest,
} from '@komadome/core';
import { Emitter } from '../utils/Emitter';
import { ConnectionError, hasErrorCode, ResponseError } from './RequestError';
import type { ServerClock } from './ServerClock';

const REQUEST_TIMEOUT_MS = 15_000;

export type FetchFunction = (
  url: string,
  init: RequestInit
) => Promise<Response>;

interface JsonRequest {
  method: string;
  headers?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
}

/** The one client of the route table. */
export class ApiClient {
  bearerToken: string | null = null;
  language: Language = 'ja';
  /** The number of requests sent, which is also the index of the next one. */
  requestCount = 0;
  /** Emits the index of each request that the Komadome server answers. */
  readonly responses = new Emitter<number>();
  /** Emits the index of each request that is unreachable or times out. */
  readonly connectionFailures = new Emitter<number>();
  /** Emits when the server refuses the current bearerToken. */
  readonly tokenRejections = new Emitter();

  constructor(
    private readonly apiUrl: string,
    private readonly serverClock: ServerClock,
    private readonly fetchResponse: FetchFunction
  ) {}

  async request<Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    signal?: AbortSignal
  ): Promise<RouteResponse<Name>> {
    const parts = request as UntypedRouteRequest;
    const { method, roles } = ROUTES[name];
    const token = roles === 'public' ? null : this.bearerToken;
    const headers = {
      ...parts.headers,
      ...(token && { authorization: `Bearer ${token}` }),
    };
    try {
      return await this.requestJson(this.apiUrl + buildRouteUrl(name, parts), {
        method,
        headers,
        body: parts.body,
        signal,
      });
    } catch (error) {
      if (
        token &&
        token === this.bearerToken &&
        hasErrorCode(error, 'unauthenticated')
      ) {
        this.tokenRejections.emit();
      }
      throw error;
    }
  }

  /** Sends no credential, so it also serves the processor's tokenisation URL. */
  async requestJson<Result>(
    url: string,
    request: JsonRequest
  ): Promise<Result> {
    const { status, text } = await this.exchange(url, request);
    const json: unknown = JSON.parse(text);
    if (status < 400) {
      return json as Result;
    }
    const { code, message, field } = errorResponseSchema.parse(json).error;
    throw new ResponseError(status, code, message, field);
  }

  private async exchange(
    url: string,
    { method, headers, body, signal }: JsonRequest
  ): Promise<{ status: number; text: string }> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    const getElapsedMs = this.serverClock.startStopwatch();
    const requestIndex = this.requestCount++;
    try {
      const response = await this.fetchResponse(url, {
        method,
        headers: {
          'accept-language': this.language,
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) {
        this.serverClock.synchronise(Number(serverTime), getElapsedMs());
        this.responses.emit(requestIndex);
      }
      return { status: response.status, text: await response.text() };
    } catch {
      if (!signal?.aborted) {
        this.connectionFailures.emit(requestIndex);
      }
      throw new ConnectionError(
        controller.signal.aborted ? 'timeout' : 'unreachable'
      );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }
}
