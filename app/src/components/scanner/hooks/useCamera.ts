import { useState } from 'react';
import { usePermission } from '../../../hooks/usePermission';

export type CameraProblem = 'undetermined' | 'denied' | 'unavailable';

export interface Camera {
  isReady: boolean;
  /** null while the camera is ready, and until the permission has been checked. */
  problem: CameraProblem | null;
  /** Shows the system prompt, opens the system settings or restarts the camera, according to problem. */
  resolveProblem(): void;
  reportUnavailable(): void;
}

export function useCamera(): Camera {
  const { state, isGranted, requestAccess } = usePermission('camera');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const permissionProblem =
    state === 'undetermined' || state === 'denied' ? state : null;
  return {
    isReady: isGranted && !isUnavailable,
    problem: permissionProblem ?? (isUnavailable ? 'unavailable' : null),
    resolveProblem: permissionProblem
      ? requestAccess
      : () => setIsUnavailable(false),
    reportUnavailable: () => setIsUnavailable(true),
  };
}
