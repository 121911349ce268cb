import { RESERVATION_SLOT_MS, type TimeInterval } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import { Stepper } from '../../../common';
import type { WindowSelection } from '../../hooks/useWindowSelection';
import { formatWindowTimes } from '../../utils/formatWindowTimes';

interface Props {
  window: TimeInterval;
  selection: WindowSelection;
}

/** Shows the window, and moves its end by one slot. */
export function WindowStepper({
  window,
  selection: { durationMs, maxDurationMs, selectDuration },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Stepper
      value={formatWindowTimes(t, window.startMs, window.endMs)}
      valueVariant="small"
      caption={formatter.joinParts(
        formatter.formatDay(window.startMs),
        formatter.formatDuration(durationMs)
      )}
      decrement={{
        label: t('reservations.time.shorten'),
        isDisabled: durationMs <= RESERVATION_SLOT_MS,
        onPress: () => selectDuration(durationMs - RESERVATION_SLOT_MS),
      }}
      increment={{
        label: t('reservations.time.extend'),
        isDisabled: durationMs >= maxDurationMs,
        onPress: () => selectDuration(durationMs + RESERVATION_SLOT_MS),
      }}
    />
  );
}
