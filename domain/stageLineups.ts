import { partition, sortBy, union } from 'es-toolkit';
import type { Festival, LineupSlot, Performance } from '../services/api/types';
import { normalizeSearchText } from './normalizeSearchText';
import type { ArtistsById } from './performances';

/** The stage name of slots that have no stage. */
export const UNASSIGNED_STAGE = '';

export interface FestivalTimetable {
  festival: Festival;
  /** In time order. */
  days: Performance[];
  /** Of the venue. */
  timeZone: string;
}

/** The sets of one stage on one day. */
export interface StageLineup {
  stage: string;
  /** The index in `festival.stages`, or -1. */
  stageIndex: number;
  /** In time order. */
  slots: LineupSlot[];
}

export interface SearchableSet {
  slot: LineupSlot;
  date: string;
  artistName: string;
  searchText: string;
}

/** Returns the festival's stages, then any other that a slot names, then UNASSIGNED_STAGE if used. */
function getStages({ festival, days }: FestivalTimetable): string[] {
  const slotStages = days.flatMap(day => day.lineup.map(getSlotStage));
  const stages = union(festival.stages, slotStages);
  const [namedStages, unassignedStages] = partition(stages, stage => stage !== UNASSIGNED_STAGE);
  return [...namedStages, ...unassignedStages];
}

export function getSlotStage(slot: LineupSlot): string {
  return slot.stage ?? UNASSIGNED_STAGE;
}

/** Returns the index of the slot's stage in `festival.stages`, or -1. */
export function getStageIndex(festival: Festival, slot: LineupSlot): number {
  return festival.stages.indexOf(getSlotStage(slot));
}

export function findDay(days: Performance[], date: string): Performance | undefined {
  return days.find(day => day.festivalDate === date);
}

/** Returns a lineup for every stage, empty ones included, so a stage has one index on all days. */
export function buildStageLineups(timetable: FestivalTimetable, date: string): StageLineup[] {
  const slotsByStage = new Map(getStages(timetable).map(stage => [stage, [] as LineupSlot[]]));
  for (const slot of findDay(timetable.days, date)?.lineup ?? []) {
    slotsByStage.get(getSlotStage(slot))?.push(slot);
  }
  return [...slotsByStage].map(([stage, slots]) => ({
    stage,
    stageIndex: timetable.festival.stages.indexOf(stage),
    slots: sortBy(slots, ['startAt', 'endAt']),
  }));
}

/** Returns the index of `stage` in `lineups`; for an unknown one, of the first that has sets. */
export function getLineupIndex(lineups: StageLineup[], stage: string | undefined): number {
  const lineup =
    lineups.find(candidate => candidate.stage === stage) ??
    lineups.find(candidate => candidate.slots.length > 0);
  return lineup ? lineups.indexOf(lineup) : 0;
}

/**
 * Returns the next date after `date` with sets, on `stage` if given; else the previous one.
 * A day that has ended at `now` is returned only if all candidates have ended.
 */
export function findOtherDateWithSets(
  days: Performance[],
  date: string,
  now: string,
  stage?: string,
): string | undefined {
  const otherDays = days.filter(
    day =>
      day.festivalDate !== date &&
      day.lineup.some(slot => stage === undefined || getSlotStage(slot) === stage),
  );
  const remainingDays = otherDays.filter(day => day.endAt > now);
  const candidateDays = remainingDays.length > 0 ? remainingDays : otherDays;
  const dates = candidateDays.flatMap(day => day.festivalDate ?? []);
  return dates.find(otherDate => otherDate > date) ?? dates.at(-1);
}

export function buildSearchableSets(
  days: Performance[],
  artistsById: ArtistsById,
): SearchableSet[] {
  return days.flatMap(day =>
    day.lineup.map(slot => {
      const artistName = artistsById[slot.artistId]?.name ?? '';
      const date = day.festivalDate ?? '';
      return { slot, date, artistName, searchText: normalizeSearchText(artistName) };
    }),
  );
}
