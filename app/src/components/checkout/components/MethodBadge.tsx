import type { CardBrand, MethodKind, MethodSummary } from '@komadome/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';
import { AppText } from '../../common';

const ABBREVIATIONS: Record<CardBrand | MethodKind, string> = {
  card: 'CARD',
  visa: 'VISA',
  mastercard: 'MC',
  jcb: 'JCB',
  amex: 'AMEX',
  diners: 'DC',
  paypay: 'Pay',
  dpay: 'd',
  aupay: 'au',
  rakutenpay: 'R',
  merpay: 'mer',
};

/** A text badge, not the brand's logo. */
export function MethodBadge({
  kind,
  brand,
}: Pick<MethodSummary, 'kind' | 'brand'>): ReactNode {
  const abbreviation = ABBREVIATIONS[brand ?? kind];
  return (
    <View aria-hidden style={styles.badge}>
      <AppText
        variant={abbreviation.length > 2 ? 'caption' : 'body'}
        color="accent"
        isBold
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.text}
      >
        {abbreviation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.accentTint,
  },
  text: { letterSpacing: -0.75 },
});
