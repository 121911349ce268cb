import type { Lot } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DevicePosition } from '../../../hooks/useDevicePosition';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  Button,
  ConfirmDialog,
  ErrorBanner,
  FormField,
  Screen,
  LocationAccessButton,
} from '../../common';
import { usePaymentRange } from '../../../hooks/usePaymentRange';
import { useStallForm } from '../hooks/useStallForm';

interface Props {
  title: string;
  /** undefined until the user has a lot to choose. */
  lot: Lot | undefined;
  devicePosition: DevicePosition;
  autoFocus?: boolean;
  /** Lays out the screen's content around the stall number field. */
  children(stallField: ReactNode): ReactNode;
}

/** A whole screen that takes a stall number and continues to Pay parking. */
export function StallForm({
  title,
  lot,
  devicePosition,
  autoFocus,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const range = usePaymentRange(lot, devicePosition);
  const form = useStallForm(lot, range);

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={form.error} />
          <Button
            label={t('parking.stall.submit')}
            needsConnection
            disabledReason={
              lot ? range.disabledReason : t('parking.stall.lotNeeded')
            }
            isLoading={form.isPending}
            onPress={form.submitStall}
          />
          <LocationAccessButton permission={range.missingPermission} />
        </>
      }
    >
      {children(
        <FormField
          control={form.control}
          name="stallNo"
          label={t('parking.stall.label')}
          hint={t('parking.stall.hint')}
          isProminent
          autoFocus={autoFocus}
          inputMode="numeric"
          onSubmitEditing={() => form.submitStall()}
        />
      )}
      {lot && form.isConfirmingLot && (
        <ConfirmDialog
          title={t('parking.inaccurate.question', {
            lot: formatter.localize(lot.name, lot.nameEn),
          })}
          message={t('parking.inaccurate.note')}
          confirmLabel={t('parking.inaccurate.confirm')}
          onConfirm={form.confirmLot}
          onCancel={form.cancelConfirmation}
        />
      )}
    </Screen>
  );
}
