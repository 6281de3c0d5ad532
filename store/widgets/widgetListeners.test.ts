import {
  buildFestival,
  buildFestivalDay,
  buildPerformance,
  buildTicket,
  buildVenue,
} from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { buildPickedSlot, findWidgetContent } from '../../test/widgetSnapshots';
import { togglePick } from '../member/memberThunks';
import { updatePreferences } from '../preferencesSlice';
import { signOut } from '../session/sessionThunks';
import { requestSync } from '../sync/syncSlice';
import { enqueueWrite } from '../writeQueue/writeQueueSlice';

const SLOT = buildPickedSlot();
const CATALOG = {
  venues: [buildVenue(), buildVenue({ id: 'venue-2', city: 'Northgate' })],
  festivals: [buildFestival()],
  performances: [buildPerformance(), buildFestivalDay({ lineup: [SLOT] })],
};

function waitForWrite() {
  return jest.advanceTimersByTimeAsync(2000);
}

async function launchMemberPhone() {
  const phone = await createTestPhone({ catalog: CATALOG, user: {} });
  const writeSnapshot = jest.spyOn(phone.services.widgetWriter, 'writeSnapshot');
  const store = await phone.launchStore();
  await waitForWrite();
  return {
    ...phone,
    writeSnapshot,
    getContent: kind =>
      findWidgetContent(JSON.parse(phone.device.getState().widgetSnapshotJson), kind),
    async dispatchAction(action) {
      await store.dispatch(action);
      await waitForWrite();
    },
  };
}

function saveTicket(fields) {
  return enqueueWrite({ kind: 'saveTicket', ticket: buildTicket(fields) });
}

test('writes nothing during the cold start', async () => {
  const phone = await createTestPhone({ catalog: CATALOG });

  await phone.launchStore();
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.device.getState().widgetSnapshotJson).toBeNull();
});

test('writes the synced shows after launch', async () => {
  const phone = await launchMemberPhone();

  expect(phone.getContent('today').rows).toMatchObject([{ title: 'Friday Session' }]);
});

test('writes the cached shows when the server never answers', async () => {
  const phone = await launchMemberPhone();
  phone.device.setState({ widgetSnapshotJson: null });
  phone.network.handleRequest = () => new Promise(() => undefined);

  await phone.launchStore();
  await waitForWrite();

  expect(phone.getContent('today').rows).toHaveLength(1);
});

test('removes a show that a sync reports as cancelled', async () => {
  const phone = await launchMemberPhone();
  Object.assign(phone.server.catalog.performances[0], { status: 'cancelled' });

  await phone.dispatchAction(requestSync());

  expect(phone.getContent('today').rows).toEqual([]);
});

test('does not write an unchanged snapshot again', async () => {
  const phone = await launchMemberPhone();

  await phone.dispatchAction(requestSync());

  expect(phone.writeSnapshot).toHaveBeenCalledTimes(1);
});

test('rewrites the times on returning to the foreground in another time zone', async () => {
  const phone = await launchMemberPhone();
  phone.network.handleRequest = () => new Promise(() => undefined);
  setTimeZone('Europe/Berlin');

  phone.device.foregroundEvents.emit();
  await waitForWrite();

  expect(phone.getContent('today').rows[0].label).toBe('21:30');
});

test('follows the chosen city', async () => {
  const phone = await launchMemberPhone();

  await phone.dispatchAction(updatePreferences({ city: 'Northgate' }));

  expect(phone.getContent('today').rows).toEqual([]);
});

test('shows a pick that was made offline', async () => {
  const phone = await launchMemberPhone();
  phone.device.setState({ isOnline: false });

  await phone.dispatchAction(togglePick(SLOT, 'festival-1'));

  expect(phone.getContent('timetable').rows).toMatchObject([{ title: 'Paper Harbor' }]);
});

test('keeps the session token, booking number and note out of the snapshot', async () => {
  const phone = await launchMemberPhone();

  await phone.dispatchAction(saveTicket({ bookingNo: 'BK-48213', note: 'Door code' }));

  const { widgetSnapshotJson, sessionToken } = phone.device.getState();
  expect(widgetSnapshotJson).toContain('Standing');
  for (const secret of [sessionToken, 'BK-48213', 'Door code']) {
    expect(widgetSnapshotJson).not.toContain(secret);
  }
});

test.each([
  ['tickets', saveTicket()],
  ['timetable', togglePick(SLOT, 'festival-1')],
])('signing out clears the %s widget', async (kind, memberAction) => {
  const phone = await launchMemberPhone();
  await phone.dispatchAction(memberAction);
  expect(phone.getContent(kind).rows).toHaveLength(1);

  await phone.dispatchAction(signOut());

  expect(phone.getContent(kind)).toMatchObject({
    rows: [],
    message: expect.stringMatching(/^Sign in/),
  });
});

test('retries a failed write at the next trigger', async () => {
  const phone = await launchMemberPhone();
  phone.writeSnapshot.mockRejectedValueOnce(new Error('No space left'));
  await phone.dispatchAction(updatePreferences({ city: 'Northgate' }));
  expect(phone.getContent('today').rows).toHaveLength(1);

  await phone.dispatchAction(requestSync());

  expect(phone.getContent('today').rows).toEqual([]);
});
