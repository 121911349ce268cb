import { formatYen, type FeeLineItem } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { colors, spacing } from '../../../theme';
import { AppText, Button } from '../../common';

const COLLAPSED_ITEM_COUNT = 6;
/** Above this scale, a unit price wraps between its digits at 320 pt. */
const MAX_TEXT_SCALE = 1.5;

/** The breakdown of a fee, indented under its total. */
export function FeeLineItems({ items }: { items: FeeLineItem[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded
    ? items
    : items.slice(0, COLLAPSED_ITEM_COUNT);

  function describeItem(item: FeeLineItem): string {
    const range = formatter.formatTimeRange(item.fromAt, item.toAt);
    if (item.kind === 'units') {
      return formatter.joinParts(
        range,
        `${item.unitCount}\u00a0×\u00a0${formatYen(item.unitYen)}`
      );
    }
    return t(`checkout.lineItems.${item.kind}`, {
      range,
      amount: 'maxYen' in item ? formatYen(item.maxYen) : '',
    });
  }

  return items.length === 0 ? null : (
    <View style={styles.list}>
      {visibleItems.map((item, index) => (
        <View key={index} accessible style={styles.row}>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.description}
          >
            {describeItem(item)}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {formatYen(item.amountYen)}
          </AppText>
        </View>
      ))}
      {visibleItems.length < items.length && (
        <Button
          label={t('checkout.lineItems.showAll', { number: items.length })}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  description: { flex: 1 },
});
