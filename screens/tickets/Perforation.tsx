import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const NOTCH_RADIUS = 10;

/** The dashed line, notched at both ends, between a ticket's show and its details. */
export function Perforation(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={2 * NOTCH_RADIUS}>
      <Line
        x1={0}
        x2="100%"
        y1={NOTCH_RADIUS}
        y2={NOTCH_RADIUS}
        stroke={colors.divider}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      <Circle cx={0} cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.background} />
      <Circle cx="100%" cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.background} />
    </Svg>
  );
}
