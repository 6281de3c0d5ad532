import { screen } from '@testing-library/react-native';
import { DEEP_LINK_PREFIX } from '../../domain/deepLinks';
import {
  buildArtist,
  buildFestival,
  buildFestivalDay,
  buildPerformance,
  buildTicket,
} from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { launchApp } from '../../test/renderApp';
import { buildPickedSlot, findWidgetContent } from '../../test/widgetSnapshots';
import { togglePick } from '../member/memberThunks';
import { enqueueWrite } from '../writeQueue/writeQueueSlice';

const SLOT = buildPickedSlot({ artistId: 'artist-2' });
const CATALOG = {
  artists: [buildArtist({ id: 'artist-2', name: 'Velvet Static' })],
  festivals: [buildFestival()],
  performances: [
    buildPerformance(),
    buildPerformance({
      id: 'performance-2',
      title: 'Tuesday Session',
      startAt: '2027-05-18T19:00:00.000Z',
      endAt: '2027-05-18T21:00:00.000Z',
    }),
    buildFestivalDay({ lineup: [SLOT] }),
  ],
};

/** Returns the content of the `kind` widget after a member has added a ticket and a pick and quit. */
async function prepareWidget(kind) {
  const phone = await createTestPhone({ catalog: CATALOG, user: {} });
  const store = await phone.launchStore();
  store.dispatch(enqueueWrite({ kind: 'saveTicket', ticket: buildTicket() }));
  store.dispatch(togglePick(SLOT, 'festival-1'));
  await jest.advanceTimersByTimeAsync(2000);
  store.closeStore();
  return {
    content: findWidgetContent(JSON.parse(phone.device.getState().widgetSnapshotJson), kind),
    openUrl: url => launchApp(phone, url.replace(DEEP_LINK_PREFIX, '')),
  };
}

test.each([
  ['today', 'Friday Session', 'Tuesday Session'],
  ['week', 'Tuesday Session', 'Friday Session'],
])('the %s widget opens the calendar on the day of %s', async (kind, listedTitle, otherTitle) => {
  const { content, openUrl } = await prepareWidget(kind);

  await openUrl(content.url);

  expect(screen.getByText(listedTitle)).toBeOnTheScreen();
  expect(screen.queryByText(otherTitle)).not.toBeOnTheScreen();
});

test.each([
  ['tickets', 'My tickets', 'Friday Session'],
  ['timetable', 'My timetable', 'Velvet Static'],
  ['festivals', 'Festivals', 'Specials'],
])('the %s widget opens %s', async (kind, heading, expectedText) => {
  const { content, openUrl } = await prepareWidget(kind);

  await openUrl(content.url);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['today', 'Friday Session'],
  ['week', 'Tuesday Session'],
  ['festivals', 'Low Sun Festival'],
])('a row of the %s widget opens %s', async (kind, heading) => {
  const { content, openUrl } = await prepareWidget(kind);

  await openUrl(content.rows[0].url);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
