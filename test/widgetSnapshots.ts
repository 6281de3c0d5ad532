import { buildWidgetSnapshot } from '../domain/widgets/buildWidgetSnapshot';
import {
  buildArtist,
  buildFestival,
  buildFestivalDay,
  buildSlot,
  buildVenue,
  TEST_NOW,
} from './builders';

/** By default on Stage A of the default festival, on Friday 21 May from 19:00 to 20:00. */
export function buildPickedSlot({ performance = buildFestivalDay(), ...fields } = {}) {
  const times = { startAt: '2027-05-21T19:00:00.000Z', endAt: '2027-05-21T20:00:00.000Z' };
  return { ...buildSlot({ stage: 'Stage A', ...times, ...fields }), performance };
}

/** Returns a member's snapshot as the widgets receive it. Lists that `sources` omits are empty. */
export function buildSnapshot(sources = {}, now = TEST_NOW) {
  const indexById = entity => ({ [entity.id]: entity });
  const catalog = {
    artistsById: indexById(buildArtist()),
    festivalsById: indexById(buildFestival()),
    venuesById: indexById(buildVenue()),
  };
  const emptyLists = { shows: [], festivals: [], tickets: [], pickedSlots: [] };
  const allSources = { catalog, hasCatalog: true, isSignedIn: true, ...emptyLists, ...sources };
  return JSON.parse(JSON.stringify(buildWidgetSnapshot(allSources, now)));
}

/** Chooses an entry by the clock, as the native widgets do. Undefined is the outdated state. */
export function findWidgetContent(snapshot, kind, instant = TEST_NOW) {
  return snapshot.entriesByKind[kind].find(entry => entry.endMs > Date.parse(instant))?.content;
}
