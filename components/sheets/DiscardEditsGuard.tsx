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
  const [blockedNavigation, setBlockedNavigation] = useState<BlockedNavigation | null>(null);
  usePreventRemove(hasEdits, ({ data }) => setBlockedNavigation({ action: data.action }));

  return (
    <ConfirmSheet
      isVisible={blockedNavigation !== null && !blockedNavigation.answer}
      title="Discard your changes?"
      message="What you typed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() =>
        setBlockedNavigation(blockedNavigation && { ...blockedNavigation, answer: 'discard' })
      }
      onClose={() =>
        setBlockedNavigation(blockedNavigation && { ...blockedNavigation, answer: 'keep' })
      }
      onHidden={() => {
        if (blockedNavigation?.answer === 'discard') {
          navigation.dispatch(blockedNavigation.action);
        }
      }}
    />
  );
}
