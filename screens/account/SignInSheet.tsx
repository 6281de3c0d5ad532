export function SignInSheet(): null {
  return null;
}
