import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../common';

export function ReceiptsTab(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Receipts')}>{null}</Screen>;
}
