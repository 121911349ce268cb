import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import {
  colors,
  fonts,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { TextViewsContext } from './TextViewsContext';

/** The largest text scale. A fixed footer lowers it, so that it cannot cover the content. */
export const MaxTextScaleContext = createContext(2);

/** Titles are already large, so they grow less than body text, as the systems' own do. */
const MAX_SCALED_FONT_SIZE = 32;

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
  const { Text } = useContext(TextViewsContext);
  const maxScale = Math.min(
    useContext(MaxTextScaleContext),
    MAX_SCALED_FONT_SIZE / typography[variant].fontSize
  );
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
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
