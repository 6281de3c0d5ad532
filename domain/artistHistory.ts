import { orderBy } from 'es-toolkit';
import type { Performance } from '../services/api/types';
import type { ScheduledSlot } from './performances';

/** Returns the artist's first slot in each show that they have finished playing, latest first. */
export function getPastSlots(
  performances: Performance[],
  artistId: string,
  now: string,
): ScheduledSlot[] {
  const pastSlots = performances.flatMap(performance => {
    const slots = performance.lineup.filter(slot => slot.artistId === artistId);
    const hasPlayed = performance.status !== 'cancelled' && slots.every(slot => slot.endAt <= now);
    return hasPlayed && slots[0] ? [{ ...slots[0], performance }] : [];
  });
  return orderBy(pastSlots, ['startAt'], ['desc']);
}

/** A festival day lasts for hours, so an appearance there is listed by the artist's own set. */
export function getAppearanceStartAt({ startAt, performance }: ScheduledSlot): string {
  return performance.type === 'festival' ? startAt : performance.startAt;
}
