import { uniq } from 'es-toolkit';
import { formatList } from '../formatList.ts';

/** Returns the distinct `names` as “A and B” or “A, B, C and 2 more”. */
export function formatNames(names: string[]): string {
  return formatList(uniq(names));
}
