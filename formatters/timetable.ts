import type { StageMove } from '../domain/timetable';
import { formatMinutes } from './dates';

/** `Move to Stage B, 5 min gap`, or `Move to Stage B, 10 min overlap` */
export function formatStageMove({ stage, gapMinutes }: StageMove): string {
  const duration = formatMinutes(Math.abs(gapMinutes));
  return `Move to ${stage}, ${duration} ${gapMinutes < 0 ? 'overlap' : 'gap'}`;
}
