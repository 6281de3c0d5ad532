import { Agent } from 'node:http';
import { addDays } from 'date-fns';
import { difference, range } from 'es-toolkit';
import { beforeEach, expect, test, vi } from 'vitest';
import { getDatabaseName, runAdminStatement } from '../dev/databases.ts';
import { createFestival, createPerformance } from '../test/catalogFixtures.ts';
import { lockTable } from '../test/lockTable.ts';
import { startServerProcess } from '../test/serverProcess.ts';
import { useTestServer } from '../test/testServer.ts';
import { artists } from './artists/tables.ts';
import { lineupSlots } from './performances/tables.ts';
import { pushes } from './pushes/tables.ts';

const WAIT_OPTIONS = { timeout: 30_000 };
const MAX_WRITES_PER_WRITER = 500;
const MEMBER_COUNT = 5;

const server = useTestServer();
let editor;

beforeEach(async () => {
  // Server processes run on the real clock.
  server.now = new Date();
  editor = server.editor = await server.createMember({ isEditor: true });
});

function startProcess() {
  return startServerProcess(server.dependencies.config.DATABASE_URL, editor.token);
}

/** Creates artists from four writers, each until its first failure. */
async function startWriters(client) {
  const acknowledgedIds = [];
  const completion = Promise.allSettled(
    range(4).map(async () => {
      for (const index of range(MAX_WRITES_PER_WRITER)) {
        const response = await client
          .post('/editor/artists')
          .send({ name: `Act ${index}` })
          .expect(201);
        acknowledgedIds.push(response.body.id);
      }
    }),
  );
  await vi.waitUntil(() => acknowledgedIds.length >= 10, WAIT_OPTIONS);

  return async function findLostIds() {
    await completion;
    const rows = await server.database.select().from(artists);
    return difference(
      acknowledgedIds,
      rows.map(row => row.id),
    );
  };
}

/** Returns a function that cancels a show which MEMBER_COUNT members with a device favorite. */
async function prepareCancellation() {
  const performance = await createPerformance(server, {
    startAt: addDays(server.now, 2),
    endAt: addDays(server.now, 3),
  });
  for (const index of range(MEMBER_COUNT)) {
    const member = await server.createMember();
    await member.put(`/favorites/performance/${performance.id}`).expect(204);
    await member
      .post('/devices')
      .send({ deviceToken: String(index).repeat(64), platform: 'android' })
      .expect(204);
  }
  return client =>
    client
      .put(`/editor/performances/${performance.id}`)
      .send({ ...performance, status: 'cancelled' })
      .expect(200);
}

/** Ends every database connection, and refuses new ones until `action` resolves. */
async function runDuringOutage(action) {
  const databaseName = getDatabaseName(server.dependencies.config.DATABASE_URL);
  await runAdminStatement(`alter database ${databaseName} allow_connections false`);
  await runAdminStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );
  const result = await action();
  await runAdminStatement(`alter database ${databaseName} allow_connections true`);
  return result;
}

/** Sends SIGTERM while a request on a keep-alive connection is open. */
async function terminateDuringRequest() {
  const { client, sendSignal } = await startProcess();
  const lock = await lockTable(server, 'artists');
  const request = client
    .post('/editor/artists')
    .agent(new Agent({ keepAlive: true }))
    .send({ name: 'Ada Fern' });
  const response = Promise.resolve(request);
  await lock.waitForBlockedWriter();

  const exitCode = sendSignal('SIGTERM');
  await vi.waitFor(() => expect(client.get('/health')).rejects.toThrow(), WAIT_OPTIONS);
  await lock.release();
  return { response: await response, exitCode: await exitCode };
}

function waitForPushes() {
  return vi.waitUntil(() => server.database.$count(pushes), WAIT_OPTIONS);
}

test('loses no acknowledged write when the process is killed', async () => {
  const { client, sendSignal } = await startProcess();
  const findLostIds = await startWriters(client);

  await sendSignal('SIGKILL');

  expect(await findLostIds()).toEqual([]);
});

test('applies nothing of an import that is killed after writing its slots', async () => {
  const festival = await createFestival(server);
  const { client, sendSignal } = await startProcess();
  const lock = await lockTable(server, 'catalog_changes');
  const timetableText = 'artist,stage,day,time\nAda Fern,Tent,Friday,19:00-20:00';
  const request = Promise.allSettled([
    client.post(`/editor/festivals/${festival.id}/timetable-import`).send({ timetableText }),
  ]);
  await lock.waitForBlockedWriter();

  await sendSignal('SIGKILL');
  await Promise.all([lock.release(), request]);

  expect([
    await server.database.$count(artists),
    await server.database.$count(lineupSlots),
  ]).toEqual([0, 0]);
});

test('gives each device one push after a kill during the fan-out', async () => {
  const cancelShow = await prepareCancellation();
  const { client, sendSignal } = await startProcess();
  await client.get('/health').expect(204);
  const lock = await lockTable(server, 'pushes');
  await cancelShow(client);
  await lock.waitForBlockedWriter();
  await sendSignal('SIGKILL');
  await lock.release();

  await startProcess();

  expect(await waitForPushes()).toBe(MEMBER_COUNT);
});

test('gives each device one push with two processes', async () => {
  const cancelShow = await prepareCancellation();
  const processes = await Promise.all([startProcess(), startProcess()]);

  await cancelShow(processes[0].client);
  await waitForPushes();
  await Promise.all(processes.map(({ sendSignal }) => sendSignal('SIGTERM')));

  expect(await server.database.$count(pushes)).toBe(MEMBER_COUNT);
});

test('serves a write through one process from the other at once', async () => {
  const [writer, reader] = await Promise.all([startProcess(), startProcess()]);
  await reader.client.get('/artists').expect(200);

  await writer.client
    .post('/editor/artists')
    .send({ name: 'Ada Fern', published: true })
    .expect(201);

  expect((await reader.client.get('/artists')).body.items).toMatchObject([{ name: 'Ada Fern' }]);
});

test('loses no acknowledged write in a database outage', async () => {
  const { client } = await startProcess();
  const findLostIds = await startWriters(client);

  await runDuringOutage(() => client.get('/health'));

  expect(await findLostIds()).toEqual([]);
});

test('answers 503 during a database outage', async () => {
  const { client } = await startProcess();

  const response = await runDuringOutage(() => client.get('/health'));

  expect(response.status).toBe(503);
});

test('accepts writes again after a database outage under load', async () => {
  const { client } = await startProcess();
  await startWriters(client);
  await runDuringOutage(() => client.get('/health'));

  const response = await client.post('/editor/artists').send({ name: 'Ada Fern' });

  expect(response.status).toBe(201);
});

test('answers an open request before exiting on SIGTERM', async () => {
  const { response, exitCode } = await terminateDuringRequest();

  expect([response.status, exitCode]).toEqual([201, 0]);
});

test('closes a keep-alive connection with its open request on SIGTERM', async () => {
  const { response } = await terminateDuringRequest();

  expect(response.headers.connection).toBe('close');
});
