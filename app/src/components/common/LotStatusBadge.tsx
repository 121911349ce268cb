import type { LotStatus } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme';
import { Badge } from './Badge';

export const LOT_STATUS_COLORS: Record<LotStatus, ColorName> = {
  vacant: 'success',
  crowded: 'warning',
  full: 'error',
  unknown: 'textSecondary',
};

export function LotStatusBadge({ status }: { status: LotStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.lotStatus.${status}`)}
      color={LOT_STATUS_COLORS[status]}
    />
  );
}
