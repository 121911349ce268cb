import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../common';

export function InaccuracyNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      message={t('parking.inaccurate.note')}
    />
  );
}
