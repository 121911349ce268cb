import {
  findPaymentRangeError,
  isPositionInaccurate,
  type Lot,
  type Position,
} from '@komadome/core';
import { useTranslation } from 'react-i18next';
import type { DevicePosition } from '../../../hooks/useDevicePosition';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Permission } from '../../../hooks/usePermission';
import { useAuth } from '../../../providers/AuthProvider';

export interface PaymentRange {
  /** The position to send with a quote or payment. A full member's is not needed, so it is null. */
  position: Position | null;
  isInaccurate: boolean;
  /** Why a light user cannot pay at the lot from here. */
  disabledReason: string | null;
  /** The location permission, when disabledReason is set and precise location is not granted. */
  missingPermission: Permission | null;
}

/** The distance is not judged while lot is undefined. */
export function usePaymentRange(
  lot: Lot | undefined,
  { status, position, permission }: DevicePosition
): PaymentRange {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const tier = useAuth().user?.tier ?? 'light';
  const errorCode = lot ? findPaymentRangeError(tier, position, lot) : null;
  return {
    position: tier === 'light' ? position : null,
    isInaccurate: position !== null && isPositionInaccurate(position),
    disabledReason:
      errorCode &&
      (status === 'locating'
        ? t('common.locating')
        : formatter.formatError(errorCode)),
    missingPermission:
      errorCode && permission.state && permission.state !== 'granted'
        ? permission
        : null,
  };
}
