import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { usePagedApiQuery } from '../../../hooks/usePagedApiQuery';
import { spacing } from '../../../theme';
import {
  Banner,
  ListGroupItem,
  PagedListFooter,
  QueryBoundary,
  screenContentStyle,
} from '../../common';
import { MonthPanel, type MonthSelection } from './MonthPanel';
import { ReceiptRow } from './ReceiptRow';

export function MonthReceipts(selection: MonthSelection): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, items, loadNextPage } = usePagedApiQuery(
    'listReceipts',
    { query: { month: selection.selected.month } },
    { enabled: useIsScreenActive() }
  );

  return (
    <FlatList
      data={items}
      keyExtractor={({ paymentId }) => paymentId}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} itemCount={items.length}>
          <ReceiptRow receipt={item} />
        </ListGroupItem>
      )}
      onEndReached={loadNextPage}
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          <MonthPanel
            {...selection}
            hasRefunds={items.some(({ refundedAt }) => refundedAt)}
          />
          {!isOnline && query.data && (
            <Banner icon={WifiOff} message={t('receipts.offline')} />
          )}
        </View>
      }
      ListFooterComponent={
        <QueryBoundary query={query}>
          {() => <PagedListFooter query={query} />}
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
