import type { Reservation } from '@komadome/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import {
  Banner,
  Button,
  EmptyState,
  PagedListFooter,
  QueryBoundary,
  Screen,
  screenContentStyle,
  SegmentedControl,
} from '../common';
import { CancellationDialog } from './components/list/CancellationDialog';
import { ReservationCard } from './components/list/ReservationCard';
import { useReservations } from './hooks/useReservations';
import {
  getReservationPhase,
  groupReservations,
  type ReservationGroup,
} from './utils/reservationPhases';

const GROUPS: ReservationGroup[] = ['upcoming', 'past'];

export function ReservationsScreen({
  navigation,
}: ScreenProps<'Reservations'>): ReactNode {
  const { t } = useTranslation();
  const { query, items, loadNextPage, nowMs } = useReservations();
  const [group, setGroup] = useState<ReservationGroup>('upcoming');
  const [cancelTarget, setCancelTarget] = useState<Reservation | null>(null);

  function startBooking(lotId?: string): void {
    setGroup('upcoming');
    navigation.navigate('NewReservation', { lotId });
  }

  const header = (
    <View style={styles.spaced}>
      <SegmentedControl
        label={t('reservations.title')}
        options={GROUPS.map((value) => ({
          value,
          label: t(`reservations.${value}.label`),
        }))}
        value={group}
        onChange={setGroup}
      />
      {query.isRefetchError && (
        <Banner tone="warning" message={t('reservations.stale')} />
      )}
    </View>
  );

  return (
    <Screen
      title={t('reservations.title')}
      isScrollable={!query.data}
      footer={
        <Button
          label={t('reservations.new')}
          icon={Plus}
          needsConnection
          onPress={() => startBooking()}
        />
      }
    >
      <QueryBoundary query={query}>
        {() => (
          <FlatList
            data={groupReservations(items, nowMs)[group]}
            renderItem={({ item }) => (
              <ReservationCard
                reservation={item}
                phase={getReservationPhase(item, nowMs)}
                onCancel={() => setCancelTarget(item)}
                onBookAgain={() => startBooking(item.lotId)}
              />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <EmptyState
                icon={CalendarClock}
                title={t(`reservations.${group}.emptyTitle`)}
                message={t(`reservations.${group}.emptyMessage`)}
              />
            }
            ListFooterComponent={
              group === 'past' ? <PagedListFooter query={query} /> : null
            }
            onEndReached={group === 'past' ? loadNextPage : undefined}
            contentContainerStyle={[screenContentStyle, styles.spaced]}
          />
        )}
      </QueryBoundary>
      {cancelTarget && (
        <CancellationDialog
          reservation={
            items.find(({ id }) => id === cancelTarget.id) ?? cancelTarget
          }
          onClose={() => setCancelTarget(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.md },
});
