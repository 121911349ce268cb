import { formatYen, YEN_PER_POINT, type PointsEntry } from '@komadome/core';
import Coins from 'lucide-react-native/icons/coins';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SectionList,
  StyleSheet,
  View,
  type SectionListRenderItemInfo,
} from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedApiQuery } from '../../hooks/usePagedApiQuery';
import { usePointsSummary } from '../../hooks/usePointsSummary';
import { spacing } from '../../theme';
import {
  EmptyState,
  ListGroupItem,
  PagedListFooter,
  QueryBoundary,
  Screen,
  screenContentStyle,
  Section,
} from '../common';
import { BalancePanel } from './components/BalancePanel';
import { MonthlyPointsChart } from './components/MonthlyPointsChart';
import { PointsEntryRow } from './components/PointsEntryRow';
import { formatPointsDelta } from './utils/formatPointsDelta';
import {
  groupEntriesByMonth,
  type MonthSection,
} from './utils/groupEntriesByMonth';

const PAGE_SIZE = 100;

function renderEntry({
  item,
  index,
  section,
}: SectionListRenderItemInfo<PointsEntry, MonthSection>): ReactElement {
  return (
    <ListGroupItem index={index} itemCount={section.data.length}>
      <PointsEntryRow entry={item} />
    </ListGroupItem>
  );
}

export function PointsHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const summary = usePointsSummary();
  // With gcTime 0, the next visit requests one page instead of every page that was scrolled through.
  const { query, items, loadNextPage } = usePagedApiQuery(
    'listPoints',
    { query: { limit: PAGE_SIZE } },
    { gcTime: 0 }
  );
  const sections = useMemo(
    () => groupEntriesByMonth(items, query.hasNextPage),
    [items, query.hasNextPage]
  );

  return (
    <Screen title={t('memberCard.history.title')} isScrollable={false}>
      <SectionList
        tabIndex={0}
        sections={sections}
        renderItem={renderEntry}
        renderSectionHeader={({ section: { key, totalDelta } }) => (
          <View style={styles.monthHeader}>
            <Section
              title={formatter.formatMonth(key)}
              detail={
                totalDelta === null
                  ? undefined
                  : formatPointsDelta(formatter, totalDelta)
              }
            />
          </View>
        )}
        stickySectionHeadersEnabled={false}
        onEndReached={loadNextPage}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <BalancePanel balance={summary?.balance}>
            {summary?.latestEntry && <MonthlyPointsChart />}
          </BalancePanel>
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                icon={Coins}
                title={t('memberCard.history.emptyTitle')}
                message={t('memberCard.history.emptyMessage', {
                  amount: formatYen(YEN_PER_POINT),
                })}
              />
            )}
          </QueryBoundary>
        }
        ListFooterComponent={<PagedListFooter query={query} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthHeader: { paddingTop: spacing.panel, paddingBottom: spacing.sm },
});
