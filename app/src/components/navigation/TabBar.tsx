import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import MapIcon from 'lucide-react-native/icons/map';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import type { TabParamList } from '../../types/navigation';
import { AppText, Touchable } from '../common';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Map: MapIcon,
  Card: IdCard,
  Receipts: ReceiptJapaneseYen,
  Settings,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const Icon = TAB_ICONS[name];
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`common.tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={[
              styles.tab,
              isSelected && styles.selected,
              { paddingBottom: Math.max(insets.bottom, spacing.md) },
            ]}
          >
            <Icon size={22} color={colors[color]} />
            <AppText variant="caption" color={color} allowFontScaling={false}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 10 },
  selected: { backgroundColor: colors.border },
});
