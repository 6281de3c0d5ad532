import type { ReactElement } from 'react';
import { useTabAction } from '../../hooks/useTabAction';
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
