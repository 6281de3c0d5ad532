import { addMinutes } from 'date-fns';
import { groupBy, kebabCase, uniq } from 'es-toolkit';
import { createTrackedTarget } from '../domain/reminders';
import { buildArtist, buildFestival, buildFestivalDay, buildSlot } from './builders';

export const FRIDAY = '2027-05-21';
export const SATURDAY = '2027-05-22';
export const SUNDAY = '2027-05-23';

/** `time` is in UTC. `25:30` is 01:30 on the day after `date`. */
export function getFestivalInstant(time, date = FRIDAY) {
  const [hours, minutes] = time.split(':').map(Number);
  return addMinutes(new Date(date), hours * 60 + minutes).toISOString();
}

/** `timeRange` is such as `19:00-19:40`. The artist's id is `artistName`. */
export function buildSet(artistName, timeRange, stage = 'Stage A', date = FRIDAY) {
  const [startAt, endAt] = timeRange.split('-').map(time => getFestivalInstant(time, date));
  return buildSlot({
    id: kebabCase(`${artistName} ${startAt}`),
    performanceId: date,
    artistId: artistName,
    stage,
    startAt,
    endAt,
  });
}

/** Returns the festival days that own `sets`. A day's id is its date. */
export function buildDays(sets, dayFields = {}) {
  return Object.entries(groupBy(sets, set => set.performanceId)).map(([date, lineup]) =>
    buildFestivalDay({
      id: date,
      festivalDate: date,
      startAt: lineup[0].startAt,
      endAt: lineup.at(-1).endAt,
      lineup,
      ...dayFields,
    }),
  );
}

/** Returns a catalog with the default festival, its days and the artists of `sets`. */
export function buildSetCatalog(sets, dayFields = {}) {
  return {
    artists: uniq(sets.map(set => set.artistId)).map(name => buildArtist({ id: name, name })),
    festivals: [buildFestival()],
    performances: buildDays(sets, dayFields),
  };
}

/** A set of the default festival day. `name` is its id, and the id and name of its artist. */
export function buildNamedSlot(name, timeRange, stage) {
  return { ...buildSet(name, timeRange, stage), id: name, performanceId: 'festival-day-1' };
}

export function buildTrackedTarget({ id, performanceId, stage, startAt, endAt }, fields = {}) {
  const target = createTrackedTarget({
    id,
    performanceId,
    lineupSlotId: id,
    title: id,
    imageUrl: null,
    startAt,
    endAt,
    stage,
    venue: null,
    festival: { id: 'festival-1', name: 'Low Sun Festival', date: FRIDAY },
    isCancelled: false,
  });
  return { ...target, leadMin: 10, ...fields };
}
