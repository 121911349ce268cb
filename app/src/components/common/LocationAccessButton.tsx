import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Permission } from '../../hooks/usePermission';
import { Button } from './Button';

const LABEL_KEYS = {
  undetermined: 'common.turnOnLocation',
  denied: 'common.openSettings',
  approximate: 'common.turnOnPreciseLocation',
} as const;

interface Props {
  permission: Permission | null;
  variant?: 'primary' | 'link';
}

/** Offers the next step towards precise location. Renders nothing when that is granted or permission is null. */
export function LocationAccessButton({
  permission,
  variant = 'link',
}: Props): ReactNode {
  const { t } = useTranslation();
  return permission?.state && permission.state !== 'granted' ? (
    <Button
      label={t(LABEL_KEYS[permission.state])}
      variant={variant}
      onPress={permission.requestAccess}
    />
  ) : null;
}
