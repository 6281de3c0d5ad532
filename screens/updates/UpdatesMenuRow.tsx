export function UpdatesMenuRow(): null {
  return null;
}
