import { calculateFeeYen, formatYen, type Lot } from '@komadome/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import { Button, QueryBoundary, Screen } from '../../../common';
import type { WindowSelection } from '../../hooks/useWindowSelection';
import { DayStrip } from './DayStrip';
import { DurationPicker } from './DurationPicker';
import { LotLink } from './LotLink';
import { StartTimePicker } from './StartTimePicker';
import { WindowStepper } from './WindowStepper';

interface Props {
  lot: Lot;
  selection: WindowSelection;
  onChangeLot(): void;
  onContinue(): void;
}

export function TimeStep({
  lot,
  selection,
  onChangeLot,
  onContinue,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { window, errorCode } = selection;
  return (
    <Screen
      title={t('reservations.time.title')}
      footer={
        <>
          {window && <WindowStepper window={window} selection={selection} />}
          <Button
            label={formatter.joinParts(
              t('reservations.time.continue'),
              window && formatYen(calculateFeeYen(lot, window))
            )}
            needsConnection
            disabledReason={
              window
                ? errorCode && formatter.formatError(errorCode)
                : t('reservations.time.startNeeded')
            }
            onPress={onContinue}
          />
        </>
      }
    >
      <LotLink lot={lot} onPress={onChangeLot} />
      <DayStrip selection={selection} />
      <QueryBoundary query={selection.freeSlotsQuery}>
        {(freeSlots) => (
          <Fragment key={selection.dayStartMs}>
            <StartTimePicker selection={selection} freeSlots={freeSlots} />
            <DurationPicker tariff={lot} selection={selection} />
          </Fragment>
        )}
      </QueryBoundary>
    </Screen>
  );
}
