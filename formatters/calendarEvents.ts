import { compact } from 'es-toolkit';
import { getTargetUrl, type ScheduleTarget } from '../domain/scheduleTargets';
import type { CalendarEvent } from '../services/deviceCalendar';

export function buildCalendarEvent(target: ScheduleTarget): CalendarEvent {
  const { title, startAt, endAt, stage, venue, festival } = target;
  return {
    title,
    startAt,
    endAt,
    location: compact([stage, venue?.name, venue?.addressText]).join(', '),
    notes: compact([festival?.name, `Open in Sidestage: ${getTargetUrl(target)}`]).join('\n'),
  };
}
