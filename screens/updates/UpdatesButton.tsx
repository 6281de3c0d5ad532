export function UpdatesButton(): null {
  return null;
}
