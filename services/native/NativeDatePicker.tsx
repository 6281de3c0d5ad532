import { lightFormat, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';
import { getTimeOfDay } from '../../domain/editor/wallClock';
import { DATE_PICKER_FORMATS, type DatePickerProps } from '../datePicker';

export function NativeDatePicker({
  label,
  mode,
  value,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DatePicker
      aria-label={label}
      mode={mode}
      date={mode === 'date' ? parseISO(`${value}T12:00`) : getTimeOfDay(value)}
      theme={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      onDateChange={date => onChange(lightFormat(date, DATE_PICKER_FORMATS[mode]))}
    />
  );
}
