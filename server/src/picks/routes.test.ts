import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import {
  buildFestivalSlotInput,
  buildSlotInput,
  createArtist,
  createFestival,
  createFestivalDay,
  createPerformance,
  setPublished,
  updateEntity,
} from '../../test/catalogFixtures.ts';
import { countStatuses, fetchAllItems } from '../../test/requests.ts';
import { TEST_START_TIME, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
let member, artist, festival, festivalDay, slot, otherSlot;

beforeEach(async () => {
  member = await server.createMember();
  artist = await createArtist(server);
  festival = await createFestival(server);
  festivalDay = await createFestivalDay(server, festival, [
    buildFestivalSlotInput(artist),
    buildFestivalSlotInput(artist, {
      startAt: '2027-05-21T22:00:00Z',
      endAt: '2027-05-21T22:40:00Z',
    }),
  ]);
  [slot, otherSlot] = festivalDay.lineup;
});

function putPick(lineupSlotId) {
  return member.put(`/picks/${lineupSlotId}`);
}

async function fetchSlotIds(client) {
  return (await fetchAllItems(client, '/picks')).map(pick => pick.lineupSlotId);
}

test('picks one slot of an artist who plays twice', async () => {
  await putPick(slot.id).expect(204);

  expect(await fetchAllItems(member, '/picks')).toEqual([
    { lineupSlotId: slot.id, festivalId: festival.id, createdAt: TEST_START_TIME },
  ]);
});

test('pages picks newest first', async () => {
  await putPick(slot.id);
  server.now = addMinutes(server.now, 1);
  await putPick(otherSlot.id);

  expect(await fetchSlotIds(member)).toEqual([otherSlot.id, slot.id]);
});

test('accepts concurrent PUTs of one pick', async () => {
  expect(await countStatuses(5, () => putPick(slot.id))).toEqual({ 204: 5 });
});

test('refuses a missing slot', async () => {
  const response = await putPick(randomUUID()).expect(422);

  expect(response.body.message).toContain('That set is no longer on the lineup');
});

test('refuses the slot of an unpublished artist', async () => {
  await setPublished(server, 'artists', artist, false);

  await putPick(slot.id).expect(422);
});

test('refuses a slot outside a festival', async () => {
  const gig = await createPerformance(server, { lineup: [buildSlotInput(artist)] });

  const response = await putPick(gig.lineup[0].id).expect(422);

  expect(response.body.code).toBe('not_festival_slot');
});

test('omits a pick while its festival is unpublished', async () => {
  await putPick(slot.id).expect(204);

  await setPublished(server, 'festivals', festival, false);

  expect(await fetchSlotIds(member)).toEqual([]);
});

test('lists a pick again when its festival is republished', async () => {
  await putPick(slot.id);
  await setPublished(server, 'festivals', festival, false);

  await setPublished(server, 'festivals', festival, true);

  expect(await fetchSlotIds(member)).toEqual([slot.id]);
});

test('keeps a pick that arrives while its festival is unpublished', async () => {
  await setPublished(server, 'festivals', festival, false);
  await putPick(slot.id).expect(204);

  await setPublished(server, 'festivals', festival, true);

  expect(await fetchSlotIds(member)).toEqual([slot.id]);
});

test('accepts a replayed PUT after the festival is unpublished', async () => {
  await putPick(slot.id);
  await setPublished(server, 'festivals', festival, false);

  await putPick(slot.id).expect(204);
});

test('omits the pick of a removed slot', async () => {
  await putPick(slot.id).expect(204);

  await updateEntity(server, 'performances', festivalDay, { lineup: [otherSlot] }).expect(200);

  expect(await fetchSlotIds(member)).toEqual([]);
});

test('deletes only the requested pick', async () => {
  await putPick(slot.id).expect(204);
  await putPick(otherSlot.id);

  await member.delete(`/picks/${slot.id}`).expect(204);

  expect(await fetchSlotIds(member)).toEqual([otherSlot.id]);
});

test('accepts a DELETE of a missing pick', async () => {
  await member.delete(`/picks/${randomUUID()}`).expect(204);
});

test('does not list the picks of another member', async () => {
  await putPick(slot.id).expect(204);

  expect(await fetchSlotIds(await server.createMember())).toEqual([]);
});

test('does not delete the pick of another member', async () => {
  await putPick(slot.id);
  const otherMember = await server.createMember();

  await otherMember.delete(`/picks/${slot.id}`).expect(204);

  expect(await fetchSlotIds(member)).toEqual([slot.id]);
});
