import { beforeEach, describe, expect, test } from 'vitest';
import {
  createArtist,
  createFestival,
  createVenue,
  updateEntity,
} from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { getCatalogVersion } from '../catalog/catalogVersion.ts';

const GULLS = 'Gulls,The Tent,Friday,19:00-19:40';
const IDA = 'Ida,The Tent,Friday,20:00-20:40';
const INVALID_IDA = 'Ida,The Tent,Friday,dusk';

const server = useTestServer();
let festival;

beforeEach(async () => {
  const venue = await createVenue(server, { timeZone: 'Europe/London' });
  festival = await createFestival(server, { venueId: venue.id, stages: ['The Tent'] });
});

function postImport(body) {
  return server.editor.post(`/editor/festivals/${festival.id}/timetable-import`).send(body);
}

async function importLines(lines, options = {}) {
  const timetableText = ['Artist,Stage,Day,Time', ...lines].join('\n');
  return (await postImport({ timetableText, ...options })).body;
}

async function fetchItems(path) {
  return (await server.editor.get(path)).body.items;
}

async function fetchSlots() {
  return (await fetchItems('/performances')).flatMap(day => day.lineup);
}

describe('a first import', () => {
  test('stores each set under its festival day', async () => {
    await importLines(['Gulls,The Tent,Friday,01:30-02:00', 'Ida,The Tent,Saturday,13:00-14:00']);

    expect(await fetchItems('/performances')).toMatchObject([
      { festivalDate: '2027-05-21', lineup: [{ startAt: '2027-05-22T00:30:00.000Z' }] },
      { festivalDate: '2027-05-22', lineup: [{ startAt: '2027-05-22T12:00:00.000Z' }] },
    ]);
  });

  test('matches artists and stages by normalized name', async () => {
    const artist = await createArtist(server, { name: 'Sørlandet’s Own' });

    await importLines(["SORLANDET'S OWN,the tent,Friday,19:00"]);

    expect(await fetchSlots()).toMatchObject([{ artistId: artist.id, stage: 'The Tent' }]);
  });

  test('prefers a published artist to a draft of the same name', async () => {
    await createArtist(server, { name: 'Gulls', published: false });
    const artist = await createArtist(server, { name: 'Gulls' });

    await importLines([GULLS]);

    expect(await fetchSlots()).toMatchObject([{ artistId: artist.id }]);
  });

  test('syncs each new artist and stage once', async () => {
    const { cursor } = (await server.guest.get('/catalog/changes')).body;

    await importLines(['Gulls,Dock,Friday,19:00', 'GULLS,DOCK,Saturday,19:00']);

    const { changes } = (await server.guest.get('/catalog/changes').query({ cursor })).body;
    expect(changes).toMatchObject({
      artists: [{ name: 'Gulls' }],
      festivals: [{ stages: ['The Tent', 'Dock'] }],
    });
  });

  test('creates draft artists for a draft festival', async () => {
    festival = await createFestival(server, { published: false });

    await importLines([GULLS]);

    expect(await fetchItems('/editor/artists')).toMatchObject([{ published: false }]);
  });

  test('previews the sets and the new names', async () => {
    expect(await importLines(['Gulls,Dock,Friday,19:00'], { isDryRun: true })).toMatchObject({
      isApplied: false,
      addedCount: 1,
      addedSets: [{ artistName: 'Gulls', endAt: '2027-05-21T19:00:00.000Z', isEndInferred: true }],
      newArtistNames: ['Gulls'],
      newStageNames: ['Dock'],
    });
  });

  test('reports row errors by line number', async () => {
    expect(await importLines([GULLS, INVALID_IDA])).toMatchObject({
      isApplied: false,
      rowErrors: [{ lineNumber: 3, message: expect.stringContaining('“dusk”') }],
    });
  });

  test.each([
    ['in a dry run', [GULLS], { isDryRun: true }],
    ['with a row error', [GULLS, INVALID_IDA], {}],
  ])('writes nothing %s', async (_condition, lines, options) => {
    await importLines(lines, options);

    expect(await fetchItems('/editor/artists')).toEqual([]);
    expect(await fetchItems('/editor/performances')).toEqual([]);
  });

  test('applies the valid rows when invalid ones are skipped', async () => {
    await importLines([GULLS, INVALID_IDA], { skipInvalidRows: true });

    expect(await fetchSlots()).toHaveLength(1);
  });
});

describe('a second import', () => {
  let idaSlot;

  beforeEach(async () => {
    await importLines([GULLS, IDA]);
    [, idaSlot] = await fetchSlots();
    const member = await server.createMember();
    await member.put(`/picks/${idaSlot.id}`);
  });

  test('of the same text changes nothing', async () => {
    const previousVersion = await getCatalogVersion(server.database);

    expect(await importLines([GULLS, IDA])).toMatchObject({ isApplied: true, unchangedCount: 2 });
    expect(await getCatalogVersion(server.database)).toEqual(previousVersion);
  });

  test('keeps the slot id of a set that moves to another day', async () => {
    await importLines([GULLS, 'Ida,Dock,Saturday,13:00-13:40']);

    expect((await fetchSlots())[1]).toMatchObject({
      id: idaSlot.id,
      stage: 'Dock',
      startAt: '2027-05-22T12:00:00.000Z',
    });
  });

  test('reports a changed set with its previous schedule and its picks', async () => {
    const { changedSets } = await importLines([GULLS, 'Ida,Dock,Friday,20:10-20:50']);

    expect(changedSets).toMatchObject([
      {
        stage: 'Dock',
        startAt: '2027-05-21T19:10:00.000Z',
        previous: { stage: 'The Tent', startAt: idaSlot.startAt, endAt: idaSlot.endAt },
        pickCount: 1,
      },
    ]);
  });

  test('reports a removed set with its picks', async () => {
    const { removedSets } = await importLines([GULLS]);

    expect(removedSets).toMatchObject([{ artistName: 'Ida', pickCount: 1 }]);
  });

  test('removes a missing set although another artist’s row is skipped', async () => {
    await importLines([GULLS, 'Moss,The Tent,Friday,dusk'], { skipInvalidRows: true });

    expect(await fetchSlots()).not.toContainEqual(idaSlot);
  });

  test.each([
    ['only another day', ['Moss,The Tent,Saturday,19:00']],
    ['only another stage', ['Moss,Dock,Friday,19:00']],
    ['a skipped row of its artist', [GULLS, INVALID_IDA]],
    ['a skipped row and a new day for its artist', [GULLS, INVALID_IDA, 'Ida,Dock,Sunday,19:00']],
    ['a skipped row on its stage without an artist', [GULLS, ',The Tent,Friday,20:00-20:40']],
    ['a skipped row with another delimiter', [GULLS, IDA.replaceAll(',', ';')]],
    ['a skipped row with shifted cells', [GULLS, 'DJ set,Ida,The Tent,Friday,']],
  ])('leaves a slot alone when the text has %s', async (_content, lines) => {
    const { isApplied } = await importLines(lines, { skipInvalidRows: true });

    expect(isApplied).toBe(true);
    expect(await fetchSlots()).toContainEqual(idaSlot);
  });
});

test.each([
  ['no header', GULLS, 'We can’t find a header row'],
  ['over 2 MB in UTF-8', '바'.repeat(2 ** 20), 'The limit is 2 MB'],
  ['over the body limit', 'x'.repeat(7 * 2 ** 20), 'The limit is 2 MB'],
])('refuses a text with its cause: %s', async (_cause, timetableText, message) => {
  const response = await postImport({ timetableText }).expect(422);

  expect(response.body.message).toContain(message);
});

test('refuses too many stages in the dry run', async () => {
  const lines = Array.from({ length: 300 }, (_, index) => `Gulls,Stage ${index},Friday,19:00`);

  expect((await importLines(lines, { isDryRun: true })).message).toContain('The limit is 300');
});

test('keeps the slot id when the text is imported again after a time zone correction', async () => {
  const lines = ['Ida,The Tent,Sunday,23:00-23:40'];
  await importLines(lines);
  const [slot] = await fetchSlots();
  const [venue] = await fetchItems('/venues');
  await updateEntity(server, 'venues', venue, { timeZone: 'Asia/Seoul' }).expect(200);

  await importLines(lines);

  expect(await fetchSlots()).toMatchObject([{ id: slot.id, startAt: '2027-05-23T14:00:00.000Z' }]);
});
