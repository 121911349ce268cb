import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing, typography } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

/** The advance width of a bold digit, as a fraction of the font size. */
const DIGIT_WIDTH_EM = 0.76;
const LINE_HEIGHT_RATIO =
  typography.amount.lineHeight / typography.amount.fontSize;

interface Props extends Pick<AppTextProps, 'color'> {
  children: string;
}

/** The one large number of a screen. It shrinks to stay on one line inside a main panel, and is large enough not to scale. */
export function AmountText({ children, color }: Props): ReactNode {
  const availableWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) -
    4 * spacing.screen;
  const fontSize = Math.min(
    typography.amount.fontSize,
    Math.floor(availableWidth / (children.length * DIGIT_WIDTH_EM))
  );
  return (
    <AppText
      variant="amount"
      color={color}
      isCentered
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {children}
    </AppText>
  );
}
