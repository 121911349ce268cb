import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { AmountText } from './AmountText';
import { AppText, MaxTextScaleContext } from './AppText';
import { Panel } from './Panel';

interface Props {
  label: string;
  /** Also makes the label bold. */
  labelColor?: ColorName;
  amount: string;
  title?: string;
  detail?: string;
  children?: ReactNode;
}

/** One large number on a rounded panel. */
export function AmountPanel({
  label,
  labelColor,
  amount,
  title,
  detail,
  children,
}: Props): ReactNode {
  return (
    <Panel isMain style={styles.panel}>
      <MaxTextScaleContext value={1.5}>
        <AppText
          color={labelColor ?? 'textSecondary'}
          isBold={Boolean(labelColor)}
          isCentered
        >
          {label}
        </AppText>
        <AmountText>{amount}</AmountText>
        {title ? (
          <AppText isBold isCentered>
            {title}
          </AppText>
        ) : null}
        {detail ? (
          <AppText variant="small" color="textSecondary" isCentered>
            {detail}
          </AppText>
        ) : null}
        {children}
      </MaxTextScaleContext>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
});
