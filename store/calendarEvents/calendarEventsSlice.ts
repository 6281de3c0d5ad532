import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';

export interface SavedEvent {
  /** The id of the event in the device's calendar. */
  eventId: string;
  targetId: string;
  performanceId: string;
}

const initialState: { eventsByTargetId: Record<string, SavedEvent> } = { eventsByTargetId: {} };

/** Outlives sign-out, as the device's events do. */
export const calendarEventsSlice = createSlice({
  name: 'calendarEvents',
  initialState,
  reducers: {
    addSavedEvent(state, { payload }: PayloadAction<SavedEvent>) {
      state.eventsByTargetId[payload.targetId] = payload;
    },
    removeSavedEvent(state, { payload: targetId }: PayloadAction<string>) {
      state.eventsByTargetId = omit(state.eventsByTargetId, [targetId]);
    },
  },
  selectors: {
    selectSavedEventsByTargetId: state => state.eventsByTargetId,
    selectIsEventSaved: (state, targetId: string) => targetId in state.eventsByTargetId,
  },
});

export const { addSavedEvent, removeSavedEvent } = calendarEventsSlice.actions;
export const { selectSavedEventsByTargetId, selectIsEventSaved } = calendarEventsSlice.selectors;
