import { CARD_BRAND_NAMES } from '@komadome/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { AppText, Panel } from '../../common';
import { detectCardBrand, type CardInput } from '../utils/cardInput';

/** Mirrors the fields as they are typed, and names the detected brand. */
export function CardPreview({
  number,
  expiry,
  name,
}: Omit<CardInput, 'cvc'>): ReactNode {
  const { t } = useTranslation();
  const brand = detectCardBrand(number);
  const textProps = { allowFontScaling: false, numberOfLines: 1 };
  return (
    <Panel isMain aria-hidden style={styles.card}>
      <View style={styles.row}>
        <CreditCard size={28} color={colors.accent} />
        <AppText isBold {...textProps}>
          {brand ? CARD_BRAND_NAMES[brand] : t('paymentMethods.card.preview')}
        </AppText>
      </View>
      <AppText isBold {...textProps}>
        {number || '•••• •••• •••• ••••'}
      </AppText>
      <View style={styles.row}>
        <AppText variant="small" style={styles.name} {...textProps}>
          {name.toUpperCase()}
        </AppText>
        <AppText variant="small" {...textProps}>
          {expiry || '••/••'}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.accentDeep },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  name: { flex: 1 },
});
