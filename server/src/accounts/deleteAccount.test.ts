import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildFeedbackInput, postRegistration, TEST_EMAIL } from '../../test/accountFixtures.ts';
import {
  buildFestivalSlotInput,
  createArtist,
  createFestival,
  createFestivalDay,
} from '../../test/catalogFixtures.ts';
import { fetchAllItems } from '../../test/requests.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function createMemberWithData() {
  const member = await server.createMember();
  const artist = await createArtist(server);
  await member.put(`/favorites/artist/${artist.id}`).expect(204);
  await member
    .post('/devices')
    .send({ deviceToken: randomUUID(), platform: 'android' })
    .expect(204);
  // Publishing a favorite artist's set adds a notification.
  const festivalDay = await createFestivalDay(server, await createFestival(server), [
    buildFestivalSlotInput(artist),
  ]);
  await member.put(`/picks/${festivalDay.lineup[0].id}`).expect(204);
  await member
    .put(`/tickets/${randomUUID()}`)
    .send({ performanceId: festivalDay.id, seatText: '' })
    .expect(200);
  return member;
}

async function countRows(tableName, userId) {
  const statement = `select from ${tableName} where user_id = $1`;
  return (await server.database.$client.query(statement, [userId])).rowCount;
}

test.each(['favorites', 'picks', 'tickets', 'devices', 'notifications', 'sessions'])(
  'deletes the member’s %s',
  async tableName => {
    const member = await createMemberWithData();
    expect(await countRows(tableName, member.userId)).toBe(1);

    await member.delete('/account').expect(204);

    expect(await countRows(tableName, member.userId)).toBe(0);
  },
);

test('keeps other accounts', async () => {
  const member = await server.createMember();

  await member.delete('/account').expect(204);

  await server.editor.get('/account').expect(200);
});

test('detaches the member’s feedback', async () => {
  const member = await server.createMember({ email: TEST_EMAIL });
  await member.post('/feedback').send(buildFeedbackInput({ contactOk: true }));

  await member.delete('/account');

  expect(await fetchAllItems(server.editor, '/editor/feedback')).toMatchObject([
    { userId: null, email: null },
  ]);
});

test('allows a new registration with the same address', async () => {
  const { token } = (await postRegistration(server)).body;

  await server.createClient(token).delete('/account');

  await postRegistration(server).expect(200);
});
