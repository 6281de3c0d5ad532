import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTabAction } from '../../hooks/useTabAction';
import { selectHasCatalog } from '../../store/catalog/catalogSelectors';
import { selectIsMember } from '../../store/member/memberSelectors';
import { GUEST_PROMPT, openSignInPrompt } from '../../store/session/signInPromptSlice';
import { requestSync, selectHasSyncFailed, selectIsSyncing } from '../../store/sync/syncSlice';
import type { IconName } from '../controls/Icon';
import { MessageState } from './MessageState';

/** `subject` completes "Can’t load …". */
export function LoadErrorState({
  subject,
  onRetry,
}: {
  subject: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <MessageState
      icon="cloud-off-outline"
      title={`Can’t load ${subject}`}
      message="Check your connection and try again."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

/** `subject` completes "We can’t find …". */
export function NotFoundState({ subject }: { subject: string }): ReactElement {
  const homeAction = useTabAction('See what’s on', 'Home');
  return (
    <MessageState
      icon="map-marker-question-outline"
      title={`We can’t find ${subject}`}
      message="It may have been removed, or the link is wrong."
      action={homeAction}
    />
  );
}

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
