import { MINUTE_MS, type Payment } from '@komadome/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import { useTickingTime } from '../../../hooks/useServerTime';
import { ListGroup, ListRow } from '../../common';
import { usePlannedReminders } from '../hooks/usePlannedReminders';

interface Props {
  payment: Payment;
}

/** Offers the notification permission when payment has a reminder and the user has never been asked. */
export function ReminderOffer({
  payment: { sessionId, reservationId },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { state, requestAccess } = usePermission('notifications');
  const kind = usePlannedReminders(useTickingTime(MINUTE_MS))?.find(
    ({ subjectId }) => subjectId === (sessionId ?? reservationId)
  )?.kind;
  if (state !== 'undetermined' || !kind || kind === 'feeIncrease') {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={BellRing}
        title={t(`reminders.${kind}.offer`)}
        subtitle={t('reminders.allow')}
        subtitleColor="accent"
        onPress={requestAccess}
      />
    </ListGroup>
  );
}
