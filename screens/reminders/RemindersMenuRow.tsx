export function RemindersMenuRow(): null {
  return null;
}
