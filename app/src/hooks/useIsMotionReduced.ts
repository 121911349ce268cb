import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

/** true until the setting is known, so that no animation starts against it. */
export function useIsMotionReduced(): boolean {
  return (
    useQuery({
      queryKey: ['isMotionReduced'],
      queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
    }).data ?? true
  );
}
