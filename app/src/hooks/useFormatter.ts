import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../providers/LanguageProvider';
import { useServices } from '../providers/ServicesContext';
import { Formatter } from '../utils/Formatter';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { serverClock } = useServices();
  return useMemo(
    () => new Formatter(t, language, serverClock),
    [t, language, serverClock]
  );
}
