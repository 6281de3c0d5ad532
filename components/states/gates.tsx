import type { PropsWithChildren, ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasCatalog } from '../../store/catalog/catalogSelectors';
import { selectIsMember } from '../../store/member/memberSelectors';
import { GUEST_PROMPT, openSignInPrompt } from '../../store/session/signInPromptSlice';
import { requestSync, selectHasSyncFailed, selectIsSyncing } from '../../store/sync/syncSlice';
import type { IconName } from '../controls/Icon';
import { LoadErrorState } from './errorStates';
import { MessageState } from './MessageState';

/** Renders `children` once the phone has a catalog. Before the first sync: `skeleton`, or an error. */
export function CatalogGate({
  subject,
  skeleton,
  children,
}: PropsWithChildren<{ subject: string; skeleton: ReactNode }>): ReactNode {
  const dispatch = useAppDispatch();
  const hasCatalog = useAppSelector(selectHasCatalog);
  const hasFailed = useAppSelector(state => selectHasSyncFailed(state) && !selectIsSyncing(state));
  if (hasCatalog) {
    return children;
  }
  return hasFailed ? (
    <LoadErrorState subject={subject} onRetry={() => dispatch(requestSync())} />
  ) : (
    skeleton
  );
}

interface MemberGateProps extends PropsWithChildren {
  icon: IconName;
  /** Such as "Sign in to see your favorites". */
  title: string;
  message: string;
}

/** Renders `children` for a member, and a sign-in prompt for a guest. */
export function MemberGate({ children, ...guestState }: MemberGateProps): ReactNode {
  const dispatch = useAppDispatch();
  const isMember = useAppSelector(selectIsMember);
  if (isMember) {
    return children;
  }
  return (
    <MessageState
      {...guestState}
      action={{
        label: 'Sign in',
        onPress: () => dispatch(openSignInPrompt(GUEST_PROMPT)),
      }}
    />
  );
}
