import { findPaymentRangeError, type Lot, type Position } from '@komadome/core';
import { useTranslation } from 'react-i18next';
import type { DevicePosition } from './useDevicePosition';
import { useFormatter } from './useFormatter';
import type { Permission } from './usePermission';
import { useAuth } from '../providers/AuthProvider';

export interface PaymentRange {
  /** The position to send with a quote or payment. A full member's is not needed, so it is null. */
  position: Position | null;
  isInaccurate: boolean;
  isLocating: boolean;
  /** Why a light user cannot pay at the lot from here. */
  disabledReason: string | null;
  /** The location permission, when disabledReason is set and precise location is not granted. */
  missingPermission: Permission | null;
}

/** The distance is not judged while lot is undefined, or for a visitor. */
export function usePaymentRange(
  lot: Lot | undefined,
  { status, position, isInaccurate, permission }: DevicePosition
): PaymentRange {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { user } = useAuth();
  const errorCode =
    user && lot ? findPaymentRangeError(user.tier, position, lot) : null;
  const isLocating = status === 'locating';
  return {
    position: user?.tier === 'light' ? position : null,
    isInaccurate,
    isLocating,
    disabledReason:
      errorCode &&
      (isLocating ? t('common.locating') : formatter.formatError(errorCode)),
    missingPermission:
      errorCode && permission.state && permission.state !== 'granted'
        ? permission
        : null,
  };
}
