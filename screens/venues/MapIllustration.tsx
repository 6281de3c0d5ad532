import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const SIDE_STREETS =
  'M-40 -10H420M-40 26H420M-40 104H420M-40 140H420M10 -60V190M62 -60V190M150 -60V190M216 -60V190M320 -60V190M366 -60V190';
const MAIN_STREETS = 'M-40 68H420M108 -60V190M236 190L300 -60';
const PIN = 'M0 0C-5 -11 -18 -21 -18 -35a18 18 0 0 1 36 0C18 -21 5 -11 0 0Z';

/** A pin on a street pattern. It is decoration, and the same for every venue. */
export function MapIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ height: 112, backgroundColor: colors.surfaceRaised }}>
      <Svg width="100%" height="100%" viewBox="0 0 360 112" preserveAspectRatio="xMidYMid slice">
        <G transform="rotate(-14 180 56)" fill="none" stroke={colors.surface}>
          <Path d={SIDE_STREETS} strokeWidth={4} />
          <Path d={MAIN_STREETS} strokeWidth={11} />
        </G>
        <G transform="translate(180 78)" fill={colors.accent}>
          <Ellipse rx={58} ry={22} fillOpacity={0.1} />
          <Ellipse rx={30} ry={11} fillOpacity={0.2} />
          <Path d={PIN} />
          <Circle cy={-35} r={7} fill={colors.onAccent} />
        </G>
      </Svg>
    </View>
  );
}
