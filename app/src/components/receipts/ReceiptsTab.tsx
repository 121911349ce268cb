import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { spacing } from '../../theme';
import { Button, EmptyState, QueryBoundary, Screen } from '../common';
import { ExportErrorBanner } from './components/ExportErrorBanner';
import { MonthReceipts } from './components/MonthReceipts';
import { useCsvExport } from './hooks/useCsvExport';

export function ReceiptsTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const csvExport = useCsvExport();
  const monthsQuery = useApiQuery(
    'listReceiptMonths',
    {},
    { enabled: useIsScreenActive() }
  );
  const months = monthsQuery.data?.items ?? [];
  // null follows the newest month, so that the first payment of a month comes into view.
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const selected =
    months.find(({ month }) => month === chosenMonth) ?? months[0];

  function selectMonth(month: string): void {
    csvExport.reset();
    setChosenMonth(month === months[0]?.month ? null : month);
  }

  if (!selected) {
    return (
      <Screen title={t('common.tabs.Receipts')}>
        <QueryBoundary query={monthsQuery}>
          {() => (
            <EmptyState
              icon={ReceiptJapaneseYen}
              title={t('receipts.emptyTitle')}
              message={t('receipts.emptyMessage')}
            >
              <Button
                label={t('receipts.findParking')}
                variant="secondary"
                onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
              />
            </EmptyState>
          )}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('common.tabs.Receipts')}
      isScrollable={false}
      headerAccessory={
        <Button
          label={t('receipts.exportCsv')}
          variant="link"
          icon={FileSpreadsheet}
          style={styles.csvButton}
          isLoading={csvExport.isPending}
          onPress={() => csvExport.mutate(selected.month)}
        />
      }
      footer={
        csvExport.isError && (
          <ExportErrorBanner
            error={csvExport.error}
            deviceFailureMessage={t('receipts.csvFailed')}
          />
        )
      }
    >
      <MonthReceipts
        months={months}
        selected={selected}
        onSelect={selectMonth}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  csvButton: { marginHorizontal: -spacing.md },
});
