import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { StackHeader } from '../../components/layout/headers';
import { SessionExpiredCard } from '../../components/states/SessionExpiredCard';
import { LoadErrorState } from '../../components/states/errorStates';
import { MemberGate } from '../../components/states/gates';
import { RowsSkeleton } from '../../components/states/skeletons';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsSessionExpired } from '../../store/session/sessionSlice';
import { requestSync, selectHasSyncFailed, selectIsSyncing } from '../../store/sync/syncSlice';
import type { RootState } from '../../store/types';
import {
  selectFirstUpdatesPage,
  selectHasUpdatesRefreshFailed,
} from '../../store/updates/updatesSlice';
import { Screen } from '../../theme/primitives';
import { UpdateList } from './UpdateList';

function selectHasLoadFailed(state: RootState): boolean {
  return (
    !selectIsSyncing(state) && (selectHasSyncFailed(state) || selectHasUpdatesRefreshFailed(state))
  );
}

/** What a member sees until the first page has arrived. */
function UnloadedState(): ReactElement {
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const hasLoadFailed = useAppSelector(selectHasLoadFailed);
  if (isSessionExpired) {
    return <SessionExpiredCard />;
  }
  return hasLoadFailed ? (
    <LoadErrorState subject="your updates" onRetry={() => dispatch(requestSync())} />
  ) : (
    <RowsSkeleton />
  );
}

export function UpdatesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const firstPage = useAppSelector(selectFirstUpdatesPage);
  return (
    <Screen>
      <StackHeader title="Updates">
        {firstPage && (
          <IconButton
            icon="cog-outline"
            label="Notification settings"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </StackHeader>
      {firstPage ? (
        <UpdateList firstPage={firstPage} />
      ) : (
        <ScrollView>
          <MemberGate
            icon="bell-outline"
            title="Sign in to get updates"
            message="Hear when your favorites announce a show, change a time or release something new."
          >
            <UnloadedState />
          </MemberGate>
        </ScrollView>
      )}
    </Screen>
  );
}
