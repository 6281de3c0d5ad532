import type { StageMove } from '../domain/timetable';

const MAX_OVERLAP_NAME_LENGTH = 32;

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
