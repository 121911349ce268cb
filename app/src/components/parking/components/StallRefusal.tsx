import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SquareParkingOff from 'lucide-react-native/icons/square-parking-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { Button, EmptyState, Screen } from '../../common';

interface Props {
  errorCode: string;
  stallLabel: string;
  /** Offers to enter another stall number at this lot. */
  payableLotId: string | undefined;
}

/** The screen for a stall that cannot be paid, such as an empty or a paid one. */
export function StallRefusal({
  errorCode,
  stallLabel,
  payableLotId,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isPaid = errorCode === 'session_already_paid';

  return (
    <Screen
      title={t('parking.title')}
      footer={
        payableLotId ? (
          <Button
            label={t('parking.pay.otherStall')}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('StallEntry', { lotId: payableLotId })
              )
            }
          />
        ) : (
          <Button label={t('common.close')} onPress={navigation.goBack} />
        )
      }
    >
      <EmptyState
        icon={isPaid ? CircleCheck : SquareParkingOff}
        tone={isPaid ? 'success' : 'warning'}
        title={stallLabel}
        message={formatter.formatError(errorCode)}
      />
    </Screen>
  );
}
