import type { TrackedSession } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExitDeadlineBanner } from '../../checkout';
import { Banner, Button } from '../../common';
import { LiveFeePanel } from '../../parking';
import { DismissButton } from './DismissButton';
import { PaymentInProgress } from './PaymentInProgress';

interface Props {
  session: TrackedSession;
}

function SessionAction({
  session: { id, lotId, stallNo, status, exitDeadline, isFollowOn },
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (status === 'paying') {
    return <PaymentInProgress sessionId={id} />;
  }
  if (status === 'paid') {
    return exitDeadline && <ExitDeadlineBanner exitDeadline={exitDeadline} />;
  }
  return (
    <>
      {isFollowOn && (
        <Banner tone="warning" message={t('parking.session.overstay')} />
      )}
      <Button
        label={t('parking.session.payNow')}
        needsConnection
        onPress={() =>
          navigation.navigate('PayParking', {
            lotId,
            stallNo,
            sessionId: id,
          })
        }
      />
    </>
  );
}

export function SessionPanel({ session }: Props): ReactNode {
  return (
    <View>
      <LiveFeePanel session={session}>
        <SessionAction session={session} />
      </LiveFeePanel>
      <DismissButton session={session} />
    </View>
  );
}
