import { addMinutes } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import {
  buildFestivalSlotInput,
  createArtist,
  createFestival,
  createFestivalDay,
  setPublished,
  updateEntity,
} from '../../test/catalogFixtures.ts';
import {
  createFollower,
  createPickOwner,
  createTicketHolder,
  fetchNotifications,
  updatePerformance,
} from '../../test/notificationFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { picks } from '../picks/tables.ts';
import { pruneNotificationData } from './scheduledTasks.ts';

const DAY_MINUTES = 24 * 60;

const server = useTestServer();
let festival, day, opener, headliner, openerSlot, headlinerSlot;

beforeEach(async () => {
  festival = await createFestival(server, { stages: ['River Stage', 'Boathouse'] });
  opener = await createArtist(server, { name: 'Night Bus' });
  headliner = await createArtist(server, { name: 'Paper Harbor' });
  day = await createFestivalDay(server, festival, [
    buildFestivalSlotInput(opener),
    shiftSlot(buildFestivalSlotInput(headliner), 120),
  ]);
  [openerSlot, headlinerSlot] = day.lineup;
});

function shiftSlot(slot, minuteCount) {
  return {
    ...slot,
    startAt: addMinutes(slot.startAt, minuteCount).toISOString(),
    endAt: addMinutes(slot.endAt, minuteCount).toISOString(),
  };
}

function saveLineup(lineup) {
  return updatePerformance(server, day, { lineup });
}

test('gives a member who picked a moved set that set’s times only', async () => {
  const member = await createPickOwner(server, openerSlot);

  await saveLineup([shiftSlot(openerSlot, 10), shiftSlot(headlinerSlot, 30)]);

  expect(await fetchNotifications(member)).toMatchObject([
    {
      title: 'Low Sun',
      body: 'New set time for Night Bus.',
      subjectType: 'festival',
      subjectId: festival.id,
      startAt: '2027-05-21T19:10:00.000Z',
      previousStartAt: '2027-05-21T19:00:00.000Z',
    },
  ]);
});

test.each([
  ['favorited another act', () => createFollower(server, { artist: headliner })],
  ['picked another set', () => createPickOwner(server, headlinerSlot)],
])('does not notify a member who %s when the day’s first set moves', async (_, createMember) => {
  const member = await createMember();
  const movedSlot = shiftSlot(openerSlot, -60);

  await updatePerformance(server, day, {
    startAt: movedSlot.startAt,
    lineup: [movedSlot, headlinerSlot],
  });

  expect(await fetchNotifications(member)).toEqual([]);
});

test('notifies a member whose picked act is replaced', async () => {
  const member = await createPickOwner(server, openerSlot);

  await saveLineup([{ ...openerSlot, artistId: headliner.id }, headlinerSlot]);

  expect(await fetchNotifications(member)).toMatchObject([
    { kind: 'lineup_changed', body: 'Night Bus left the lineup.' },
  ]);
});

test('prunes only the picks of removed sets', async () => {
  await createPickOwner(server, openerSlot);
  await createPickOwner(server, headlinerSlot);
  await saveLineup([headlinerSlot]);

  await pruneNotificationData(server.dependencies);

  expect(await server.database.select().from(picks)).toMatchObject([
    { lineupSlotId: headlinerSlot.id },
  ]);
});

test('merges the changes to several followed acts into one notification', async () => {
  const member = await createFollower(server, { artist: [opener, headliner], performance: day });

  await saveLineup([shiftSlot(openerSlot, 10), shiftSlot(headlinerSlot, 10)]);

  expect(await fetchNotifications(member)).toMatchObject([
    { body: 'Sets changed for Night Bus and Paper Harbor.', startAt: null },
  ]);
});

test('notifies a ticket holder of all changes at once', async () => {
  const member = await createTicketHolder(server, day);

  await saveLineup([shiftSlot(headlinerSlot, 10)]);

  expect(await fetchNotifications(member)).toMatchObject([
    { body: 'Night Bus left the lineup. New set time for Paper Harbor.' },
  ]);
});

test('reports a set that moves to another day as one move', async () => {
  const member = await createFollower(server, { artist: opener });

  await saveLineup([shiftSlot(openerSlot, DAY_MINUTES), headlinerSlot]);

  expect(await fetchNotifications(member)).toMatchObject([
    { kind: 'time_changed', startAt: '2027-05-22T19:00:00.000Z' },
  ]);
});

test('names the stage that a set moved to', async () => {
  const member = await createPickOwner(server, openerSlot);

  await saveLineup([{ ...openerSlot, stage: 'Boathouse' }, headlinerSlot]);

  expect(await fetchNotifications(member)).toMatchObject([
    { body: 'Night Bus moved to Boathouse.', previousStartAt: null },
  ]);
});

test('does not notify of a renamed stage', async () => {
  const member = await createPickOwner(server, openerSlot);

  const stages = ['Riverside Stage', 'Boathouse'];
  await updateEntity(server, 'festivals', festival, { stages }).expect(200);

  expect(await fetchNotifications(member)).toEqual([]);
});

test('does not notify of a correction to a set that ended', async () => {
  const member = await createPickOwner(server, openerSlot);
  server.now = new Date(headlinerSlot.startAt);

  await saveLineup([shiftSlot(openerSlot, 10), headlinerSlot]);

  expect(await fetchNotifications(member)).toEqual([]);
});

test('notifies a member who picked a set of a cancelled day', async () => {
  const member = await createPickOwner(server, openerSlot);

  await updatePerformance(server, day, { status: 'cancelled' });

  expect(await fetchNotifications(member)).toMatchObject([
    { kind: 'cancelled', subjectType: 'performance', subjectId: day.id },
  ]);
});

test('announces a new festival of several days once', async () => {
  const member = await createFollower(server, { artist: [opener, headliner] });
  const draft = await createFestival(server, { name: 'High Tide', published: false });
  await createFestivalDay(server, draft, [buildFestivalSlotInput(opener)]);
  const saturdaySlot = shiftSlot(buildFestivalSlotInput(headliner), DAY_MINUTES);
  await server.editor
    .post('/editor/performances')
    .send({
      ...shiftSlot(day, DAY_MINUTES),
      festivalId: draft.id,
      festivalDate: null,
      lineup: [saturdaySlot],
    })
    .expect(201);

  await setPublished(server, 'festivals', draft, true);

  expect(await fetchNotifications(member)).toMatchObject([
    { title: 'High Tide', body: 'New show at Riverside Park with Paper Harbor and Night Bus.' },
  ]);
});
