import { toTokyoTime, type QrToken } from '@komadome/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { Banner } from '../../common';
import { getCacheExpiryTime } from '../utils/cardDeadlines';

export function CachedCardNote({ token }: { token: QrToken }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const expiryTime = getCacheExpiryTime(token);
  return (
    <Banner
      icon={WifiOff}
      title={t('memberCard.cached.title', {
        time: formatter.formatTime(token.validFrom),
      })}
      message={t('memberCard.cached.message', {
        date: formatter.formatDate(expiryTime),
        time: toTokyoTime(expiryTime),
      })}
    />
  );
}
