import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Text } from 'react-native-svg';
import { formatInitials } from '../../formatters/text';
import { TEXT_VARIANTS } from '../../theme/metrics';
import { getFallbackColors } from '../../theme/themes';

const GROOVE_RADII = [14, 30, 46, 62, 78];

interface FallbackTileProps {
  id: string;
  /** Null shows color alone. */
  name: string | null;
  hasInitials?: boolean;
}

/** The initials of `name` over record grooves, in colors derived from `id`. */
export function FallbackTile({ id, name, hasInitials = true }: FallbackTileProps): ReactElement {
  const colors = getFallbackColors(id);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {name !== null && (
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          {GROOVE_RADII.map(radius => (
            <Circle
              key={radius}
              cx={92}
              cy={92}
              r={radius}
              fill="none"
              stroke={colors.pattern}
              strokeWidth={7}
            />
          ))}
          {hasInitials && (
            <Text
              transform="translate(50, 62)"
              textAnchor="middle"
              fontSize={36}
              fontFamily={TEXT_VARIANTS.display.fontFamily}
              fill={colors.foreground}
            >
              {formatInitials(name)}
            </Text>
          )}
        </Svg>
      )}
    </View>
  );
}
