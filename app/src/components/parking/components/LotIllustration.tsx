import type { ReactNode } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '../../../theme';

const STALL_WIDTH = 72;
const STALL_LABELS = ['1', '2', '3'];
const OCCUPIED_STALL_INDEX = 1;

/** Three numbered stalls from above, with a car in the middle one. */
export function LotIllustration(): ReactNode {
  return (
    <Svg width="100%" height={112} viewBox="-2 -2 220 116" aria-hidden>
      <Rect x={72} width={STALL_WIDTH} height={112} fill={colors.accentTint} />
      <Path
        d="M0 112V0h216v112M72 0v112M144 0v112"
        fill="none"
        stroke={colors.border}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {STALL_LABELS.map((label, index) => (
        <G key={label} transform={`translate(${index * STALL_WIDTH} 0)`}>
          <Path
            d="M17 10h12M43 10h12"
            stroke={colors.border}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Text
            x={STALL_WIDTH / 2}
            y={107}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={16}
            fill={
              index === OCCUPIED_STALL_INDEX
                ? colors.accent
                : colors.textSecondary
            }
          >
            {label}
          </Text>
        </G>
      ))}
      <Path
        d="M86 60h44"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect x={89} y={16} width={38} height={70} rx={12} fill={colors.accent} />
      <Path
        d="M95 26q13-4 26 0l-2 8H97zM96 55h24l3 12q-15 6-30 0z"
        fill={colors.onAccent}
      />
      <Path
        d="M94 79l5 3M122 79l-5 3"
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
