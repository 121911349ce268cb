import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radii, spacing } from '../../../theme';
import { AppText, Logo, MaxTextScaleContext } from '../../common';

interface Props {
  name: string;
  children: ReactNode;
}

export function CardFrame({ name, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <View>
        <Svg width="100%" height="100%" style={styles.gradient} aria-hidden>
          <Defs>
            <LinearGradient id="cardHeader" x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.accentTint} />
              <Stop offset="1" stopColor={colors.accentDeep} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#cardHeader)" />
        </Svg>
        {/* Larger text would push the codes off a small screen. */}
        <MaxTextScaleContext value={1.3}>
          <View style={styles.header}>
            <Logo size={32} />
            <View style={styles.names}>
              <AppText isBold>Komadome Club</AppText>
              <AppText variant="small" numberOfLines={2} style={styles.holder}>
                {t('memberCard.holder', { name })}
              </AppText>
            </View>
          </View>
        </MaxTextScaleContext>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.mainPanel,
    backgroundColor: colors.surface,
  },
  gradient: { position: 'absolute' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.panel,
  },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  holder: { flexShrink: 1 },
});
