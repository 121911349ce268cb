import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../providers/ServicesContext';
import type {
  PermissionName,
  PermissionState,
} from '../services/PermissionClient';

export interface Permission {
  /** undefined until the first check. Checked again on resume. */
  state: PermissionState | undefined;
  isGranted: boolean;
  /** Shows the system prompt, or opens the system settings once the permission is denied. */
  requestAccess(): Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissionClient } = useServices();
  const queryClient = useQueryClient();
  const { data: state } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissionClient.checkPermission(name),
  });

  const requestAccess = useCallback(async () => {
    if (state === 'denied' || state === 'approximate') {
      await permissionClient.openSystemSettings();
    } else {
      queryClient.setQueryData(
        ['permission', name],
        await permissionClient.requestPermission(name)
      );
    }
  }, [name, permissionClient, queryClient, state]);

  return {
    state,
    isGranted: state === 'granted' || state === 'approximate',
    requestAccess,
  };
}
