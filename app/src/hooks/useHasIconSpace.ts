import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../providers/ServicesContext';

/** false when the window's width, divided by the system's text scale, is below minWidth, so text needs an icon's space. */
export function useHasIconSpace(minWidth = 240): boolean {
  const { deviceInspector } = useServices();
  const textScale = useSyncExternalStore(
    deviceInspector.subscribeToTextScale,
    deviceInspector.getTextScale
  );
  return useWindowDimensions().width / textScale >= minWidth;
}
