import type { Shop } from '@komadome/core';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { colors, spacing } from '../../../theme';
import { AppText, IconTile } from '../../common';

interface Props {
  shop: Shop;
}

export function ShopHeading({ shop }: Props): ReactNode {
  const formatter = useFormatter();
  const address = formatter.localize(shop.address, shop.addressEn);
  return (
    <View style={styles.row}>
      <IconTile icon={Store} />
      <View style={styles.text}>
        <AppText role="heading" variant="button" maxFontSizeMultiplier={1.3}>
          {formatter.localize(shop.name, shop.nameEn)}
        </AppText>
        {address ? (
          <AppText
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {address}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingBottom: spacing.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
});
