export const MAX_LISTED_ITEM_COUNT = 3;

const listFormat = new Intl.ListFormat('en-GB');

/** Returns “A and B” or “A, B, C and 2 more”. `items` are the first of `totalCount`. */
export function formatList(items: string[], totalCount = items.length): string {
  const listedItems = items.slice(0, MAX_LISTED_ITEM_COUNT);
  const omittedCount = totalCount - listedItems.length;
  return listFormat.format(
    omittedCount > 0 ? [...listedItems, `${omittedCount} more`] : listedItems,
  );
}
