import { uniq } from 'es-toolkit';

const MAX_NAME_COUNT = 3;
const listFormat = new Intl.ListFormat('en-GB');

/** Returns the distinct `names` as “A and B” or “A, B, C and 2 more”. */
export function formatNames(names: string[]): string {
  const distinctNames = uniq(names);
  const omittedCount = distinctNames.length - MAX_NAME_COUNT;
  return listFormat.format(
    omittedCount > 0
      ? [...distinctNames.slice(0, MAX_NAME_COUNT), `${omittedCount} more`]
      : distinctNames,
  );
}
