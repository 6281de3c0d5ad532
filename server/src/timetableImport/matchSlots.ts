import { differenceInMilliseconds } from 'date-fns';
import { sortBy } from 'es-toolkit';
import type { ImportedSet, TimetableSet } from './buildSets.ts';
import { groupByFields } from './groupByFields.ts';

/** An entry is compared with this many later ones, which keeps a very large group linear. */
const MAX_NEIGHBOR_COUNT = 20;

export interface StoredSlot extends TimetableSet {
  id: string;
  artistId: string;
  order: number;
  pickCount: number;
}

export interface SlotMatch {
  slot: StoredSlot;
  set: ImportedSet;
}

type Entry = StoredSlot | ImportedSet;

/** Entries that agree in these fields pair up, from the closest agreement to the loosest. */
const SAME_DAY_PASSES = [
  ['artistKey', 'stageKey', 'startAt'],
  ['artistKey', 'festivalDate', 'stageKey'],
  ['artistKey', 'festivalDate'],
] as const;

function isSlot(entry: Entry): entry is StoredSlot {
  return 'id' in entry;
}

function isSet(entry: Entry): entry is ImportedSet {
  return !isSlot(entry);
}

/** Pairs the first slot of `entries` with the first set, the second with the second, and so on. */
function pairInOrder(entries: Entry[]): SlotMatch[] {
  const sets = entries.filter(isSet);
  return entries.filter(isSlot).flatMap((slot, index) => {
    const set = sets[index];
    return set ? [{ slot, set }] : [];
  });
}

/** Returns the possible pairs among `entries`, which are in time order, nearest in time first. */
function listNearestPairs(entries: Entry[]): SlotMatch[] {
  const pairs = entries
    .flatMap((entry, index) =>
      entries
        .slice(index + 1, index + 1 + MAX_NEIGHBOR_COUNT)
        .flatMap(neighbor => pairInOrder([entry, neighbor])),
    )
    .map(pair => ({
      pair,
      distance: Math.abs(differenceInMilliseconds(pair.slot.startAt, pair.set.startAt)),
    }));
  return sortBy(pairs, ['distance']).map(({ pair }) => pair);
}

/**
 * Pairs `slots` with `sets` by artist and day, then stage and nearest time. An artist's sole
 * remaining slot and set then pair across days, if `canChangeDay` accepts the slot.
 */
export function matchSlots(
  slots: StoredSlot[],
  sets: ImportedSet[],
  canChangeDay: (slot: StoredSlot) => boolean,
): { matches: SlotMatch[]; unmatchedSlots: StoredSlot[]; unmatchedSets: ImportedSet[] } {
  const unmatched = new Set(sortBy<Entry>([...slots, ...sets], ['startAt']));
  const matches: SlotMatch[] = [];

  function acceptPairs(pairs: SlotMatch[]): void {
    for (const pair of pairs) {
      if (unmatched.has(pair.slot) && unmatched.has(pair.set)) {
        unmatched.delete(pair.slot);
        unmatched.delete(pair.set);
        matches.push(pair);
      }
    }
  }

  for (const fields of SAME_DAY_PASSES) {
    for (const group of groupByFields([...unmatched], fields)) {
      acceptPairs(listNearestPairs(group));
      // Entries more than MAX_NEIGHBOR_COUNT apart.
      acceptPairs(pairInOrder(group.filter(entry => unmatched.has(entry))));
    }
  }
  for (const group of groupByFields([...unmatched], ['artistKey'])) {
    if (group.length === 2) {
      acceptPairs(pairInOrder(group).filter(pair => canChangeDay(pair.slot)));
    }
  }

  return {
    matches: sortBy(matches, [match => match.set.startAt]),
    unmatchedSlots: [...unmatched].filter(isSlot),
    unmatchedSets: [...unmatched].filter(isSet),
  };
}
