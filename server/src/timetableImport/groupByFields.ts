import { groupBy } from 'es-toolkit';

/** Returns the groups of `items` that have the same value in each of `fields`. */
export function groupByFields<Item>(items: Item[], fields: readonly (keyof Item)[]): Item[][] {
  return Object.values(groupBy(items, item => JSON.stringify(fields.map(field => item[field]))));
}
