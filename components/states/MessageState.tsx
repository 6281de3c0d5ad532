import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { Column } from '../../theme/primitives';
import { OutlineButton, type ButtonAction } from '../controls/buttons';
import { Icon, type IconName } from '../controls/Icon';

/** In a shorter window, the icon would push the action off the screen. */
const MIN_TALL_WINDOW_HEIGHT = 700;

interface MessageStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** Stands in for content that is empty or unavailable: says why, and offers the next step. */
export function MessageState({ icon, title, message, action }: MessageStateProps): ReactElement {
  const isWindowTall = useSafeAreaFrame().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <Container $gap={16} $isWindowTall={isWindowTall}>
      {isWindowTall && (
        <Disc>
          <Icon name={icon} size={34} color="accent" />
        </Disc>
      )}
      <Column $gap={8}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <OutlineButton label={action.label} onPress={() => action.onPress()} />}
    </Container>
  );
}

const Container = styled(Column)<{ $isWindowTall: boolean }>`
  padding: ${({ $isWindowTall }) => ($isWindowTall ? 48 : 24)}px 24px;
`;

const Disc = styled.View`
  align-self: center;
  padding: 19px;
  border-radius: 36px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
