export function ReminderChooserSheet(): null {
  return null;
}
