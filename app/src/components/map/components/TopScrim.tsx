import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../../theme';

const HEIGHT_BELOW_INSET = 136;

/** Fades the map behind the status bar, the search box and the filters. */
export function TopScrim(): ReactNode {
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_INSET;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="map-scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.1} stopColor={colors.mapBackground} />
            <Stop
              offset={0.72}
              stopColor={colors.mapBackground}
              stopOpacity={0.8}
            />
            <Stop offset={1} stopColor={colors.mapBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#map-scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
