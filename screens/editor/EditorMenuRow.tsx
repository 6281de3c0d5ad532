export function EditorMenuRow(): null {
  return null;
}
