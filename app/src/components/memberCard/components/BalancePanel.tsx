import { formatInteger } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AmountText, AppText, Panel } from '../../common';

interface Props {
  /** undefined while it is unknown. */
  balance: number | undefined;
  isHighlighted?: boolean;
  children?: ReactNode;
}

export function BalancePanel({
  balance,
  isHighlighted,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const color = isHighlighted ? 'success' : 'text';
  return (
    <Panel isMain style={styles.panel}>
      <View accessible testID="points-balance">
        <AppText color="textSecondary" isCentered>
          {t('memberCard.balance')}
        </AppText>
        <View style={styles.amount}>
          <AmountText color={color}>
            {balance === undefined ? '–' : formatInteger(balance)}
          </AmountText>
          <AppText variant="button" color={color} allowFontScaling={false}>
            pt
          </AppText>
        </View>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.panel },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
