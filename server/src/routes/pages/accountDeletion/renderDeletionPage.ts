import {
  formatMobileNumber,
  translateErrorCode,
  type ErrorCode,
  type Language,
} from '@komadome/core';
import escapeHtml from 'escape-html';
import { renderPage } from '../renderPage';
import { DELETION_TEXT, type DeletionText } from './deletionText';

export interface DeletionPageState {
  step: 'phone' | 'code' | 'confirm' | 'deleted' | 'noAccount';
  /** E.164, or as typed when the phone step failed. */
  phone: string;
  deletionToken?: string;
  errorCode?: ErrorCode;
}

const FORM_STEPS = ['phone', 'code', 'confirm'];

function renderProgress({ step }: DeletionPageState): string {
  const stepIndex = FORM_STEPS.indexOf(step);
  const segments = FORM_STEPS.map((_step, index) =>
    index <= stepIndex ? '<span class="reached"></span>' : '<span></span>'
  );
  return stepIndex < 0
    ? ''
    : `<div class="progress" role="img" aria-label="${stepIndex + 1} / ${FORM_STEPS.length}">${segments.join('')}</div>`;
}

/** A form without an action attribute posts to the page's own URL, which keeps the lang parameter. */
function renderForm(
  hiddenFields: Record<string, string>,
  contentHtml: string
): string {
  const inputs = Object.entries(hiddenFields).map(
    ([name, value]) =>
      `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`
  );
  return `<form method="post">${inputs.join('')}${contentHtml}</form>`;
}

function renderField(
  label: string,
  attributesHtml: string,
  errorHtml: string
): string {
  const errorAttributes =
    errorHtml && ' aria-invalid="true" aria-describedby="error"';
  return `<label for="field">${label}</label><input id="field" ${attributesHtml}${errorAttributes}>${errorHtml}`;
}

function renderConsequences({ consequences }: DeletionText): string {
  return consequences
    .map(
      ({ heading, items }) =>
        `<section><h2>${heading}</h2><ul><li>${items.join('</li><li>')}</li></ul></section>`
    )
    .join('');
}

function renderStep(
  { step, phone, deletionToken = '', errorCode }: DeletionPageState,
  language: Language
): string[] {
  const text = DELETION_TEXT[language];
  const errorHtml = errorCode
    ? `<p id="error" class="error" role="alert">${escapeHtml(translateErrorCode(errorCode, language))}</p>`
    : '';
  const renderRestartLink = (label: string): string =>
    `<a class="link" href="?lang=${language}">${label}</a>`;
  switch (step) {
    case 'phone':
      return [
        renderForm(
          { intent: 'send' },
          renderField(
            text.phoneLabel,
            `name="phone" type="tel" autocomplete="tel" placeholder="090-1234-5678" value="${escapeHtml(formatMobileNumber(phone))}"`,
            errorHtml
          ) + `<button class="button">${text.sendCode}</button>`
        ),
        renderConsequences(text),
      ];
    case 'code':
      return [
        renderForm(
          { intent: 'verify', phone },
          renderField(
            text.codeLabel,
            'name="verificationCode" inputmode="numeric" autocomplete="one-time-code" autofocus',
            errorHtml
          ) + `<button class="button">${text.verifyCode}</button>`
        ),
        renderForm(
          { intent: 'resend', phone },
          `<button class="link">${text.resendCode}</button>`
        ),
        renderRestartLink(text.changeNumber),
      ];
    case 'confirm':
      return [
        errorHtml,
        renderConsequences(text),
        renderForm(
          { intent: 'delete', phone, deletionToken },
          `<button class="button destructive">${text.deleteAccount}</button>`
        ),
        renderRestartLink(text.keepAccount),
      ];
    case 'noAccount':
      return [renderRestartLink(text.changeNumber)];
    case 'deleted':
      return [];
  }
}

export function renderDeletionPage(
  state: DeletionPageState,
  language: Language,
  operatorName: string
): string {
  const text = DELETION_TEXT[language];
  const otherLanguage = language === 'ja' ? 'en' : 'ja';
  const introductionHtml = text[`${state.step}Body`].replace(
    '{phone}',
    () => `<strong>${escapeHtml(formatMobileNumber(state.phone))}</strong>`
  );
  return renderPage(
    language,
    text[`${state.step}Title`],
    [
      renderProgress(state),
      `<p>${introductionHtml}</p>`,
      ...renderStep(state, language),
      `<footer>${text.operator}${escapeHtml(operatorName)}</footer>`,
    ].join(''),
    {
      // Following the link restarts the form, so only the first step offers it.
      headerHtml:
        state.step === 'phone'
          ? `<a class="link" lang="${otherLanguage}" href="?lang=${otherLanguage}">${text.otherLanguage}</a>`
          : '',
    }
  );
}
