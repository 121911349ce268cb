import { useEffect } from 'react';
import { useServices } from '../providers/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

/** Keeps the display awake while a code shows on the active screen, and at full brightness unless shouldBoost is false. */
export function useCodeDisplay(isCodeShown: boolean, shouldBoost = true): void {
  const { brightnessController } = useServices();
  const isDisplayed = useIsScreenActive() && isCodeShown;

  useEffect(() => {
    if (!isDisplayed) {
      return undefined;
    }
    brightnessController.setKeptAwake(true);
    brightnessController.setBoosted(shouldBoost);
    return () => {
      brightnessController.setKeptAwake(false);
      brightnessController.setBoosted(false);
    };
  }, [brightnessController, isDisplayed, shouldBoost]);
}
