import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import type { PermissionState } from '../../../services/PermissionClient';
import type { ColorName } from '../../../theme';
import { Badge, Banner, Button } from '../../common';
import { TopicPanel } from './TopicPanel';

const STATE_COLORS: Record<PermissionState, ColorName> = {
  granted: 'success',
  approximate: 'warning',
  denied: 'error',
  undetermined: 'textSecondary',
};

interface Props {
  name: 'location' | 'camera';
  icon: LucideIcon;
}

export function PermissionPanel({ name, icon }: Props): ReactNode {
  const { t } = useTranslation();
  const { state, requestAccess } = usePermission(name);
  return (
    <TopicPanel
      icon={icon}
      title={t(`settings.permissions.${name}.title`)}
      text={t(`settings.permissions.${name}.purpose`)}
      badge={
        state && (
          <Badge
            label={t(`settings.permissions.states.${state}`)}
            color={STATE_COLORS[state]}
          />
        )
      }
    >
      {state === 'approximate' && (
        <Banner
          tone="warning"
          message={t('settings.permissions.location.approximate')}
        />
      )}
      {state === 'denied' && (
        <Banner
          tone="warning"
          message={t(`settings.permissions.${name}.denied`)}
        />
      )}
      {state === 'undetermined' && (
        <Button
          label={t(`settings.permissions.${name}.allow`)}
          variant="secondary"
          onPress={requestAccess}
        />
      )}
    </TopicPanel>
  );
}
