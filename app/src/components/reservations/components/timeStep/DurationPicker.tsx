import {
  calculateFeeYen,
  formatYen,
  HOUR_MS,
  MAX_RESERVATION_DURATION_MS,
  type Tariff,
} from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { Section } from '../../../common';
import type { WindowSelection } from '../../hooks/useWindowSelection';
import { ChoiceGrid } from './ChoiceGrid';
import { ChoiceTile } from './ChoiceTile';

const PRESET_DURATIONS_MS = [1, 2, 3, 6, 12, 24].map(
  (hours) => hours * HOUR_MS
);

interface Props {
  tariff: Tariff;
  selection: WindowSelection;
}

export function DurationPicker({
  tariff,
  selection: { window, durationMs, maxDurationMs, selectDuration },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLimited =
    maxDurationMs > 0 && maxDurationMs < MAX_RESERVATION_DURATION_MS;

  function renderPreset(presetMs: number): ReactNode {
    const isTaken = presetMs > maxDurationMs;
    const freeState = presetMs === durationMs ? 'selected' : 'available';
    const price =
      window &&
      formatYen(
        calculateFeeYen(tariff, { ...window, endMs: window.startMs + presetMs })
      );
    return (
      <ChoiceTile
        key={presetMs}
        label={formatter.formatDuration(presetMs)}
        caption={isTaken ? t('reservations.time.taken') : price}
        state={isTaken ? 'taken' : freeState}
        onPress={() => selectDuration(presetMs)}
        style={styles.tile}
      />
    );
  }

  return (
    <Section
      title={t('reservations.time.duration')}
      detail={
        isLimited
          ? t('reservations.time.maxDuration', {
              duration: formatter.formatDuration(maxDurationMs),
            })
          : undefined
      }
    >
      <ChoiceGrid label={t('reservations.time.duration')}>
        {PRESET_DURATIONS_MS.map(renderPreset)}
      </ChoiceGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '32.3%' },
});
