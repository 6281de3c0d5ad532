import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { IconButton } from '../../components/controls/IconButton';
import { formatUnreadCount } from '../../formatters/updates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnreadUpdates } from '../../store/updates/updatesSlice';

/** The bell in Home's header. */
export function UpdatesButton(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = useAppSelector(selectUnreadUpdates).length;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? `Updates, ${formatUnreadCount(unreadCount)}` : 'Updates'}
        onPress={() => navigation.navigate('Updates')}
      />
      {unreadCount > 0 && <UnreadMark />}
    </View>
  );
}

const UnreadMark = styled.View`
  position: absolute;
  top: 6px;
  right: 6px;
  width: 14px;
  height: 14px;
  border: 2px solid ${({ theme }) => theme.colors.background};
  border-radius: 7px;
  background-color: ${({ theme }) => theme.colors.accent};
  pointer-events: none;
`;
