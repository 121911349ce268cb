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
  const [viewportWidth, setViewportWidth] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const days = listInstants(
    { startMs: getTokyoDayStartMs(earliestStartMs), endMs: latestStartMs + 1 },
    DAY_MS
  );
  const selectedCenterX =
    (days.indexOf(dayStartMs) + 0.5) * (DAY_TILE_WIDTH + spacing.xs);

  useEffect(() => {
    if (viewportWidth > 0) {
      scrollView.current?.scrollTo({
        x: Math.max(0, selectedCenterX - viewportWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }, [selectedCenterX, viewportWidth, isMotionReduced]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollView}
        horizontal
        role="radiogroup"
        aria-label={t('reservations.time.date')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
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
