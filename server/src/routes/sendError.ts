import {
  ERRORS,
  isErrorCode,
  type ErrorCode,
  type ErrorResponse,
} from '@komadome/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApiError } from '../support/ApiError';
import { getLanguage } from './getLanguage';

/** A request part that failed its schema. */
export class ValidationError extends Error {
  constructor(
    readonly requestPart: string | undefined,
    readonly issue: z.core.$ZodIssue | undefined
  ) {
    super(`Request ${requestPart} failed validation`);
  }
}

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'body_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof ApiError) {
    return error.code;
  }
  if (error instanceof ValidationError) {
    const message = error.issue?.message ?? '';
    const isUnknownId =
      error.requestPart === 'params' &&
      error.issue?.code === 'invalid_format' &&
      error.issue.format === 'guid';
    const genericCode = isUnknownId ? 'not_found' : 'invalid_request';
    return isErrorCode(message) ? message : genericCode;
  }
  const { code, statusCode = 500 } = error as FastifyError;
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return 'malformed_json';
  }
  return (
    CODES_BY_STATUS[statusCode] ??
    (statusCode < 500 ? 'invalid_request' : 'internal_error')
  );
}

/** Returns the code that the caller is told, and logs error when it is the server's fault. */
export function reportError(
  error: unknown,
  request: FastifyRequest
): ErrorCode {
  const errorCode = getErrorCode(error);
  if (ERRORS[errorCode].status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  return errorCode;
}

export function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const code = reportError(error, request);
  const { status, [getLanguage(request)]: text } = ERRORS[code];
  if (code === 'unauthenticated') {
    reply.header('www-authenticate', 'Bearer');
  }
  const issue = error instanceof ValidationError ? error.issue : undefined;
  const field = issue?.path.join('.') || undefined;
  const message =
    issue && code === 'invalid_request'
      ? `${text} ${field ?? 'body'}: ${issue.message}`
      : text;
  reply
    .status(status)
    .send({ error: { code, message, field } } satisfies ErrorResponse);
}
