import type { ReactElement } from 'react';
import { FilledButton } from '../../components/controls/buttons';
import { Icon, type IconName } from '../../components/controls/Icon';
import { FormTextField } from '../../components/inputs/TextField';
import { BottomBar } from '../../components/layout/BottomBar';
import { FormContent } from '../../components/layout/FormContent';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { StackHeader } from '../../components/layout/headers';
import { KeyboardScreen } from '../../components/layout/KeyboardScreen';
import { SessionExpiredCard } from '../../components/states/SessionExpiredCard';
import { MemberGate } from '../../components/states/gates';
import { showToast } from '../../components/states/toasts';
import { accountDeletionSchema, DELETION_KEYWORD } from '../../domain/memberForms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { User } from '../../services/api/types';
import { deleteAccount } from '../../store/account/accountThunks';
import { selectUser } from '../../store/member/memberSelectors';
import { AppText } from '../../theme/AppText';
import { Card, Column, Row } from '../../theme/primitives';
import { RefusalMessage } from './RefusalMessage';
import { useAuthForm } from './useAuthForm';

const DELETED_DATA: { icon: IconName; label: string }[] = [
  { icon: 'star-outline', label: 'Your favorites' },
  { icon: 'timeline-clock-outline', label: 'Your festival timetables' },
  { icon: 'ticket-outline', label: 'Your tickets and booking numbers' },
  { icon: 'bell-outline', label: 'Your reminders and updates' },
];

function DeleteAccountForm({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const form = useAuthForm(accountDeletionSchema, { confirmation: '' }, async () => {
    await dispatch(deleteAccount());
    navigation.popTo('Tabs', { screen: 'You' });
    showToast('Your account is deleted');
  });

  return (
    <>
      <FormScrollView>
        <SessionExpiredCard />
        <FormContent $gap={24}>
          <Column $gap={8}>
            <AppText role="heading" variant="heading" color="error">
              This can’t be undone
            </AppText>
            <AppText color="textSecondary">
              {`Deleting your account (${user.email ?? user.displayName}) signs you out on every phone and removes:`}
            </AppText>
          </Column>
          <Card $gap={12}>
            {DELETED_DATA.map(({ icon, label }) => (
              <Row key={label} $gap={12}>
                <Icon name={icon} size={20} color="textSecondary" />
                <AppText>{label}</AppText>
              </Row>
            ))}
          </Card>
          <FormTextField
            control={form.control}
            name="confirmation"
            label={`Type ${DELETION_KEYWORD} to confirm`}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </FormContent>
      </FormScrollView>
      <BottomBar>
        <Column $gap={12}>
          <RefusalMessage message={form.refusalMessage} />
          <FilledButton
            label="Delete my account"
            color="error"
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Column>
      </BottomBar>
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const user = useAppSelector(selectUser);
  return (
    <KeyboardScreen>
      <StackHeader title="Delete account" />
      <MemberGate
        icon="account-remove-outline"
        title="Sign in to delete your account"
        message="We need to know which account is yours."
      >
        {/* The key discards a typed confirmation when another member signs in. */}
        {user && <DeleteAccountForm key={user.id} user={user} />}
      </MemberGate>
    </KeyboardScreen>
  );
}
