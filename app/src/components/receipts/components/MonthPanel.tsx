import { formatInteger, formatYen, type ReceiptMonth } from '@komadome/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { colors, spacing } from '../../../theme';
import {
  AmountText,
  AppText,
  Dialog,
  IconButton,
  ListRow,
  Panel,
  Touchable,
} from '../../common';

export interface MonthSelection {
  /** The months that have receipts, newest first. */
  months: ReceiptMonth[];
  selected: ReceiptMonth;
  onSelect(month: string): void;
}

interface Props extends MonthSelection {
  hasRefunds: boolean;
}

export function MonthPanel({
  months,
  selected,
  onSelect,
  hasRefunds,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatPaymentCount({ receiptCount }: ReceiptMonth): string {
    return receiptCount === 1
      ? t('receipts.month.onePayment')
      : t('receipts.month.payments', {
          paymentCount: formatInteger(receiptCount),
        });
  }

  function renderStepButton(direction: 'earlier' | 'later'): ReactNode {
    const isEarlier = direction === 'earlier';
    const target = months[months.indexOf(selected) + (isEarlier ? 1 : -1)];
    return (
      <IconButton
        icon={isEarlier ? ChevronLeft : ChevronRight}
        label={t(`receipts.month.${direction}`)}
        isDisabled={!target}
        onPress={() => target && onSelect(target.month)}
      />
    );
  }

  return (
    <Panel isMain style={styles.panel}>
      <View style={styles.stepper}>
        {renderStepButton('earlier')}
        <Touchable
          accessibilityHint={t('receipts.month.choose')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.monthButton}
        >
          <AppText variant="button" maxFontSizeMultiplier={1.2}>
            {formatter.formatMonth(selected.month)}
          </AppText>
          <ChevronDown size={18} color={colors.textSecondary} />
        </Touchable>
        {renderStepButton('later')}
      </View>
      <AmountText>{formatYen(selected.totalYen)}</AmountText>
      <AppText variant="small" color="textSecondary" isCentered>
        {formatter.joinParts(
          formatPaymentCount(selected),
          hasRefunds && t('receipts.month.refundsExcluded')
        )}
      </AppText>
      {isPickerOpen && (
        <Dialog
          hasListContent
          title={t('receipts.month.choose')}
          onClose={() => setIsPickerOpen(false)}
        >
          {months.map((option) => (
            <ListRow
              key={option.month}
              title={formatter.formatMonth(option.month)}
              subtitle={formatter.joinParts(
                formatYen(option.totalYen),
                formatPaymentCount(option)
              )}
              selection={{ role: 'radio', isChecked: option === selected }}
              onPress={() => {
                setIsPickerOpen(false);
                onSelect(option.month);
              }}
            />
          ))}
        </Dialog>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: spacing.sm, paddingBottom: spacing.screen },
  stepper: { flexDirection: 'row', justifyContent: 'space-between' },
  monthButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
