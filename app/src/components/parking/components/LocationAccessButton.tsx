import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common';
import type { PaymentRange } from '../../../hooks/usePaymentRange';

interface Props {
  range: PaymentRange;
}

/** Renders nothing unless the location permission keeps the user from paying. */
export function LocationAccessButton({
  range: { missingPermission },
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    missingPermission && (
      <Button
        label={t(
          missingPermission.state === 'approximate'
            ? 'parking.inaccurate.usePrecise'
            : 'common.turnOnLocation'
        )}
        variant="link"
        onPress={missingPermission.requestAccess}
      />
    )
  );
}
