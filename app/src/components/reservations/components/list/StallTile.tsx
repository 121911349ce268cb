import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../../theme';
import { AppText, MaxTextScaleContext } from '../../../common';

interface Props {
  stallNo: string;
  isHighlighted: boolean;
}

export function StallTile({ stallNo, isHighlighted }: Props): ReactNode {
  const { t } = useTranslation();
  const color = isHighlighted ? 'accent' : 'textSecondary';
  return (
    <View accessible style={[styles.tile, isHighlighted && styles.highlighted]}>
      <MaxTextScaleContext value={1.3}>
        <AppText variant="caption" color={color} isCentered>
          {t('reservations.card.stall')}
        </AppText>
        <AppText variant="title" color={color} isCentered>
          {stallNo}
        </AppText>
      </MaxTextScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 60,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.control,
  },
  highlighted: { backgroundColor: colors.accentTint },
});
