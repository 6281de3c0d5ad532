import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../services/datePicker';
import { AppText } from '../../theme/AppText';

export function FakeDatePicker({ label }: DatePickerProps): ReactElement {
  return <AppText>{label}</AppText>;
}
