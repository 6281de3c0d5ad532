import { createContext, use, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** True on artwork, where icon buttons need a disc behind them and badges must stay small. */
export const IsOnArtworkContext = createContext(false);

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Target aria-label={label} $hasScrim={use(IsOnArtworkContext)} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Target>
  );
}

const Target = styled(Touchable)<{ $hasScrim: boolean }>`
  width: ${MIN_TARGET_SIZE}px;
  height: ${MIN_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${MIN_TARGET_SIZE / 2}px;
  background-color: ${({ theme, $hasScrim }) => ($hasScrim ? theme.colors.scrim : 'transparent')};
`;
