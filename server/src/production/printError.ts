import { translateErrorCode } from '@komadome/core';
import { ApiError } from '../support/ApiError';

function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  // The AggregateError of a refused connection has a code and an empty message.
  const message =
    error instanceof ApiError
      ? `${translateErrorCode(error.code, 'en')} (${error.code})`
      : error.message || String((error as NodeJS.ErrnoException).code);
  return error.cause
    ? `${message}\n  Cause: ${describeError(error.cause)}`
    : message;
}

/** Writes the messages of error and its causes to stderr, without a stack trace. */
export function printError(error: unknown): void {
  process.stderr.write(`error: ${describeError(error)}\n`);
}
