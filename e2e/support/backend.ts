import { addDays, addMinutes, nextFriday, startOfMinute } from 'date-fns';
import { createTestLogins } from '../../dev/commands/createTestLogins';
import { createTemporaryDatabase } from '../../dev/commands/databases';
import { sendRequest } from '../../dev/commands/sendRequest';
import { startApiServer } from '../../dev/commands/startApiServer';
import { getLocalDate } from '../../domain/dates';

/** Returns the instant `minutes` after the start of the current minute. */
export function getInstantInMinutes(minutes) {
  return addMinutes(startOfMinute(Date.now()), minutes).toISOString();
}

/** Returns helpers for the real server at `server.apiUrl`. Entities are created published. */
export async function connectBackend(server) {
  const { editorToken, memberToken } = await createTestLogins(server);

  function createClient(token) {
    return (method, path, body) => sendRequest(server.apiUrl, { method, path, body, token });
  }

  /** An account is `{ token, user, sendRequest(method, path, body) }`. */
  async function loadAccount(token) {
    return {
      token,
      user: await createClient(token)('GET', '/account'),
      sendRequest: createClient(token),
    };
  }

  const editor = await loadAccount(editorToken);
  const createEntity = (path, fields) =>
    editor.sendRequest('POST', `/editor/${path}`, { published: true, ...fields });
  const createArtist = (name, fields) =>
    createEntity('artists', { name, genre: 'Indie', ...fields });
  const createVenue = (name, fields) =>
    createEntity('venues', {
      name,
      addressText: '1 Dock Road',
      lat: 53.4,
      lng: -3,
      timeZone: 'UTC',
      ...fields,
    });

  return {
    ...server,
    editor,
    sampleMember: await loadAccount(memberToken),
    createEntity,
    createArtist,
    createVenue,

    async createMember() {
      const login = {
        email: `${crypto.randomUUID()}@example.com`,
        password: 'correct horse',
        displayName: 'Member',
      };
      const { token } = await createClient()('POST', '/auth/register', login);
      return { ...login, ...(await loadAccount(token)) };
    },

    /** By default a gig that starts in two hours. */
    async createPerformance(title, fields = {}) {
      const startAt = fields.startAt ?? getInstantInMinutes(120);
      const venueId = fields.venueId ?? (await createVenue('The Boiler Hall')).id;
      return createEntity('performances', {
        title,
        type: 'gig',
        venueId,
        startAt,
        endAt: addMinutes(startAt, 180).toISOString(),
        ...fields,
      });
    },

    updatePerformance: (performance, changes) =>
      editor.sendRequest('PUT', `/editor/performances/${performance.id}`, {
        ...performance,
        ...changes,
      }),

    /** By default from next Friday to Sunday. */
    async createFestival(name, fields = {}) {
      const friday = nextFriday(addDays(Date.now(), 1));
      const venueId = fields.venueId ?? (await createVenue('Riverside Park')).id;
      return createEntity('festivals', {
        name,
        venueId,
        startDate: getLocalDate(friday),
        endDate: getLocalDate(addDays(friday, 2)),
        ...fields,
      });
    },

    /** Each of `rows` is `artist,stage,day,start,end`. */
    importTimetable: (festival, rows) =>
      editor.sendRequest('POST', `/editor/festivals/${festival.id}/timetable-import`, {
        timetableText: ['artist,stage,day,start,end', ...rows].join('\n'),
      }),
  };
}

/** Runs `runTests` against a server on its own temporary database. */
export async function withBackend(runTests) {
  const database = await createTemporaryDatabase();
  const server = await startApiServer({ port: 0, databaseUrl: database.databaseUrl });
  try {
    await runTests(await connectBackend(server));
  } finally {
    await server.stopProcess();
    await database.dropDatabase();
  }
}
