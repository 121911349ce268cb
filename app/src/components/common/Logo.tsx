import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

/** A parking sign's P above two wheel stops. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={colors.accent} />
      <Path
        d="M35 65V23h18a14.5 14.5 0 0 1 0 29H35"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={10}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M27 79h15M58 79h15"
        stroke={colors.onAccent}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
