import type { ReactElement } from 'react';
import { TextButton } from '../../../components/controls/buttons';
import { FormTextField } from '../../../components/inputs/TextField';
import { registrationSchema } from '../../../domain/memberForms';
import { useAppDispatch } from '../../../hooks/useStore';
import { signIn } from '../../../store/session/sessionThunks';
import { Column } from '../../../theme/primitives';
import { EmailField, PasswordField, SubmitButton } from './authFields';
import type { StepProps } from './steps';
import { useAuthForm } from '../useAuthForm';

export function RegistrationForm({ email, onChangeStep }: StepProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useAuthForm(registrationSchema, { displayName: '', email, password: '' }, values =>
    dispatch(signIn('/auth/register', values)),
  );

  return (
    <Column $gap={12}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label="Create account" form={form} />
      <TextButton
        label="I already have an account"
        onPress={() => onChangeStep('login', form.getValues().email)}
      />
    </Column>
  );
}
