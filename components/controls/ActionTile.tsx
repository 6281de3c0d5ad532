import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { RADIUS } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionTileProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  isActive?: boolean;
}

/** One of a row of equally wide actions: an icon above its label. */
export function ActionTile({
  icon,
  label,
  isActive = false,
  ...touchableProps
}: ActionTileProps): ReactElement {
  return (
    <Tile $isActive={isActive} {...touchableProps}>
      <Icon name={icon} color="accent" />
      <AppText variant="badge" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Tile>
  );
}

const Tile = styled(Touchable)<{ $isActive: boolean }>`
  flex-grow: 1;
  flex-basis: 64px;
  min-height: 68px;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 8px 0;
  border: 2px solid
    ${({ theme, $isActive }) => ($isActive ? theme.colors.accent : theme.colors.outline)};
  border-radius: ${RADIUS.control}px;
`;
