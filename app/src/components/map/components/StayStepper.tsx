import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { Stepper } from '../../common';
import type { PlannedStay } from '../hooks/usePlannedStay';

const STEP_MINUTES = [
  0.25, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 18, 24, 36, 48, 72,
].map((hours) => hours * 60);

export function StayStepper({ stay }: { stay: PlannedStay }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shorterMinutes =
    STEP_MINUTES.filter((minutes) => minutes < stay.minutes).at(-1) ??
    stay.minutes;
  const longerMinutes =
    STEP_MINUTES.find((minutes) => minutes > stay.minutes) ?? stay.minutes;
  return (
    <Stepper
      value={formatter.formatDuration(stay.endMs - stay.startMs)}
      caption={t('map.stay.until', { time: formatter.formatTime(stay.endMs) })}
      decrement={{
        label: t('map.stay.shorter'),
        isDisabled: shorterMinutes === stay.minutes,
        onPress: () => stay.setMinutes(shorterMinutes),
      }}
      increment={{
        label: t('map.stay.longer'),
        isDisabled: longerMinutes === stay.minutes,
        onPress: () => stay.setMinutes(longerMinutes),
      }}
    />
  );
}
