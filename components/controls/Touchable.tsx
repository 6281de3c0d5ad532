import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY } from '../../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. */
  isDimmed?: boolean | null;
}

/** The base of everything that can be tapped: a button that dims while pressed or disabled. */
export function Touchable({
  style,
  disabled,
  isDimmed = disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  dimmed: { opacity: DISABLED_OPACITY },
});
