import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { FramedInput, type FramedInputProps } from './FramedInput';

type TextFieldProps = FieldProps & Omit<FramedInputProps, 'hasError'>;

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint}>
      <FramedInput aria-label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to the string at `name` in a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
}
