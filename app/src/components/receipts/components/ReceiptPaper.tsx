import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, spacing, wrappingItemStyle } from '../../../theme';
import { AmountText, AppText, Badge, Logo } from '../../common';
import type {
  DocumentRow,
  ReceiptDocument,
} from '../utils/buildReceiptDocument';

const TOOTH_COUNT = 24;
const TORN_EDGE_PATH = `M0 0v1${'l1 7l1-7'.repeat(TOOTH_COUNT)}v-1z`;

function PaperRows({ rows }: { rows: DocumentRow[] }): ReactNode {
  return (
    rows.length > 0 && (
      <View style={styles.block}>
        {rows.map(({ label, value, isTotal = false }) => {
          const variant = isTotal ? 'body' : 'small';
          return (
            <View key={label} accessible style={styles.row}>
              <AppText
                variant={variant}
                color="border"
                isBold={isTotal}
                style={styles.label}
              >
                {label}
              </AppText>
              <AppText
                variant={variant}
                color="onAccent"
                isBold={isTotal}
                style={styles.value}
              >
                {value}
              </AppText>
            </View>
          );
        })}
      </View>
    )
  );
}

interface Props {
  document: ReceiptDocument;
}

export function ReceiptPaper({ document }: Props): ReactNode {
  const { stamps, addresseeLine, amount, registrationLine } = document;
  return (
    <View>
      <View style={styles.paper}>
        <View>
          <AppText role="heading" variant="title" color="onAccent" isCentered>
            {document.title}
          </AppText>
          <AppText variant="caption" color="border" isCentered>
            {document.numberLine}
          </AppText>
        </View>
        {stamps.length > 0 && (
          <View style={styles.stamps}>
            {stamps.map((stamp) => (
              <Badge key={stamp} label={stamp} color="warning" />
            ))}
          </View>
        )}
        {addresseeLine ? (
          <AppText color="onAccent" isBold isCentered>
            {addresseeLine}
          </AppText>
        ) : null}
        <View>
          <AppText variant="small" color="border" isCentered>
            {amount.label}
          </AppText>
          <AmountText color="onAccent">{amount.value}</AmountText>
          <AppText variant="caption" color="border" isCentered>
            {document.note}
          </AppText>
        </View>
        <PaperRows rows={document.detailRows} />
        <PaperRows rows={document.amountRows} />
        <View style={[styles.block, styles.issuer]}>
          <Logo size={32} />
          <View style={styles.issuerText}>
            <AppText variant="small" color="onAccent" isBold>
              {document.issuerName}
            </AppText>
            {registrationLine ? (
              <AppText variant="caption" color="border">
                {registrationLine}
              </AppText>
            ) : null}
          </View>
        </View>
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={8}
        viewBox={`0 0 ${2 * TOOTH_COUNT} 8`}
        preserveAspectRatio="none"
        style={styles.tornEdge}
      >
        <Path d={TORN_EDGE_PATH} fill={colors.codeBackground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: spacing.md,
    padding: spacing.screen,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.codeBackground,
  },
  stamps: { alignItems: 'center', gap: spacing.xs },
  block: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.textSecondary,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { flexShrink: 1 },
  value: { ...wrappingItemStyle, textAlign: 'right' },
  issuer: { flexDirection: 'row', alignItems: 'center' },
  issuerText: { flex: 1 },
  // Overlaps the paper, so that no seam shows at a fractional pixel.
  tornEdge: { marginTop: -1 },
});
