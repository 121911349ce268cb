import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AmountText } from './AmountText';
import { AppText, MaxTextScaleContext } from './AppText';
import { Panel } from './Panel';

interface Props {
  label: string;
  amount: string;
  title?: string;
  detail?: string;
  children?: ReactNode;
}

/** One large number on a rounded panel. */
export function AmountPanel({
  label,
  amount,
  title,
  detail,
  children,
}: Props): ReactNode {
  return (
    <Panel isMain style={styles.panel}>
      <MaxTextScaleContext value={1.5}>
        <AppText color="textSecondary" isCentered>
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
