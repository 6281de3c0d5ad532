import type { Festival, Performance } from '../services/api/types';
import { getFestivalDate } from './festivalDays';
import { getTimePhase, type TimePhase } from './performances';

export type ShowState = TimePhase | 'cancelled';

export function getShowState(show: Performance, now: string): ShowState {
  return show.status === 'cancelled' ? 'cancelled' : getTimePhase(show, now);
}

export function canAttendShow(show: Performance, now: string): boolean {
  return ['upcoming', 'running'].includes(getShowState(show, now));
}

export function isBeforeTicketSale({ ticketOpenAt }: Performance, now: string): boolean {
  return ticketOpenAt !== null && now < ticketOpenAt;
}

/** A festival runs until its last day ends, which is the next morning in `timeZone`. */
export function getFestivalPhase(festival: Festival, timeZone: string, now: string): TimePhase {
  const currentDate = getFestivalDate(now, timeZone);
  if (currentDate < festival.startDate) {
    return 'upcoming';
  }
  return currentDate <= festival.endDate ? 'running' : 'ended';
}
