import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

type MapMode = 'map' | 'list' | 'search';

/** What covers the map. Android's back button returns to the map before it leaves the tab. */
export function useMapMode(): [MapMode, (mode: MapMode) => void] {
  const [mode, setMode] = useState<MapMode>('map');
  const handlesBackButton =
    useIsFocused() && mode !== 'map' && Platform.OS === 'android';

  useEffect(() => {
    if (!handlesBackButton) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setMode('map');
        return true;
      }
    );
    return () => subscription.remove();
  }, [handlesBackButton]);

  useEffect(
    () => (mode === 'search' ? () => Keyboard.dismiss() : undefined),
    [mode]
  );
  return [mode, setMode];
}
