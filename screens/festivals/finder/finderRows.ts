import { isAfterMidnight } from '../../../domain/festivalDays';
import { normalizeSearchText } from '../../../domain/normalizeSearchText';
import {
  getSlotStage,
  getStageIndex,
  type SearchableSet,
  type StageLineup,
} from '../../../domain/stageLineups';
import { formatTimeRange, formatWeekdayDay } from '../../../formatters/dates';
import { formatCount, joinDetails } from '../../../formatters/text';
import { formatStageName } from '../../../formatters/timetable';
import type { LineupSlot } from '../../../services/api/types';
import type { FestivalDay } from '../useFestivalDay';

/** A stage, or one of its sets. */
export interface FinderTarget {
  date: string;
  stage: string;
  slotId?: string;
}

interface FinderResult {
  title: string;
  detail: string;
  stageIndex: number;
  slots: LineupSlot[];
  target: FinderTarget;
}

function buildStageResult(
  { stage, stageIndex, slots }: StageLineup,
  day: FestivalDay,
): FinderResult {
  const setCount = slots.length > 0 ? formatCount(slots.length, 'set') : 'No sets';
  return {
    title: formatStageName(stage, day.festival),
    detail: `${setCount} on ${formatWeekdayDay(day.date)}`,
    stageIndex,
    slots,
    target: { date: day.date, stage },
  };
}

function buildSetResult({ slot, date, artistName }: SearchableSet, day: FestivalDay): FinderResult {
  const stage = getSlotStage(slot);
  return {
    title: artistName,
    detail: joinDetails(
      formatWeekdayDay(date) + (isAfterMidnight(slot.startAt, date, day.timeZone) ? ' night' : ''),
      formatTimeRange(slot),
      formatStageName(stage, day.festival),
    ),
    stageIndex: getStageIndex(day.festival, slot),
    slots: [slot],
    target: { date, stage, slotId: slot.id },
  };
}

export type FinderRow = StageLineup | SearchableSet;

export function buildFinderResult(row: FinderRow, day: FestivalDay): FinderResult {
  return 'slot' in row ? buildSetResult(row, day) : buildStageResult(row, day);
}

/** Returns the stages, then the sets, whose name contains `query`. */
export function findMatchingRows(
  lineups: StageLineup[],
  sets: SearchableSet[],
  query: string,
): FinderRow[] {
  const searchText = normalizeSearchText(query);
  return [
    ...lineups.filter(lineup => normalizeSearchText(lineup.stage).includes(searchText)),
    ...sets.filter(set => set.searchText.includes(searchText)),
  ];
}
