import { combineSlices } from '@reduxjs/toolkit';
import { albumFeedSlice } from './albums/albumFeedSlice';
import { catalogApi } from './api/catalogApi';
import { transientApi } from './api/transientApi';
import { calendarEventsSlice } from './calendarEvents/calendarEventsSlice';
import { catalogSlice } from './catalog/catalogSlice';
import { deepLinkSlice } from './deepLinkSlice';
import { deviceSlice } from './deviceSlice';
import { memberSlice } from './member/memberSlice';
import { noticesSlice } from './noticesSlice';
import { preferencesSlice } from './preferencesSlice';
import { pushRegistrationSlice } from './pushes/pushRegistrationSlice';
import { reminderChooserSlice } from './reminders/reminderChooserSlice';
import { remindersSlice } from './reminders/remindersSlice';
import { recentSearchesSlice } from './search/recentSearchesSlice';
import { sessionSlice } from './session/sessionSlice';
import { signInPromptSlice } from './session/signInPromptSlice';
import { syncSlice } from './sync/syncSlice';
import { updatesSlice } from './updates/updatesSlice';
import { writeQueueSlice } from './writeQueue/writeQueueSlice';

export const rootReducer = combineSlices(
  albumFeedSlice,
  calendarEventsSlice,
  catalogApi,
  catalogSlice,
  deepLinkSlice,
  deviceSlice,
  memberSlice,
  noticesSlice,
  preferencesSlice,
  pushRegistrationSlice,
  recentSearchesSlice,
  reminderChooserSlice,
  remindersSlice,
  sessionSlice,
  signInPromptSlice,
  syncSlice,
  transientApi,
  updatesSlice,
  writeQueueSlice,
);
