import type { ReactElement } from 'react';
import { formatCount } from '../../formatters/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsSessionExpired } from '../../store/session/sessionSlice';
import { EXPIRED_SESSION_PROMPT, openSignInPrompt } from '../../store/session/signInPromptSlice';
import { selectQueuedWrites } from '../../store/writeQueue/writeQueueSlice';
import { InsetWarningCard } from './WarningCard';

export function SessionExpiredCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isExpired = useAppSelector(selectIsSessionExpired);
  const writeCount = useAppSelector(state => selectQueuedWrites(state).length);
  if (!isExpired) {
    return null;
  }
  return (
    <InsetWarningCard
      icon="account-clock-outline"
      title="Your sign-in has expired"
      message={
        writeCount > 0
          ? `${formatCount(writeCount, 'change')} will stay on this phone until you sign in.`
          : 'Everything you saved is still here. Sign in to keep it up to date.'
      }
      action={{
        label: 'Sign in again',
        onPress: () => dispatch(openSignInPrompt(EXPIRED_SESSION_PROMPT)),
      }}
    />
  );
}
