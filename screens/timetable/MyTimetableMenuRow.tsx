export function MyTimetableMenuRow(): null {
  return null;
}
