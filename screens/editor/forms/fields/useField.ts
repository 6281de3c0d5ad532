import {
  useController,
  useFormContext,
  useFormState,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import type { FieldProps } from '../../../../components/inputs/Field';
import type { BaseDescriptor } from '../fieldDescriptors';

interface BoundField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  fieldProps: FieldProps;
  /** Lets the form focus the input when it has an error. */
  registerInput: RefCallBack;
}

/** Returns a function that changes several values of the surrounding form, as a user's edit would. */
export function useApplyEdits<Values extends FieldValues>(): (edits: Partial<Values>) => void {
  const { control, setValues } = useFormContext<Values>();
  const { isSubmitted } = useFormState({ control });
  return edits => setValues(edits, { shouldDirty: true, shouldValidate: isSubmitted });
}

/** Binds `descriptor` to the surrounding form. */
export function useField<Values extends FieldValues, Value>({
  name,
  label,
  hint,
  deriveValues,
}: BaseDescriptor<Values, Value>): BoundField<Value> {
  const { control, getValues } = useFormContext<Values>();
  const { field, fieldState } = useController({ control, name });
  const applyEdits = useApplyEdits<Values>();

  return {
    value: field.value,
    setValue(value) {
      const edits = deriveValues?.(value, getValues());
      field.onChange(value);
      if (edits) {
        applyEdits(edits);
      }
    },
    fieldProps: { label, hint, error: fieldState.error?.message },
    registerInput: field.ref,
  };
}
