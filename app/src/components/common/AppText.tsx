import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  fonts,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to true from the button variant up. */
  isBold?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isBold = typography[variant].fontSize >= typography.button.fontSize,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        variantStyles[variant],
        isBold ? styles.bold : styles.regular,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
});
