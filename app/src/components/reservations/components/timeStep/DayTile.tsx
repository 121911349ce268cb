import { getTokyoDateParts, getTokyoDayStartMs } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useServices } from '../../../../providers/ServicesContext';
import { MaxTextScaleContext } from '../../../common';
import { ChoiceTile } from './ChoiceTile';

export const DAY_TILE_WIDTH = 66;

interface Props {
  dayStartMs: number;
  isSelected: boolean;
  onPress(): void;
}

export function DayTile({ dayStartMs, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { serverClock } = useServices();
  const { day, weekday } = getTokyoDateParts(dayStartMs);
  return (
    <MaxTextScaleContext value={1.3}>
      <ChoiceTile
        label={t('reservations.time.dayOfMonth', { day })}
        caption={
          dayStartMs === getTokyoDayStartMs(serverClock.getTimeMs())
            ? t('format.today')
            : t('format.weekdayNames').split(' ')[weekday]
        }
        accessibleName={formatter.formatDateWithWeekday(dayStartMs)}
        state={isSelected ? 'selected' : 'available'}
        onPress={onPress}
        style={styles.tile}
      />
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  tile: { width: DAY_TILE_WIDTH },
});
