import { toTokyoTime, type FreeSlotIndex } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { Banner, Section } from '../../../common';
import type { WindowSelection } from '../../hooks/useWindowSelection';
import {
  getInitialPeriodIndex,
  isChoiceDisabled,
  listPeriods,
} from '../../utils/timeGrid';
import { ChoiceGrid } from './ChoiceGrid';
import { ChoiceTile } from './ChoiceTile';
import { PeriodSelector } from './PeriodSelector';

interface Props {
  selection: WindowSelection;
  freeSlots: FreeSlotIndex;
}

export function StartTimePicker({ selection, freeSlots }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const periods = listPeriods(selection, freeSlots);
  const [periodIndex, setPeriodIndex] = useState(
    getInitialPeriodIndex(periods, selection.window)
  );
  return (
    <Section
      title={t('reservations.time.start')}
      detail={formatter.formatDateWithWeekday(selection.dayStartMs)}
    >
      {periods.flat().every(({ state }) => isChoiceDisabled(state)) && (
        <Banner tone="warning" message={t('reservations.time.dayFull')} />
      )}
      <PeriodSelector
        periods={periods}
        selectedIndex={periodIndex}
        onSelect={setPeriodIndex}
      />
      <ChoiceGrid label={t('reservations.time.start')}>
        {periods[periodIndex]?.map(({ startMs, state }) => (
          <ChoiceTile
            key={startMs}
            label={toTokyoTime(startMs)}
            caption={state === 'taken' ? t('reservations.time.taken') : null}
            state={state}
            onPress={() => selection.selectStart(startMs)}
            style={styles.tile}
          />
        ))}
      </ChoiceGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '23.9%' },
});
