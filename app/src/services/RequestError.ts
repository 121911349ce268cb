import type { ErrorCode } from '@komadome/core';

/** The server answered with an error. message is user text in the request's language. */
export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string
  ) {
    super(message);
  }
}

/** No answer arrived, so the request may or may not have taken effect. */
export class ConnectionError extends Error {
  constructor(readonly reason: 'timeout' | 'unreachable') {
    super(`Request failed: ${reason}`);
  }
}

/** A refusal (4xx) is final and changed nothing. Every other error leaves the outcome unknown. */
export function isRefusal(error: unknown): error is ResponseError {
  return error instanceof ResponseError && error.status < 500;
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return (
    error instanceof ResponseError && codes.some((code) => code === error.code)
  );
}
