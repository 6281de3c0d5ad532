import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Offsets with their share of the full opacity. The easing hides where the gradient begins. */
const EASED_STOPS = [
  [0, 0],
  [0.2, 0.1],
  [0.5, 0.55],
  [0.8, 0.92],
  [1, 1],
] as const;

interface GradientProps {
  color: string;
  /** The edge of the parent at which `color` reaches `opacity`. */
  edge: 'top' | 'bottom';
  height: DimensionValue;
  opacity?: number;
}

export function Gradient({ color, edge, height, opacity = 1 }: GradientProps): ReactElement {
  const gradientId = useId();
  const isAtTop = edge === 'top';
  return (
    // The 1-point overlap covers the seam that rounding leaves at the parent's edge.
    <View aria-hidden style={[styles.overlay, { height, [edge]: -1 }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={isAtTop ? 1 : 0} y2={isAtTop ? 0 : 1}>
            {EASED_STOPS.map(([offset, share]) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={share * opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
