import type { ReactElement } from 'react';
import { OutlineButton, TextButton } from '../../../components/controls/buttons';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { showErrorToast, showToast } from '../../../components/states/toasts';
import { formatCount } from '../../../formatters/text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePrompt } from '../../../hooks/usePrompt';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { signOut } from '../../../store/session/sessionThunks';
import { selectQueuedWrites } from '../../../store/writeQueue/writeQueueSlice';
import { AppText } from '../../../theme/AppText';
import { Inset } from '../../../theme/primitives';

export function AccountSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const writeCount = useAppSelector(state => selectQueuedWrites(state).length);
  const { requestAnswer, submitAnswer, sheetProps } = usePrompt<null>();

  async function signOutMember(): Promise<void> {
    if (writeCount > 0 && (await requestAnswer(null)) === 'cancel') {
      return;
    }
    await dispatch(signOut()).then(
      () => showToast('You’re signed out'),
      () => showErrorToast('Signing out didn’t finish. Restart Sidestage and try again.'),
    );
  }

  return (
    <>
      <SectionHeader title="Account" />
      <Inset $gap={12}>
        <AppText variant="caption" color="textSecondary">
          Signing out removes the reminders on this phone. Favorites, timetables and tickets stay in
          your account.
        </AppText>
        <OutlineButton
          label="Sign out"
          icon="logout"
          color="outline"
          onPress={() => void signOutMember()}
        />
        <TextButton
          label="Delete account"
          color="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Inset>
      <ConfirmSheet
        {...sheetProps}
        onConfirm={() => submitAnswer('confirm')}
        title="Sign out now?"
        message={`You’ll lose ${formatCount(writeCount, 'change')} that this phone hasn’t been able to save to your account yet.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
      />
    </>
  );
}
