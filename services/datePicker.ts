export const DATE_PICKER_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** An inline wheel picker. `value` has no time zone, and the `DATE_PICKER_FORMATS` form of `mode`. */
export interface DatePickerProps {
  label: string;
  mode: keyof typeof DATE_PICKER_FORMATS;
  value: string;
  isDark: boolean;
  onChange: (value: string) => void;
}
