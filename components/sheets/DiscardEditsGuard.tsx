import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePrompt } from '../../hooks/usePrompt';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen closes while `hasEdits`. To leave after a save, make it false first. */
export function DiscardEditsGuard({ hasEdits }: { hasEdits: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { requestAnswer, submitAnswer, sheetProps } = usePrompt<null>();

  async function confirmNavigation(action: NavigationAction): Promise<void> {
    if ((await requestAnswer(null)) === 'confirm') {
      navigation.dispatch(action);
    }
  }
  usePreventRemove(hasEdits, ({ data }) => void confirmNavigation(data.action));

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Discard your changes?"
      message="What you typed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => submitAnswer('confirm')}
    />
  );
}
