import { MEMBER_NO_LENGTH } from '@komadome/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import { colors } from '../../../theme';

/** Code set C has 11 modules for the start, each digit pair and the checksum, and 13 for the stop. */
const SYMBOL_MODULE_COUNT = 11 * (MEMBER_NO_LENGTH / 2 + 2) + 13;
const QUIET_ZONE_MODULE_COUNT = 10;

interface Props {
  memberNo: string;
  /** Includes both quiet zones. */
  width: number;
  height: number;
}

function MemberBarcodeView({ memberNo, width, height }: Props): ReactNode {
  const { t } = useTranslation();
  // A module is a whole number of device pixels, so that equal bars are drawn equal.
  const modulePixels = Math.floor(
    (width * PixelRatio.get()) /
      (SYMBOL_MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT)
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('memberCard.codes.barcode')}
      style={[styles.quietZone, { width }]}
    >
      <Barcode
        value={memberNo}
        format="CODE128C"
        singleBarWidth={modulePixels / PixelRatio.get()}
        height={height}
        lineColor={colors.codeForeground}
        backgroundColor={colors.codeBackground}
      />
    </View>
  );
}

export const MemberBarcode = memo(MemberBarcodeView);

const styles = StyleSheet.create({
  quietZone: { alignItems: 'center', backgroundColor: colors.codeBackground },
});
