import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FilledButton } from '../../../components/controls/buttons';
import { IconButton } from '../../../components/controls/IconButton';
import { FormTextField } from '../../../components/inputs/TextField';
import { INPUT_LIMITS } from '../../../services/api/inputLimits.generated';
import { RefusalMessage } from '../RefusalMessage';
import type { AuthSubmission } from '../useAuthForm';

const NEW_PASSWORD_HINT = `At least ${INPUT_LIMITS.RegistrationInput.password.minLength} characters`;

interface AuthFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues>({
  enterKeyHint = 'next',
  ...fieldProps
}: AuthFieldProps<Values> & { enterKeyHint?: 'next' | 'send' }): ReactElement {
  return (
    <FormTextField
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with a `username` field only.
      textContentType="username"
      enterKeyHint={enterKeyHint}
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  label = 'Password',
  isNew = false,
  ...fieldProps
}: AuthFieldProps<Values> & { label?: string; isNew?: boolean }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      label={label}
      hint={isNew ? NEW_PASSWORD_HINT : undefined}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}

export function SubmitButton({
  label,
  form,
}: {
  label: string;
  form: AuthSubmission;
}): ReactElement {
  return (
    <>
      <RefusalMessage message={form.refusalMessage} />
      <FilledButton label={label} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
