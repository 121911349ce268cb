import type { Language } from '@komadome/core';
import { createInstance, type i18n } from 'i18next';
import { auth } from './auth';
import { checkout } from './checkout';
import { common } from './common';
import { format } from './format';
import { home } from './home';
import { machinePayment } from './machinePayment';
import { map } from './map';
import { memberCard } from './memberCard';
import { parking } from './parking';
import { paymentMethods } from './paymentMethods';
import { receipts } from './receipts';
import { reminders } from './reminders';
import { reservations } from './reservations';
import { scanner } from './scanner';
import { settings } from './settings';
import { shopPayment } from './shopPayment';
import { tickets } from './tickets';

export const MESSAGE_GROUPS = {
  auth,
  checkout,
  common,
  format,
  home,
  machinePayment,
  map,
  memberCard,
  parking,
  paymentMethods,
  receipts,
  reminders,
  reservations,
  scanner,
  settings,
  shopPayment,
  tickets,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [
          Group in keyof typeof MESSAGE_GROUPS
        ]: (typeof MESSAGE_GROUPS)[Group]['en'];
      };
    };
  }
}

/** Messages use no plural suffixes and no variable named count, because Hermes has no Intl.PluralRules. */
export function createTranslator(language: Language): i18n {
  const translation = Object.fromEntries(
    Object.entries(MESSAGE_GROUPS).map(([group, messages]) => [
      group,
      messages[language],
    ])
  );
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}
