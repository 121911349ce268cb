import { formatYen, type Receipt } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { colors, spacing } from '../../../theme';
import {
  AppText,
  LedgerRow,
  PAYMENT_CONTEXT_ICONS,
  Touchable,
} from '../../common';

function ReceiptRowView({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { paymentId, purchase } = receipt;
  const isRefunded = receipt.refundedAt !== null;
  const payeeName = formatter.localize(
    purchase.payeeName,
    purchase.payeeNameEn
  );
  const paidAt = formatter.formatDayAndTime(receipt.paidAt);

  return (
    <LedgerRow
      icon={PAYMENT_CONTEXT_ICONS[receipt.context]}
      title={payeeName}
      detail={formatter.joinParts(
        paidAt,
        isRefunded && t('receipts.document.refunded')
      )}
      detailColor={isRefunded ? 'warning' : 'textSecondary'}
      amount={formatYen(receipt.netYen)}
      amountColor={isRefunded ? 'textSecondary' : 'text'}
      isStruckThrough={isRefunded}
      onPress={() => navigation.navigate('ReceiptDetail', { paymentId })}
      action={
        <Touchable
          aria-label={t('receipts.exportPdfFor', {
            description: formatter.joinParts(payeeName, paidAt),
          })}
          onPress={() =>
            navigation.navigate('ReceiptDetail', {
              paymentId,
              shouldExport: true,
            })
          }
          style={styles.action}
        >
          <FileDown size={20} color={colors.accent} />
          <AppText
            variant="caption"
            color="accent"
            isBold
            allowFontScaling={false}
          >
            PDF
          </AppText>
        </Touchable>
      }
    />
  );
}

export const ReceiptRow = memo(ReceiptRowView);

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    marginVertical: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.control,
  },
});
