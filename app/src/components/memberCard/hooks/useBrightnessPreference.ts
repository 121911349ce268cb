import { useEffect, useState } from 'react';
import { useServices } from '../../../providers/ServicesContext';
import { readCachedJson } from '../../../services/OfflineCache';

const CACHE_KEY = 'isCardBrightnessBoosted';

export interface BrightnessPreference {
  isBoosted: boolean;
  toggleBoost(): void;
}

/** On by default and kept across launches. It is off until it has been read, so that the display never flashes. */
export function useBrightnessPreference(): BrightnessPreference {
  const { offlineCache } = useServices();
  const [isBoosted, setIsBoosted] = useState(false);

  useEffect(() => {
    void readCachedJson<boolean>(offlineCache, CACHE_KEY).then((storedValue) =>
      setIsBoosted(storedValue ?? true)
    );
  }, [offlineCache]);

  function toggleBoost(): void {
    setIsBoosted(!isBoosted);
    void offlineCache.setItem(CACHE_KEY, JSON.stringify(!isBoosted));
  }
  return { isBoosted, toggleBoost };
}
