import { getTokyoDateParts, SECOND_MS, toTokyoTime } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCodeDisplay } from '../../../../hooks/useCodeDisplay';
import { useTickingTime } from '../../../../hooks/useServerTime';
import { colors, spacing } from '../../../../theme';
import { AppText, Panel } from '../../../common';

/** The running clock shows a cashier that the screen is not a screenshot. */
export function CashierClock({ shopName }: { shopName: string }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useTickingTime(SECOND_MS);
  useCodeDisplay(true, false);
  return (
    <Panel style={styles.panel}>
      <AppText variant="title" isCentered>
        {shopName}
      </AppText>
      <AppText role="timer" variant="title" color="success" isCentered>
        {`${toTokyoTime(nowMs)}:${String(getTokyoDateParts(nowMs).second).padStart(2, '0')}`}
      </AppText>
      <AppText variant="small" isCentered>
        {t('checkout.result.showCashier')}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, backgroundColor: colors.successTint },
});
