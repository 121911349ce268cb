import type { PointsEntry, PointsReason } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import IdCard from 'lucide-react-native/icons/id-card';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { LedgerRow, PAYMENT_CONTEXT_ICONS } from '../../common';
import { formatPointsDelta } from '../utils/formatPointsDelta';

const REASON_ICONS: Record<PointsReason, LucideIcon> = {
  ...PAYMENT_CONTEXT_ICONS,
  facility: IdCard,
  refund: Undo2,
};

function PointsEntryRowView({ entry }: { entry: PointsEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { reason, delta, paymentId } = entry;
  return (
    <LedgerRow
      icon={REASON_ICONS[reason]}
      iconColor={reason === 'facility' ? 'partner' : 'accent'}
      title={formatter.localize(entry.sourceName, entry.sourceNameEn)}
      detail={formatter.joinParts(
        formatter.formatDay(entry.at),
        t(`memberCard.history.reasons.${reason}`)
      )}
      amount={formatPointsDelta(formatter, delta)}
      amountColor={delta > 0 ? 'success' : 'textSecondary'}
      onPress={
        paymentId
          ? () => navigation.navigate('ReceiptDetail', { paymentId })
          : undefined
      }
    />
  );
}

export const PointsEntryRow = memo(PointsEntryRowView);
