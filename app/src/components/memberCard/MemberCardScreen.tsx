import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuccessConfetti } from '../checkout';
import { Chip, Screen } from '../common';
import { BalancePanel } from './components/BalancePanel';
import { CachedCardNote } from './components/CachedCardNote';
import { CardCodes } from './components/CardCodes';
import { CardFrame } from './components/CardFrame';
import { CardLinks } from './components/CardLinks';
import { CardUnavailable } from './components/CardUnavailable';
import { EnlargedCode } from './components/EnlargedCode';
import { PointsGainBanner } from './components/PointsGainBanner';
import { useMemberCard } from './hooks/useMemberCard';

interface Props {
  memberNo: string;
  name: string;
}

export function MemberCardScreen({ memberNo, name }: Props): ReactNode {
  const { t } = useTranslation();
  const card = useMemberCard();
  const { token, points, gain, brightness, enlargedKind } = card;

  return (
    <>
      <Screen
        title={t('common.tabs.Card')}
        headerAccessory={
          token && (
            <Chip
              role="switch"
              label={t('memberCard.brightness')}
              icon={Sun}
              iconColor="warning"
              isSelected={brightness.isBoosted}
              onPress={brightness.toggleBoost}
            />
          )
        }
        footer={gain && <PointsGainBanner key={gain.balance} gain={gain} />}
      >
        <CardFrame name={name}>
          {token ? (
            <CardCodes
              memberNo={memberNo}
              qrPayload={token.qrPayload}
              onEnlarge={card.setEnlargedKind}
            />
          ) : (
            <CardUnavailable />
          )}
        </CardFrame>
        {token && card.isFromCache && <CachedCardNote token={token} />}
        <BalancePanel balance={points?.balance} isHighlighted={gain !== null} />
        <CardLinks latestEntry={points?.latestEntry} />
      </Screen>
      {gain && <SuccessConfetti key={gain.balance} />}
      {token && enlargedKind && (
        <EnlargedCode
          kind={enlargedKind}
          memberNo={memberNo}
          qrPayload={token.qrPayload}
          onClose={() => card.setEnlargedKind(null)}
        />
      )}
    </>
  );
}
