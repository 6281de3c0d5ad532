import { expect, test } from 'vitest';
import {
  buildFestivalSlotInput,
  createArtist,
  createFestival,
  createFestivalDay,
  createPerformance,
} from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function getMemberCounts(performance) {
  return (await server.editor.get(`/editor/performances/${performance.id}/member-counts`)).body;
}

test('counts a member with two tickets once', async () => {
  const performance = await createPerformance(server);
  const member = await server.createMember();
  for (const seatText of ['A1', 'A2']) {
    await member
      .put(`/tickets/${crypto.randomUUID()}`)
      .send({ performanceId: performance.id, seatText });
  }

  expect(await getMemberCounts(performance)).toEqual({ ticketHolderCount: 1, pickerCount: 0 });
});

test('counts a member with two picks once', async () => {
  const slot = buildFestivalSlotInput(await createArtist(server));
  const day = await createFestivalDay(server, await createFestival(server), [slot, slot]);
  const member = await server.createMember();
  for (const { id } of day.lineup) {
    await member.put(`/picks/${id}`);
  }

  expect(await getMemberCounts(day)).toEqual({ ticketHolderCount: 0, pickerCount: 1 });
});
