import {
  getTokyoDateParts,
  SECOND_MS,
  toTokyoTime,
  type Payment,
} from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCodeDisplay } from '../../../../hooks/useCodeDisplay';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTickingTime } from '../../../../hooks/useServerTime';
import { colors, spacing } from '../../../../theme';
import { AppText, Panel } from '../../../common';

interface Props {
  payment: Payment;
}

/** What a cashier checks. The running clock shows that the screen is not a screenshot. */
export function CashierPanel({
  payment: { purchase, receiptNo },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useTickingTime(SECOND_MS);
  useCodeDisplay(true, false);
  return (
    <Panel style={styles.panel}>
      <AppText variant="title" isCentered>
        {formatter.localize(purchase.payeeName, purchase.payeeNameEn)}
      </AppText>
      <AppText role="timer" variant="title" color="success" isCentered>
        {`${toTokyoTime(nowMs)}:${String(getTokyoDateParts(nowMs).second).padStart(2, '0')}`}
      </AppText>
      <AppText variant="small" isCentered>
        {t('checkout.result.showCashier')}
      </AppText>
      <View accessible style={styles.receiptNo}>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('checkout.result.receiptNo')}
        </AppText>
        <AppText isBold isCentered>
          {receiptNo}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, backgroundColor: colors.successTint },
  receiptNo: {
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
