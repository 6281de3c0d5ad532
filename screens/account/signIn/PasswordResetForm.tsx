import type { ReactElement } from 'react';
import { TextButton } from '../../../components/controls/buttons';
import { FormTextField } from '../../../components/inputs/TextField';
import { passwordResetSchema } from '../../../domain/memberForms';
import { useAppDispatch } from '../../../hooks/useStore';
import { signIn } from '../../../store/session/sessionThunks';
import { Column } from '../../../theme/primitives';
import { PasswordField, SubmitButton } from './authFields';
import type { StepProps } from './steps';
import { useAuthForm } from '../useAuthForm';

export function PasswordResetForm({ email, onChangeStep }: StepProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useAuthForm(passwordResetSchema, { code: '', password: '' }, values =>
    dispatch(signIn('/auth/password-reset/confirm', { email, ...values })),
  );

  return (
    <Column $gap={12}>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label="Save and sign in" form={form} />
      <TextButton label="Get a new code" onPress={() => onChangeStep('resetRequest', email)} />
    </Column>
  );
}
