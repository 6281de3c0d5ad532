import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/themes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
