import { createTestPhone } from '../../test/createTestPhone';
import { selectAlbumLayout } from '../albums/albumFeedSlice';
import { catalogApi } from '../api/catalogApi';
import { selectFavorites, selectPickedSlots, selectTickets } from '../member/memberSelectors';
import { selectNotices } from '../noticesSlice';
import { selectAppearance } from '../preferencesSlice';
import { selectPendingReminders } from '../reminders/reminderSelectors';
import { selectRecentSearches } from '../search/recentSearchesSlice';
import storedEntries from './formatVersion1.json';

// formatVersion1.json is what a phone stored. Never edit it: migrate instead.
test('opens everything that format version 1 stored', async () => {
  const phone = await createTestPhone({ deviceState: { isOnline: false } });
  Object.assign(phone.storageEntries, storedEntries);

  const state = (await phone.launchStore()).getState();

  expect({
    favorites: selectFavorites(state),
    pickedSlots: selectPickedSlots(state),
    queuedTickets: selectTickets(state),
    reminders: selectPendingReminders(state),
    notices: selectNotices(state),
    cachedArtist: catalogApi.endpoints.getArtist.select('Gulls')(state).data,
    preferences: [selectAppearance(state), selectAlbumLayout(state), selectRecentSearches(state)],
  }).toMatchObject({
    favorites: [{ target: { name: 'Gulls' } }],
    pickedSlots: [{ stage: 'Stage A' }],
    queuedTickets: [{ bookingNo: 'CM-20418' }],
    reminders: [{ fireAt: '2027-05-21T13:20:00.000Z' }],
    notices: [{ typedText: 'The map is wrong' }],
    cachedArtist: { name: 'Gulls' },
    preferences: ['light', 'list', ['club']],
  });
});
