import { formatYen } from '@komadome/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { colors, radii, spacing, type Tone } from '../../../../theme';
import { AmountText, AppText } from '../../../common';

interface Props {
  /** Without an icon it shows an activity indicator. */
  icon?: LucideIcon;
  tone: Tone;
  title: string;
  amountYen: number;
  /** Dims an amount that was not charged. */
  isVoid?: boolean;
}

export function ResultHeadline({
  icon: Icon,
  tone,
  title,
  amountYen,
  isVoid,
}: Props): ReactNode {
  useAnnouncement(title);

  return (
    <View style={styles.headline}>
      <View
        style={[
          styles.circle,
          { backgroundColor: colors[Icon ? tone : (`${tone}Tint` as const)] },
        ]}
      >
        {Icon ? (
          <Icon size={44} color={colors.onAccent} />
        ) : (
          <ActivityIndicator size="large" color={colors[tone]} aria-hidden />
        )}
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AmountText color={isVoid ? 'textSecondary' : 'text'}>
        {formatYen(amountYen)}
      </AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingTop: spacing.screen },
  circle: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.round,
  },
});
