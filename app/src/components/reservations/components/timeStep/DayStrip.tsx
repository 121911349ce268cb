import {
  DAY_MS,
  getTokyoDayInterval,
  getTokyoDayStartMs,
  toTokyoDate,
} from '@komadome/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useIsMotionReduced } from '../../../../hooks/useIsMotionReduced';
import { useServices } from '../../../../providers/ServicesContext';
import { colors, radii, spacing } from '../../../../theme';
import { IconButton } from '../../../common';
import type { WindowSelection } from '../../hooks/useWindowSelection';
import { listInstants } from '../../utils/timeGrid';
import { DAY_TILE_WIDTH, DayTile } from './DayTile';

interface Props {
  selection: WindowSelection;
}

/** Every bookable day in a scrolling row, beside a button for the system's calendar. */
export function DayStrip({
  selection: { dayStartMs, earliestStartMs, latestStartMs, selectDay },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { DatePickerDialog } = useServices().views;
  const isMotionReduced = useIsMotionReduced();
  const scrollView = useRef<ScrollView>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const days = listInstants(
    { startMs: getTokyoDayStartMs(earliestStartMs), endMs: latestStartMs + 1 },
    DAY_MS
  );
  // The row starts at the edge of the previous day's tile, because a clipped 11 reads as 1.
  const scrollX =
    Math.max(0, days.indexOf(dayStartMs) - 1) * (DAY_TILE_WIDTH + spacing.xs);

  useEffect(() => {
    if (hasLayout) {
      scrollView.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
    }
  }, [scrollX, hasLayout, isMotionReduced]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollView}
        horizontal
        role="radiogroup"
        aria-label={t('reservations.time.date')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
        onLayout={() => setHasLayout(true)}
      >
        {days.map((dayMs) => (
          <DayTile
            key={dayMs}
            dayStartMs={dayMs}
            isSelected={dayMs === dayStartMs}
            onPress={() => selectDay(dayMs)}
          />
        ))}
      </ScrollView>
      <IconButton
        icon={CalendarDays}
        label={t('reservations.time.openCalendar')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.calendarButton}
      />
      {isPickerOpen && (
        <DatePickerDialog
          title={t('reservations.time.date')}
          date={toTokyoDate(dayStartMs)}
          minDate={toTokyoDate(earliestStartMs)}
          maxDate={toTokyoDate(latestStartMs)}
          language={formatter.language}
          onSelect={(date) => {
            setIsPickerOpen(false);
            selectDay(getTokyoDayInterval(date).startMs);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  calendarButton: {
    width: 48,
    borderRadius: radii.chip,
    backgroundColor: colors.accentTint,
  },
});
