import { Mutex } from 'es-toolkit';
import type { ScheduleTarget } from '../../domain/scheduleTargets';
import { buildCalendarEvent } from '../../formatters/calendarEvents';
import type { AppThunk } from '../types';
import {
  addSavedEvent,
  removeSavedEvent,
  selectSavedEventsByTargetId,
  type SavedEvent,
} from './calendarEventsSlice';

type CalendarSaveResult = 'saved' | 'permissionDenied' | 'failed';

/** A second tap waits for the event ids of the first, so it cannot create duplicates. */
const calendarMutex = new Mutex();

/** Whether `event` is for a slot that has left the festival day whose picks are `targets`. */
function isObsoleteEvent(event: SavedEvent, targets: ScheduleTarget[]): boolean {
  return (
    event.targetId !== event.performanceId &&
    targets.some(target => target.lineupSlotId && target.performanceId === event.performanceId) &&
    !targets.some(target => target.id === event.targetId)
  );
}

function writeEvents(targets: ScheduleTarget[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { calendar }) => {
    const eventsByTargetId = selectSavedEventsByTargetId(getState());
    for (const target of targets) {
      const eventId = await calendar.saveEvent(
        buildCalendarEvent(target),
        eventsByTargetId[target.id]?.eventId,
      );
      dispatch(
        addSavedEvent({ eventId, targetId: target.id, performanceId: target.performanceId }),
      );
    }
    for (const event of Object.values(eventsByTargetId)) {
      if (isObsoleteEvent(event, targets)) {
        await calendar.removeEvent(event.eventId);
        dispatch(removeSavedEvent(event.targetId));
      }
    }
  };
}

/** Creates or updates an event for each of `targets`: one performance, or all picks of one day. */
export function saveToCalendar(targets: ScheduleTarget[]): AppThunk<Promise<CalendarSaveResult>> {
  return async (dispatch, _getState, { calendar }) => {
    await calendarMutex.acquire();
    try {
      if (!(await calendar.requestPermission())) {
        return 'permissionDenied';
      }
      await dispatch(writeEvents(targets));
      return 'saved';
    } catch {
      return 'failed';
    } finally {
      calendarMutex.release();
    }
  };
}
