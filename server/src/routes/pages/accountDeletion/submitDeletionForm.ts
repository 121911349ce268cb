import {
  parseMobileNumber,
  verificationCodeSchema,
  type ErrorCode,
  type Language,
} from '@komadome/core';
import { z } from 'zod';
import type { ServerContext } from '../../../ServerContext';
import { requireFound } from '../../../support/ApiError';
import {
  issueDeletionToken,
  redeemDeletionToken,
} from '../../../workflows/accounts/deletionTokens';
import { sendSmsCode } from '../../../workflows/accounts/sendSmsCode';
import type { DeletionPageState } from './renderDeletionPage';

const deletionFormSchema = z.object({
  intent: z.enum(['send', 'resend', 'verify', 'delete']),
  phone: z.string(),
  verificationCode: z.string().default(''),
  deletionToken: z.string().default(''),
});

/** The step whose form submits each intent. */
const STEPS_BY_INTENT = {
  send: 'phone',
  resend: 'code',
  verify: 'code',
  delete: 'confirm',
} as const;

/** Errors that only one step can resolve, whichever step was submitted. */
const STEPS_BY_ERROR: Partial<Record<ErrorCode, DeletionPageState['step']>> = {
  invalid_phone: 'phone',
  deletion_confirmation_expired: 'phone',
  // The earlier code is still valid, as after a double click or a reload.
  sms_resend_too_early: 'code',
};

/** Returns the state of the next page. */
export async function submitDeletionForm(
  context: ServerContext,
  body: unknown,
  client: { ipAddress: string; language: Language }
): Promise<DeletionPageState> {
  const form = requireFound(
    deletionFormSchema.safeParse(body).data,
    'invalid_request'
  );
  const phone = requireFound(parseMobileNumber(form.phone), 'invalid_phone');
  if (form.intent === 'delete') {
    await redeemDeletionToken(context, form.deletionToken);
    return { step: 'deleted', phone };
  }
  if (form.intent === 'verify') {
    const deletionToken = await issueDeletionToken(context, {
      phone,
      verificationCode: requireFound(
        verificationCodeSchema.safeParse(form.verificationCode).data,
        'sms_code_malformed'
      ),
    });
    return deletionToken
      ? { step: 'confirm', phone, deletionToken }
      : { step: 'noAccount', phone };
  }
  await sendSmsCode(context, { ...client, phone });
  return { step: 'code', phone };
}

export function buildErrorState(
  body: unknown,
  errorCode: ErrorCode
): DeletionPageState {
  const form = deletionFormSchema.safeParse(body).data;
  return {
    step: STEPS_BY_ERROR[errorCode] ?? STEPS_BY_INTENT[form?.intent ?? 'send'],
    phone: form?.phone ?? '',
    deletionToken: form?.deletionToken,
    errorCode,
  };
}
