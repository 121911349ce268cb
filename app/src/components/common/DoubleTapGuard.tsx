import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

export const DOUBLE_TAP_INTERVAL_MS = 500;

interface Props {
  children: ReactNode;
}

/** Ignores touches for DOUBLE_TAP_INTERVAL_MS after mounting, for buttons that appear at the position of the one just pressed. */
export function DoubleTapGuard({ children }: Props): ReactNode {
  const [isBlocked, setIsBlocked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={[styles.buttons, isBlocked && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  blocked: { pointerEvents: 'box-only' },
});
