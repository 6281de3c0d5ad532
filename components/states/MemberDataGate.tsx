import type { PropsWithChildren, ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasMemberData } from '../../store/member/memberSelectors';
import { selectIsSessionExpired } from '../../store/session/sessionSlice';
import { EXPIRED_SESSION_PROMPT, openSignInPrompt } from '../../store/session/signInPromptSlice';
import { requestSync, selectIsSyncing } from '../../store/sync/syncSlice';
import { LoadErrorState } from './errorStates';
import { MessageState } from './MessageState';

/** Renders `children`, an empty state, once the member's data has arrived. Else `skeleton`, or an error. */
export function MemberDataGate({
  subject,
  skeleton,
  children,
}: PropsWithChildren<{ subject: string; skeleton: ReactNode }>): ReactNode {
  const dispatch = useAppDispatch();
  const hasMemberData = useAppSelector(selectHasMemberData);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isSyncing = useAppSelector(selectIsSyncing);
  if (hasMemberData) {
    return children;
  }
  if (isSessionExpired) {
    return (
      <MessageState
        icon="account-clock-outline"
        title={`Can’t load ${subject}`}
        message="Your session has ended."
        action={{
          label: 'Sign in again',
          onPress: () => dispatch(openSignInPrompt(EXPIRED_SESSION_PROMPT)),
        }}
      />
    );
  }
  return isSyncing ? (
    skeleton
  ) : (
    <LoadErrorState subject={subject} onRetry={() => dispatch(requestSync())} />
  );
}
