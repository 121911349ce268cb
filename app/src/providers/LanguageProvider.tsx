import type { Language } from '@komadome/core';
import { useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createTranslator } from '../locales';
import { createRequiredContext } from '../utils/createRequiredContext';
import { CACHE_KEYS } from '../services/OfflineCache';
import { useServices } from './ServicesContext';

interface LanguageSetting {
  language: Language;
  /** null follows the device. */
  preferredLanguage: Language | null;
  setPreferredLanguage(language: Language | null): void;
}

const [LanguageContext, useLanguage] =
  createRequiredContext<LanguageSetting>('LanguageContext');
export { useLanguage };

interface Props {
  initialPreference: Language | null;
  children: ReactNode;
}

export function LanguageProvider({
  initialPreference,
  children,
}: Props): ReactNode {
  const { apiClient, offlineCache, deviceInspector } = useServices();
  const [preferredLanguage, setPreference] = useState(initialPreference);
  const language =
    preferredLanguage ??
    (deviceInspector.getLanguageTag().startsWith('ja') ? 'ja' : 'en');
  // Set during render, because the requests of children start before this component's effects run.
  apiClient.language = language;

  const translator = useMemo(() => createTranslator(language), [language]);
  const setting = useMemo<LanguageSetting>(
    () => ({
      language,
      preferredLanguage,
      setPreferredLanguage(preference) {
        setPreference(preference);
        void offlineCache.setItem(
          CACHE_KEYS.language,
          JSON.stringify(preference)
        );
      },
    }),
    [language, preferredLanguage, offlineCache]
  );

  return (
    <LanguageContext value={setting}>
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
