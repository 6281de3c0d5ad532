import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TextButton } from '../../../components/controls/buttons';
import { loginSchema } from '../../../domain/memberForms';
import { useAppDispatch } from '../../../hooks/useStore';
import { accountApi } from '../../../store/account/accountApi';
import { signIn } from '../../../store/session/sessionThunks';
import { Column, WrappingRow } from '../../../theme/primitives';
import { EmailField, PasswordField, SubmitButton } from './authFields';
import { ProviderButtons } from './ProviderButtons';
import type { StepProps } from './steps';
import { useAuthForm } from '../useAuthForm';

export function LoginForm({ email, onChangeStep }: StepProps): ReactElement {
  const dispatch = useAppDispatch();
  const { data: authOptions } = accountApi.useGetAuthOptionsQuery(undefined);
  const form = useAuthForm(loginSchema, { email, password: '' }, values =>
    dispatch(signIn('/auth/login', values)),
  );

  return (
    <Column $gap={12}>
      <ProviderButtons />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
      <SubmitButton label="Sign in" form={form} />
      <Links $gap={16}>
        <TextButton
          label="Create an account"
          onPress={() => onChangeStep('registration', form.getValues().email)}
        />
        {authOptions?.isPasswordResetAvailable && (
          <TextButton
            label="Forgot password?"
            onPress={() => onChangeStep('resetRequest', form.getValues().email)}
          />
        )}
      </Links>
    </Column>
  );
}

const Links = styled(WrappingRow)`
  justify-content: space-between;
`;
