import { addDays, isSameDay } from 'date-fns';
import type { LineupSlot } from '../../services/api/types';
import { getByName } from './sampleFields';
import type { Catalog } from './types';

/** Returns the slot of `artistName` in a performance that starts `dayOffset` days from `now`. */
export function getArtistSlot(
  { artists, performances }: Pick<Catalog, 'artists' | 'performances'>,
  artistName: string,
  now: Date,
  dayOffset: number,
): LineupSlot {
  const artistId = getByName(artists, artistName).id;
  const artistSlot = performances
    .filter(performance => isSameDay(performance.startAt, addDays(now, dayOffset)))
    .flatMap(performance => performance.lineup)
    .find(slot => slot.artistId === artistId);
  if (!artistSlot) {
    throw new Error(`The sample catalog has no slot for "${artistName}" at dayOffset ${dayOffset}`);
  }
  return artistSlot;
}
