import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientConfig } from '../../hooks/useClientConfig';
import { AppText, Banner, Screen } from '../common';
import { TopicPanel } from './components/TopicPanel';

const TOPICS = [
  ['account', UserRound],
  ['methods', CreditCard],
  ['activity', ReceiptText],
  ['location', MapPin],
  ['recipients', Share2],
  ['device', Smartphone],
  ['deletion', UserRoundX],
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const operatorName = useClientConfig()?.operatorName;
  return (
    <Screen title={t('settings.privacy.title')}>
      <Banner icon={ShieldCheck} message={t('settings.privacy.summary')} />
      {TOPICS.map(([topic, icon]) => (
        <TopicPanel
          key={topic}
          icon={icon}
          title={t(`settings.privacy.${topic}.title`)}
          text={t(`settings.privacy.${topic}.text`)}
        />
      ))}
      {operatorName ? (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('settings.privacy.operator', { operatorName })}
        </AppText>
      ) : null}
    </Screen>
  );
}
