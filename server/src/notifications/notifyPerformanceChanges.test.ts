import { beforeEach, expect, test } from 'vitest';
import {
  buildSlotInput,
  createArtist,
  createPerformance,
  createVenue,
  setPublished,
} from '../../test/catalogFixtures.ts';
import {
  createFollower,
  createTicketHolder,
  fetchNotifications,
  updatePerformance,
} from '../../test/notificationFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const NEW_START_AT = '2027-05-15T19:30:00.000Z';

const server = useTestServer();
let artist, venue, performance, member;

beforeEach(async () => {
  artist = await createArtist(server, { photoUrl: 'https://example.com/artist.jpg' });
  venue = await createVenue(server);
  performance = await createShow();
  member = await createFollower(server, { artist, venue, performance });
});

function createShow(fields = {}) {
  const lineup = [buildSlotInput(artist)];
  return createPerformance(server, { venueId: venue.id, lineup, ...fields });
}

test('notifies once a member who favorited the show, its artist and its venue', async () => {
  await updatePerformance(server, performance, { startAt: NEW_START_AT });

  expect(await fetchNotifications(member)).toEqual([
    {
      id: expect.any(String),
      kind: 'time_changed',
      title: 'Friday Session',
      body: 'The start time changed.',
      subjectType: 'performance',
      subjectId: performance.id,
      imageUrl: artist.photoUrl,
      startAt: NEW_START_AT,
      previousStartAt: performance.startAt,
      createdAt: expect.any(String),
      isRead: false,
    },
  ]);
});

test.each([
  ['favorited the show', () => createFollower(server, { performance })],
  ['favorited its artist', () => createFollower(server, { artist })],
  ['favorited its venue', () => createFollower(server, { venue })],
  ['holds a ticket', () => createTicketHolder(server, performance)],
])('notifies a member who %s of a cancellation', async (_, createRecipient) => {
  const recipient = await createRecipient();

  await updatePerformance(server, performance, { status: 'cancelled' });

  expect(await fetchNotifications(recipient)).toMatchObject([{ kind: 'cancelled' }]);
});

test('does not notify a follower of another artist', async () => {
  const otherMember = await createFollower(server, { artist: await createArtist(server) });

  await updatePerformance(server, performance, { status: 'cancelled' });

  expect(await fetchNotifications(otherMember)).toEqual([]);
});

test.each([
  [{ endAt: '2027-05-15T23:00:00Z' }, 'The end time changed.'],
  [{ status: 'changed' }, 'This show’s details changed.'],
  [{ lineup: [] }, 'Paper Harbor left the lineup.'],
  [{ lineup: [], startAt: NEW_START_AT }, 'Paper Harbor left the lineup. The start time changed.'],
])('describes the change %j as “%s”', async (changes, body) => {
  await updatePerformance(server, performance, changes);

  expect(await fetchNotifications(member)).toMatchObject([{ body }]);
});

test('gives the times of the one set that moved', async () => {
  const [slot] = performance.lineup;

  await updatePerformance(server, performance, { lineup: [{ ...slot, startAt: NEW_START_AT }] });

  expect(await fetchNotifications(member)).toMatchObject([
    { startAt: NEW_START_AT, previousStartAt: slot.startAt },
  ]);
});

test('notifies when a cancelled show is scheduled again', async () => {
  await updatePerformance(server, performance, { status: 'cancelled' });

  await updatePerformance(server, performance, { status: 'scheduled' });

  expect((await fetchNotifications(member))[0].body).toBe('This show is back on.');
});

test('does not notify of a time change to a cancelled show', async () => {
  const cancelledShow = await updatePerformance(server, performance, { status: 'cancelled' });

  await updatePerformance(server, cancelledShow, { startAt: NEW_START_AT });

  expect(await fetchNotifications(member)).toMatchObject([{ kind: 'cancelled' }]);
});

test('notifies of a new show when its draft is published', async () => {
  const draft = await createShow({ published: false });

  await setPublished(server, 'performances', draft, true);

  expect(await fetchNotifications(member)).toMatchObject([
    { kind: 'new_show', body: 'New show at Club Meridian with Paper Harbor.', subjectId: draft.id },
  ]);
});

test.each([
  ['a typo fix', () => ({ title: 'Friday Sessions' })],
  ['an unchanged save', () => ({})],
  ['the same lineup saved without slot ids', () => ({ lineup: [buildSlotInput(artist)] })],
  ['a draft edit', () => ({ published: false, startAt: NEW_START_AT })],
])('does not notify of %s', async (_, getChanges) => {
  await updatePerformance(server, performance, getChanges());

  expect(await fetchNotifications(member)).toEqual([]);
});

test('does not notify of a change to a show that ended', async () => {
  server.now = new Date(performance.endAt);

  await updatePerformance(server, performance, { startAt: NEW_START_AT });

  expect(await fetchNotifications(member)).toEqual([]);
});

test('does not notify of a past show that is added', async () => {
  server.now = new Date(performance.endAt);

  await createShow();

  expect(await fetchNotifications(member)).toEqual([]);
});

test.each([
  ['performances', () => performance],
  ['artists', () => artist],
  ['venues', () => venue],
])('does not notify when one of the %s is published again', async (path, getEntity) => {
  await setPublished(server, path, getEntity(), false);

  await setPublished(server, path, getEntity(), true);

  expect(await fetchNotifications(member)).toEqual([]);
});

test('notifies on republication of a time that changed in the draft', async () => {
  await updatePerformance(server, performance, { published: false, startAt: NEW_START_AT });

  await setPublished(server, 'performances', performance, true);

  expect(await fetchNotifications(member)).toMatchObject([
    { kind: 'time_changed', previousStartAt: performance.startAt },
  ]);
});

test('notifies when a draft artist in the lineup is first published', async () => {
  const draftArtist = await createArtist(server, { name: 'Night Bus', published: false });
  const lineup = [...performance.lineup, buildSlotInput(draftArtist)];
  await updatePerformance(server, performance, { lineup });

  await setPublished(server, 'artists', draftArtist, true);

  expect(await fetchNotifications(member)).toMatchObject([
    { kind: 'lineup_changed', body: 'Night Bus joined the lineup.' },
  ]);
});
