import type { Purchase } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { colors, spacing } from '../../../../theme';
import { AppText, Panel } from '../../../common';

interface Props {
  purchase: Purchase;
}

export function ReservedStall({
  purchase: { payeeName, payeeNameEn, stallNo, startAt, endAt },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Panel style={styles.panel}>
      <AppText variant="title" color="accent" isCentered>
        {t('checkout.result.yourStall', { stallNo })}
      </AppText>
      <AppText isBold isCentered>
        {formatter.localize(payeeName, payeeNameEn)}
      </AppText>
      {startAt && endAt ? (
        <AppText variant="small" isCentered>
          {formatter.formatDatedTimeRange(startAt, endAt)}
        </AppText>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, backgroundColor: colors.accentTint },
});
