import { formatInteger } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { colors, spacing } from '../../../theme';
import { AppText, MaxTextScaleContext, Section } from '../../common';
import { formatPointsDelta } from '../utils/formatPointsDelta';

const MAX_BAR_HEIGHT = 72;

/** A column fits five characters at 320 px. */
function formatBarLabel(delta: number): string {
  return Math.abs(delta) < 10_000
    ? formatInteger(delta)
    : `${Math.trunc(delta / 1000)}k`;
}

export function MonthlyPointsChart(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const months = useApiQuery('listMonthlyPoints', {}).data?.items;
  if (!months) {
    return null;
  }
  const maxDelta = Math.max(1, ...months.map(({ delta }) => delta));
  const totalDelta = months.reduce((total, { delta }) => total + delta, 0);

  return (
    <Section
      title={t('memberCard.history.chart', { monthCount: months.length })}
      detail={formatPointsDelta(formatter, totalDelta)}
    >
      {/* The columns are too narrow for larger text; the list repeats each total. */}
      <MaxTextScaleContext value={1}>
        <View style={styles.chart}>
          {months.map(({ month, delta }, index) => {
            const isCurrent = index === months.length - 1;
            const color = isCurrent ? 'text' : 'textSecondary';
            const height = (Math.max(0, delta) / maxDelta) * MAX_BAR_HEIGHT;
            return (
              <View
                key={month}
                accessible
                role="img"
                aria-label={`${formatter.formatMonth(month)} ${formatPointsDelta(formatter, delta)}`}
                style={styles.column}
              >
                <AppText variant="caption" color={color} isBold={isCurrent}>
                  {formatBarLabel(delta)}
                </AppText>
                <View
                  style={[styles.bar, !isCurrent && styles.pastBar, { height }]}
                />
                <AppText variant="caption" color={color} isBold={isCurrent}>
                  {formatter.formatMonthName(month)}
                </AppText>
              </View>
            );
          })}
        </View>
      </MaxTextScaleContext>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '60%',
    minHeight: 2,
    borderRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  pastBar: { opacity: 0.6 },
});
