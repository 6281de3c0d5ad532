import type { Favorite } from '../services/api/types';

/** An entity with its type, such as `{ targetType: 'album', target: album }`. */
export type FavoriteTarget<Entry = Favorite> = Entry extends Favorite
  ? Pick<Entry, 'targetType' | 'target'>
  : never;

export function getTargetName({ target }: FavoriteTarget): string {
  return 'name' in target ? target.name : target.title;
}
