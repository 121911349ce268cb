import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Permission } from '../../../hooks/usePermission';
import { Button } from '../../common';

interface Props {
  permission: Permission;
}

export function LocationAccessButton({ permission }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.turnOnLocation')}
      variant="secondary"
      onPress={permission.requestAccess}
    />
  );
}
