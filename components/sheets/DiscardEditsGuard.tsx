import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmSheet } from './ConfirmSheet';

interface BlockedNavigation {
  action: NavigationAction;
  answer?: 'discard' | 'keep';
}

/** Asks before the screen closes while `hasEdits`. To leave after a save, make it false first. */
export function DiscardEditsGuard({ hasEdits }: { hasEdits: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const [blocked, setBlocked] = useState<BlockedNavigation | null>(null);
  usePreventRemove(hasEdits, ({ data }) => setBlocked({ action: data.action }));

  return (
    <ConfirmSheet
      isVisible={blocked !== null && !blocked.answer}
      title="Discard your changes?"
      message="What you typed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => setBlocked(blocked && { ...blocked, answer: 'discard' })}
      onClose={() => setBlocked(blocked && { ...blocked, answer: 'keep' })}
      onHidden={() => {
        if (blocked?.answer === 'discard') {
          navigation.dispatch(blocked.action);
        }
      }}
    />
  );
}
