import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useIsMotionReduced } from '../../../../hooks/useIsMotionReduced';
import { colors } from '../../../../theme';

const CONFETTI_COLORS = [colors.accent, colors.success, colors.warning];

function SuccessConfettiView(): ReactNode {
  const { width } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const [hasEnded, setHasEnded] = useState(false);
  return isMotionReduced || hasEnded ? null : (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon
        count={50}
        origin={{ x: width / 2, y: 0 }}
        colors={CONFETTI_COLORS}
        fallSpeed={2200}
        fadeOut
        onAnimationEnd={() => setHasEnded(true)}
      />
    </View>
  );
}

export const SuccessConfetti = memo(SuccessConfettiView);

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
