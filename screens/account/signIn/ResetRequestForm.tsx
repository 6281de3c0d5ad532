import type { ReactElement } from 'react';
import { TextButton } from '../../../components/controls/buttons';
import { resetRequestSchema } from '../../../domain/memberForms';
import { useAppDispatch } from '../../../hooks/useStore';
import { requestResetCode } from '../../../store/account/accountThunks';
import { Column } from '../../../theme/primitives';
import { EmailField, SubmitButton } from './authFields';
import type { StepProps } from './steps';
import { useAuthForm } from '../useAuthForm';

export function ResetRequestForm({ email, onChangeStep }: StepProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useAuthForm(resetRequestSchema, { email }, async values => {
    await dispatch(requestResetCode(values.email));
    onChangeStep('passwordReset', values.email);
  });

  return (
    <Column $gap={12}>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label="Send code" form={form} />
      <TextButton
        label="Back to sign in"
        onPress={() => onChangeStep('login', form.getValues().email)}
      />
    </Column>
  );
}
