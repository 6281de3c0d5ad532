import type { ReactElement } from 'react';
import { Badge } from '../../components/controls/Badge';
import { MenuRow } from '../../components/lists/MenuRow';
import { formatUnreadCount } from '../../formatters/updates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnreadUpdates } from '../../store/updates/updatesSlice';

export function UpdatesMenuRow(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = useAppSelector(selectUnreadUpdates).length;
  return (
    <MenuRow
      icon="bell-outline"
      title="Updates"
      subtitle="New shows and changes"
      onPress={() => navigation.navigate('Updates')}
    >
      {unreadCount > 0 && <Badge label={formatUnreadCount(unreadCount)} tone="accent" />}
    </MenuRow>
  );
}
