/** An inline wheel picker. `value` is read and reported in the device's time zone. */
export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  isDark: boolean;
  onChange: (value: Date) => void;
}
