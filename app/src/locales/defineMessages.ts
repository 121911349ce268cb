import type { Language } from '@komadome/core';

/** The type check fails when a key is missing from either language. */
export function defineMessages<Messages>(messages: {
  en: Messages;
  ja: NoInfer<Messages>;
}): Record<Language, Messages> {
  return messages;
}
