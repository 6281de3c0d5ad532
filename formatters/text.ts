import { compact } from 'es-toolkit';

/** `1 show`, `3 shows` */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return compact(details).join(' · ');
}

/** Returns the first letter or digit of the first two words of `name`. */
export function formatInitials(name: string): string {
  const initials = compact(name.split(/\s+/).map(word => /[\p{L}\p{N}]/u.exec(word)?.[0]));
  return initials.slice(0, 2).join('').toUpperCase() || '♪';
}
