import type { TimeRange } from '../domain/performances';
import { UNASSIGNED_STAGE } from '../domain/stageLineups';
import type { StageMove } from '../domain/timetable';
import type { Festival } from '../services/api/types';
import { formatMinutes, formatTime } from './dates';

const MAX_OVERLAP_NAME_LENGTH = 32;

export interface PickOverlap {
  artistName: string;
  minutes: number;
}

export function formatStageName(stage: string, festival: Festival): string {
  if (stage !== UNASSIGNED_STAGE) {
    return stage;
  }
  return festival.stages.length > 0 ? 'Stage TBA' : 'Lineup';
}

/** `19:00–19:40`, `7:00–7:40 PM`, or `11:20 PM–12:20 AM` */
export function formatCompactTimeRange({ startAt, endAt }: TimeRange): string {
  const startTime = formatTime(startAt);
  const endTime = formatTime(endAt);
  const dayPeriod = /\D*$/.exec(endTime)?.[0] ?? '';
  return `${startTime.replace(dayPeriod, '')}–${endTime}`;
}

/** `Overlaps A and B` for a pick; else `Would overlap A by 10 min`. Null without overlaps. */
export function formatPickOverlaps(overlaps: PickOverlap[], isPicked: boolean): string | null {
  const [first, second] = overlaps;
  if (!first) {
    return null;
  }
  const text = `${isPicked ? 'Overlaps' : 'Would overlap'} ${first.artistName}`;
  if (!second) {
    return isPicked ? text : `${text} by ${formatMinutes(first.minutes)}`;
  }
  return `${text} and ${overlaps.length === 2 ? second.artistName : `${overlaps.length - 1} more`}`;
}

/** `Overlaps Velvet Static by 10 min`. A long `artistName` is shortened so that the minutes fit. */
export function formatOverlap(artistName: string, overlapMinutes: number): string {
  const prefix = Array.from(artistName).slice(0, MAX_OVERLAP_NAME_LENGTH).join('');
  const name = prefix === artistName ? artistName : `${prefix.trimEnd()}…`;
  return `Overlaps ${name} by ${overlapMinutes} min`;
}

/** `Move to Stage B, 5 min gap`, or `Move to Stage B, 10 min overlap` */
export function formatStageMove({ stage, gapMinutes }: StageMove): string {
  return `Move to ${stage}, ${Math.abs(gapMinutes)} min ${gapMinutes < 0 ? 'overlap' : 'gap'}`;
}
