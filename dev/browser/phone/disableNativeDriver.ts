import { Animated } from 'react-native';

/** A browser has no native animation driver, and react-native-confetti-cannon has no option for useNativeDriver. */
export function disableNativeDriver(): void {
  const { timing } = Animated;
  Object.assign(Animated, {
    timing: (value, config) =>
      timing(value, { ...config, useNativeDriver: false }),
  } satisfies Pick<typeof Animated, 'timing'>);
}
