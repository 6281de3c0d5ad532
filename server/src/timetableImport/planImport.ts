import { difference, partition, uniq, uniqBy } from 'es-toolkit';
import type { ZonedFestival } from '../festivals/queries.ts';
import { MAX_STAGE_COUNT } from '../festivals/schemas.ts';
import { buildSets, type ImportedSet, type InvalidRow, type NameNormalizer } from './buildSets.ts';
import { createTextError } from './errors.ts';
import { matchSlots, type SlotMatch, type StoredSlot } from './matchSlots.ts';
import type { TableRow } from './readTable.ts';

export interface ImportPlan {
  addedSets: ImportedSet[];
  changes: SlotMatch[];
  removedSlots: StoredSlot[];
  unchangedCount: number;
  retainedCount: number;
  invalidRows: InvalidRow[];
  newStageNames: string[];
}

/** Gives each set the spelling of its stage in `stages`, or else the first one in the text. */
function unifyStageNames(
  sets: ImportedSet[],
  stages: string[],
  normalizeName: NameNormalizer,
): ImportedSet[] {
  const names = uniqBy([...stages, ...sets.map(set => set.stage)], normalizeName);
  const namesByKey = new Map(names.map(name => [normalizeName(name), name]));
  return sets.map(set => ({ ...set, stage: namesByKey.get(set.stageKey) ?? set.stage }));
}

function selectSlotsInScope(slots: StoredSlot[], sets: ImportedSet[]): StoredSlot[] {
  const festivalDates = new Set(sets.map(set => set.festivalDate));
  const stageKeys = new Set(sets.map(set => set.stageKey));
  return slots.filter(slot => festivalDates.has(slot.festivalDate) && stageKeys.has(slot.stageKey));
}

/**
 * Returns a test for the slots that one of `invalidRows` may stand for: those of its artist, those
 * on its stage if it has no artist, and all of them if its cells may be misaligned.
 */
function createSkippedSlotTest(
  invalidRows: InvalidRow[],
  normalizeName: NameNormalizer,
): (slot: StoredSlot) => boolean {
  if (invalidRows.some(row => row.hasExtraCells || row.alignmentError)) {
    return () => true;
  }
  const [namedRows, unnamedRows] = partition(
    invalidRows.filter(row => !row.isDuplicate),
    row => row.cells.artist !== '',
  );
  const artistKeys = new Set(namedRows.map(row => normalizeName(row.cells.artist)));
  const stageKeys = new Set(unnamedRows.map(row => normalizeName(row.cells.stage)));
  return slot => artistKeys.has(slot.artistKey) || stageKeys.has(slot.stageKey);
}

function isChanged({ slot, set }: SlotMatch): boolean {
  return slot.stageKey !== set.stageKey || slot.startAt !== set.startAt || slot.endAt !== set.endAt;
}

/** Returns what importing `rows` does to a festival that has `storedSlots`. */
export function planImport(
  rows: TableRow[],
  festival: ZonedFestival,
  storedSlots: StoredSlot[],
  normalizeName: NameNormalizer,
): ImportPlan {
  const { sets: writtenSets, invalidRows } = buildSets(rows, festival, normalizeName);
  const sets = unifyStageNames(writtenSets, festival.stages, normalizeName);
  const newStageNames = difference(uniq(sets.map(set => set.stage)), festival.stages);
  const stageCount = festival.stages.length + newStageNames.length;
  if (stageCount > MAX_STAGE_COUNT) {
    throw createTextError(
      `This would give the festival ${stageCount} stages. The limit is ${MAX_STAGE_COUNT}.`,
    );
  }

  const isSkipped = createSkippedSlotTest(invalidRows, normalizeName);
  const { matches, unmatchedSlots, unmatchedSets } = matchSlots(
    selectSlotsInScope(storedSlots, sets),
    sets,
    slot => !isSkipped(slot),
  );
  const changes = matches.filter(isChanged);
  const [retainedSlots, removedSlots] = partition(unmatchedSlots, isSkipped);
  return {
    addedSets: unmatchedSets,
    changes,
    removedSlots,
    unchangedCount: matches.length - changes.length,
    retainedCount: retainedSlots.length,
    invalidRows,
    newStageNames,
  };
}
