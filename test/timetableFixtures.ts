import { createTrackedTarget } from '../domain/reminders';
import { buildArtist, buildFestival, buildFestivalDay, buildSlot, TEST_NOW } from './builders';
import { createTestPhone } from './createTestPhone';

/** Returns the instant of `time` on the default festival's Friday. `25:30` is Saturday 01:30. */
export function getFridayInstant(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(Date.UTC(2027, 4, 21, hours, minutes)).toISOString();
}

/** `name` is the id of the slot, and the id and name of its artist. */
export function buildNamedSlot(name, timeRange, stage = 'Stage A') {
  const [startAt, endAt] = timeRange.split('-').map(getFridayInstant);
  return buildSlot({
    id: name,
    artistId: name,
    performanceId: 'festival-day-1',
    stage,
    startAt,
    endAt,
  });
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
    festival: { id: 'festival-1', name: 'Low Sun Festival', date: '2027-05-21' },
    isCancelled: false,
  });
  return { ...target, leadMin: 10, ...fields };
}

/** Saves picks on the server, as another phone of the member would. */
export function addServerPicks(phone, slots, festivalId = 'festival-1') {
  for (const { id } of slots) {
    phone.account.picks.set(id, { lineupSlotId: id, festivalId, createdAt: TEST_NOW });
  }
}

/** Returns a member's phone whose server has the default festival with `lineup` on Friday. */
export async function createFestivalPhone(lineup, options = {}) {
  const phone = await createTestPhone({
    user: { defaultLeadMin: 10 },
    catalog: {
      artists: lineup.map(({ artistId }) => buildArtist({ id: artistId, name: artistId })),
      festivals: [buildFestival()],
      performances: [buildFestivalDay({ lineup })],
    },
    ...options,
  });
  const { catalog } = phone.server;
  return {
    ...phone,
    updateFriday(fields) {
      catalog.performances = [buildFestivalDay({ ...catalog.performances[0], ...fields })];
    },
    /** Returns `id HH:mm` for each scheduled notification, sorted. */
    listScheduled: () =>
      phone.device
        .getState()
        .scheduledNotifications.map(({ id, fireAt }) => `${id} ${fireAt.slice(11, 16)}`)
        .sort(),
  };
}
