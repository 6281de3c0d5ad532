import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';
import { sessions } from './tables.ts';

const server = useTestServer({ environment: { SESSION_TTL_DAYS: '90' } });

function findSessions(member) {
  return server.database.select().from(sessions).where(eq(sessions.userId, member.userId));
}

test('stores no plaintext token', async () => {
  const member = await server.createMember();

  const [session] = await findSessions(member);

  expect(Object.values(session)).not.toContain(member.token);
});

test('expires a session that is unused for its lifetime', async () => {
  const member = await server.createMember();
  server.now = addDays(server.now, 91);

  const response = await member.get('/account').expect(401);

  expect(response.body.code).toBe('token_expired');
});

test('extends a session that is used', async () => {
  const member = await server.createMember();
  server.now = addDays(server.now, 89);
  await member.get('/account');

  server.now = addDays(server.now, 89);

  await member.get('/account').expect(200);
});

test('does not update a recent session', async () => {
  const member = await server.createMember();
  const expectedSessions = await findSessions(member);
  server.now = addDays(server.now, 1);

  await member.get('/account').expect(200);

  expect(await findSessions(member)).toEqual(expectedSessions);
});

test('deletes expired sessions when another session starts', async () => {
  const member = await server.createMember();
  server.now = addDays(server.now, 91);

  await server.createMember();

  expect(await findSessions(member)).toEqual([]);
});
