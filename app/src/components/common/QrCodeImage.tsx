import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radii } from '../../theme';

/** Every Komadome payload needs at least version 2, which has 25 modules, and the quiet zone is 4 on each side. */
const SYMBOL_FRACTION = 25 / (25 + 2 * 4);

interface Props {
  payload: string;
  /** Includes the quiet zone. */
  size: number;
  label: string;
}

function QrCodeImageView({ payload, size, label }: Props): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.quietZone, { width: size, height: size }]}
    >
      <QRCode
        value={payload}
        size={Math.floor(size * SYMBOL_FRACTION)}
        color={colors.codeForeground}
        backgroundColor={colors.codeBackground}
      />
    </View>
  );
}

export const QrCodeImage = memo(QrCodeImageView);

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.mainPanel,
    backgroundColor: colors.codeBackground,
  },
});
