import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/ServicesContext';
import { Button, Screen } from '../common';
import { PermissionPanel } from './components/PermissionPanel';

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { permissionClient } = useServices();
  return (
    <Screen
      title={t('settings.permissions.title')}
      footer={
        <Button
          label={t('common.openSettings')}
          caption={t('settings.permissions.systemSettings')}
          onPress={() => permissionClient.openSystemSettings()}
        />
      }
    >
      <PermissionPanel name="location" icon={MapPin} />
      <PermissionPanel name="camera" icon={Camera} />
    </Screen>
  );
}
