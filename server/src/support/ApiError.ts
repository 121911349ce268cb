import type { ErrorCode } from '@komadome/core';

/** A refusal. ERRORS in core gives code its HTTP status and user text. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    options?: ErrorOptions
  ) {
    super(`Request refused with code ${code}`, options);
    this.name = 'ApiError';
  }
}

/** Throws code unless it is null. Pairs with the find...Error functions of core. */
export function throwIfError(code: ErrorCode | null): void {
  if (code) {
    throw new ApiError(code);
  }
}

export function requireFound<Row>(
  row: Row | null | undefined,
  code: ErrorCode = 'not_found'
): Row {
  if (row === null || row === undefined) {
    throw new ApiError(code);
  }
  return row;
}
