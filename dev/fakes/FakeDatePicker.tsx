import { isMatch } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { TextField } from '../../components/inputs/TextField';
import { DATE_PICKER_FORMATS, type DatePickerProps } from '../../services/datePicker';

/** A text field in place of the wheels. It reports only complete, valid values. */
export function FakeDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactElement {
  const [typedText, setTypedText] = useState(value);
  const format = DATE_PICKER_FORMATS[mode];
  const isValid = (text: string): boolean => text.length === format.length && isMatch(text, format);
  return (
    <TextField
      label={label}
      value={typedText}
      hint="A phone shows its own wheels here."
      error={isValid(typedText) ? undefined : `Type it like ${value}`}
      onChangeText={text => {
        setTypedText(text);
        if (isValid(text)) {
          onChange(text);
        }
      }}
    />
  );
}
