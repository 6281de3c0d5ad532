import { subHours, subMinutes } from 'date-fns';
import { formatDayMonth, formatEventDay, formatTime } from '../../formatters/dates';
import { joinDetails } from '../../formatters/text';
import type { Ticket } from '../../services/api/types';
import { getLocalDate } from '../dates';
import { DEEP_LINK_PREFIX } from '../deepLinks';
import type { ScheduledSlot } from '../performances';
import { buildSlotTarget, getTargetUrl, type TargetCatalog } from '../scheduleTargets';
import { findCurrentSlots } from '../timetable';
import type { WidgetRow } from './snapshotFormat';
import { addEmptyMessage, type WidgetSchedule, type WidgetSources } from './widgetSchedule';

const TICKETS_URL = `${DEEP_LINK_PREFIX}tickets`;
const TIMETABLE_URL = `${DEEP_LINK_PREFIX}timetable`;
const RUNNING_LABEL = 'Now';
const NEXT_PICK_LEAD_MINUTES = 15;
const CLOCK_LABEL_LEAD_HOURS = 6;

/** `Tonight`, `Today`, `Tomorrow` or `21 May` */
function formatStartDay(startAt: string, instant: string): string {
  return formatEventDay(startAt, getLocalDate(instant), formatDayMonth);
}

function buildTicketRow({ performance, seatText }: Ticket, instant: string): WidgetRow {
  const { startAt, title, venueName } = performance;
  return {
    label: startAt <= instant ? RUNNING_LABEL : formatStartDay(startAt, instant),
    title,
    detail: joinDetails(formatTime(startAt), seatText || venueName),
    url: TICKETS_URL,
  };
}

export function createTicketsSchedule({ tickets, isSignedIn }: WidgetSources): WidgetSchedule {
  const validTickets = tickets.filter(
    ({ performance }) => performance.isListed && performance.status !== 'cancelled',
  );
  return {
    changeInstants: validTickets.flatMap(({ performance }) => [
      performance.startAt,
      performance.endAt,
    ]),
    getContent(instant) {
      const ticket = validTickets.find(({ performance }) => performance.endAt > instant);
      const rows = ticket ? [buildTicketRow(ticket, instant)] : [];
      return addEmptyMessage(
        { heading: 'My tickets', url: TICKETS_URL, rows },
        isSignedIn ? 'No upcoming tickets. Tap to add one.' : 'Sign in to see your tickets.',
      );
    },
  };
}

/** Returns the instant from which `slot` replaces a running pick. */
function getReplacementInstant(slot: ScheduledSlot): string {
  return subMinutes(slot.startAt, NEXT_PICK_LEAD_MINUTES).toISOString();
}

/** Returns the instant from which a `slot` after midnight is labeled by its time, not `Tomorrow`. */
function getClockLabelInstant(slot: ScheduledSlot): string {
  return subHours(slot.startAt, CLOCK_LABEL_LEAD_HOURS).toISOString();
}

function findFeaturedSlot(slots: ScheduledSlot[], instant: string): ScheduledSlot | undefined {
  const { runningSlot, nextSlot } = findCurrentSlots(slots, instant);
  return nextSlot && getReplacementInstant(nextSlot) <= instant
    ? nextSlot
    : (runningSlot ?? nextSlot);
}

function buildPickRow(slot: ScheduledSlot, catalog: TargetCatalog, instant: string): WidgetRow {
  const { startAt, stage } = slot;
  const target = buildSlotTarget(slot, catalog);
  const stages = catalog.festivalsById[slot.performance.festivalId ?? '']?.stages ?? [];
  const row = {
    title: target.title,
    detail: stage ?? target.venue?.name ?? '',
    url: getTargetUrl(target),
    stageIndex: stage && stages.includes(stage) ? stages.indexOf(stage) : undefined,
  };
  if (startAt <= instant) {
    return { ...row, label: RUNNING_LABEL };
  }
  if (getLocalDate(startAt) === getLocalDate(instant) || getClockLabelInstant(slot) <= instant) {
    return { ...row, label: formatTime(startAt) };
  }
  return {
    ...row,
    label: formatStartDay(startAt, instant),
    detail: joinDetails(formatTime(startAt), row.detail),
  };
}

export function createTimetableSchedule({
  pickedSlots,
  catalog,
  isSignedIn,
}: WidgetSources): WidgetSchedule {
  const slots = pickedSlots.filter(slot => slot.performance.status !== 'cancelled');
  return {
    changeInstants: slots.flatMap(slot => [
      getClockLabelInstant(slot),
      getReplacementInstant(slot),
      slot.startAt,
      slot.endAt,
    ]),
    getContent(instant) {
      const slot = findFeaturedSlot(slots, instant);
      const rows = slot ? [buildPickRow(slot, catalog, instant)] : [];
      return addEmptyMessage(
        { heading: 'My timetable', url: rows[0]?.url ?? TIMETABLE_URL, rows },
        isSignedIn ? 'Pick festival sets to see them here.' : 'Sign in to see your timetable.',
      );
    },
  };
}
