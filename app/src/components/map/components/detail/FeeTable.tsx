import { MINUTE_MS, type Tariff } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTickingTime } from '../../../../hooks/useServerTime';
import { spacing, wrappingItemStyle } from '../../../../theme';
import { AppText, Badge, Banner, ListGroup, Section } from '../../../common';
import { describeTariff, type TariffRow } from '../../utils/describeTariff';

function FeeRow({ label, value, note, isCurrent }: TariffRow): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible>
      <View style={styles.line}>
        <AppText
          variant="small"
          color={isCurrent ? 'text' : 'textSecondary'}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText isBold maxFontSizeMultiplier={1.6} style={styles.value}>
          {value}
        </AppText>
      </View>
      <View style={styles.line}>
        {isCurrent && <Badge label={t('map.fees.current')} />}
        {note ? (
          <AppText variant="small" color="textSecondary" style={styles.value}>
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function FeeTable({ tariff }: { tariff: Tariff }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useTickingTime(MINUTE_MS);
  return (
    <Section title={t('map.fees.title')}>
      {tariff.feeRules.length === 0 && (
        <Banner message={formatter.formatError('tariff_unknown')} />
      )}
      <ListGroup>
        {describeTariff(tariff, nowMs, t, formatter).map(
          ({ title, rows }, index) => (
            <View key={index} style={styles.group}>
              {title ? (
                <AppText variant="small" color="accent" isBold>
                  {title}
                </AppText>
              ) : null}
              {rows.map((row) => (
                <FeeRow key={row.label} {...row} />
              ))}
            </View>
          )
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.panel,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  label: { flexShrink: 1 },
  value: { ...wrappingItemStyle, textAlign: 'right' },
});
