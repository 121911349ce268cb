import { LANGUAGES, type Language } from '@komadome/core';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES } from '../../../locales/languageNames';
import { useLanguage } from '../../../providers/LanguageProvider';
import { Dialog, ListRow } from '../../common';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { preferredLanguage, setPreferredLanguage } = useLanguage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = t('settings.language.title');

  function getOptionLabel(language: Language | null): string {
    return language ? LANGUAGE_NAMES[language] : t('settings.language.device');
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        subtitle={getOptionLabel(preferredLanguage)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={title}
          hasListContent
          onClose={() => setIsDialogOpen(false)}
        >
          <View role="radiogroup" aria-label={title}>
            {[null, ...LANGUAGES].map((language) => (
              <ListRow
                key={String(language)}
                title={getOptionLabel(language)}
                selection={{
                  role: 'radio',
                  isChecked: language === preferredLanguage,
                }}
                onPress={() => {
                  setPreferredLanguage(language);
                  setIsDialogOpen(false);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
