import Car from 'lucide-react-native/icons/car';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PIN_METRICS,
  STATION_METRICS,
} from '../../../../mapPage/markerMetrics';
import type { MapPin } from '../../../../mapPage/protocol';
import { colors, radii } from '../../../../theme';
import { AppText, Touchable } from '../../../common';

const PIN_ICONS = { ticket: Ticket, car: Car };
const TAIL_SIZE = 10;

/** The layout assumes fixed text sizes. The list repeats every pin in scalable text. */
const FIXED_TEXT_PROPS = {
  variant: 'caption',
  allowFontScaling: false,
  numberOfLines: 1,
  selectable: false,
} as const;

interface PinProps {
  pin: MapPin;
  onPress(pinId: string): void;
}

function PinButton({ pin, onPress }: PinProps): ReactNode {
  const Icon = pin.icon && PIN_ICONS[pin.icon];
  const backgroundColor = pin.color;
  const translateY = -Math.sign(pin.offsetYPx) * (PIN_METRICS.height / 2 - 1);
  return (
    <Touchable
      aria-label={pin.accessibilityLabel}
      onPress={() => onPress(pin.id)}
      style={styles.centered}
    >
      <View
        style={[
          styles.tail,
          { backgroundColor, transform: [{ translateY }, { rotate: '45deg' }] },
        ]}
      />
      <View
        style={[
          styles.centered,
          styles.pin,
          { backgroundColor, width: pin.widthPx },
          pin.offsetYPx === 0 && styles.cluster,
        ]}
      >
        {Icon ? (
          <Icon size={PIN_METRICS.iconSize} color={colors.onAccent} />
        ) : (
          <AppText
            {...FIXED_TEXT_PROPS}
            color="onAccent"
            isBold
            style={styles.pinText}
          >
            {pin.text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** Memoised, because the view renders for every frame of a gesture. */
export const Pin = memo(PinButton);

export function StationLabel({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.station}>
      <TrainFront size={STATION_METRICS.iconSize} color={colors.accent} />
      <AppText {...FIXED_TEXT_PROPS} color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

export function RingLabel({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.ringLabel}>
      <AppText {...FIXED_TEXT_PROPS} color="accent" style={styles.ringText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  pin: { height: PIN_METRICS.height, borderRadius: radii.round },
  cluster: { boxShadow: `0 0 0 4px ${colors.accentDeep}` },
  pinText: { fontSize: PIN_METRICS.fontSize },
  tail: {
    position: 'absolute',
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: 2,
  },
  station: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: STATION_METRICS.height,
    paddingHorizontal: STATION_METRICS.padding,
    borderRadius: radii.chip,
    backgroundColor: colors.mapGrid,
  },
  ringLabel: {
    paddingHorizontal: STATION_METRICS.padding,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  ringText: { fontSize: 10 },
});
