import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../providers/ServicesContext';

/** Returns the window's width divided by the system's text scale: 160 for 320 pt with text at 200%. */
export function useTextRelativeWidth(): number {
  const { deviceInspector } = useServices();
  const textScale = useSyncExternalStore(
    deviceInspector.subscribeToTextScale,
    deviceInspector.getTextScale
  );
  return useWindowDimensions().width / textScale;
}
