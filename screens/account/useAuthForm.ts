import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { showErrorToast } from '../../components/states/toasts';
import { getApiFailure } from '../../services/api/apiError';

export interface AuthSubmission {
  isSubmitting: boolean;
  /** The server's message for a refusal that names none of the form's fields. */
  refusalMessage?: string;
  submitForm: () => void;
}

interface AuthForm<Values extends FieldValues> extends AuthSubmission {
  control: Control<Values, unknown, Values>;
  getValues: () => Values;
  setFocus: (name: FieldPath<Values>) => void;
}

/** A form that shows a refusal of `sendValues` inline, and an unreachable server as a toast. */
export function useAuthForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  sendValues: (values: Values) => Promise<void>,
): AuthForm<Values> {
  const {
    control,
    getValues,
    handleSubmit,
    setError,
    setFocus,
    formState: { errors, isSubmitting },
  } = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });

  function showFailure(error: unknown): void {
    const { status, message, fieldErrors = {} } = getApiFailure(error);
    const fieldName = Object.keys(fieldErrors).find(name => name in defaultValues);
    if (status === null) {
      showErrorToast(message);
    } else if (fieldName) {
      setError(fieldName as FieldPath<Values>, { message: fieldErrors[fieldName] });
    } else {
      setError('root', { message });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) {
      void handleSubmit(values => sendValues(values).catch(showFailure))();
    }
  }

  return {
    control,
    getValues,
    setFocus,
    isSubmitting,
    refusalMessage: errors.root?.message,
    submitForm,
  };
}
