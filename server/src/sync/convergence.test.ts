import { keyBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildSlotInput,
  createAlbum,
  createArtist,
  createPerformance,
  createVenue,
  updateEntity,
} from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

const editsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom('rename', 'publish', 'unpublish', 'delete', 'duplicate'),
    entityIndex: fc.nat(11),
  }),
  { minLength: 3, maxLength: 8 },
);

/** Returns twelve entities that depend on each other, each with its editor path. */
async function createEntities() {
  const entities = [];
  for (const index of range(3)) {
    const artist = await createArtist(server, { name: `Act ${index}` });
    const venue = await createVenue(server);
    entities.push(
      ['artists', artist],
      ['venues', venue],
      ['albums', await createAlbum(server, { artistId: artist.id })],
      [
        'performances',
        await createPerformance(server, { venueId: venue.id, lineup: [buildSlotInput(artist)] }),
      ],
    );
  }
  return entities;
}

async function applyEdits(edits, entities) {
  for (const [editIndex, { action, entityIndex }] of edits.entries()) {
    const [path, entity] = entities[entityIndex];
    const url = `/editor/${path}/${entity.id}`;
    const sendRequest = {
      rename: () =>
        updateEntity(server, path, entity, {
          name: `Edit ${editIndex}`,
          title: `Edit ${editIndex}`,
        }),
      publish: () => server.editor.put(`${url}/published`).send({ published: true }),
      unpublish: () => server.editor.put(`${url}/published`).send({ published: false }),
      delete: () => server.editor.delete(url),
      duplicate: () => server.editor.post(`/editor/${path}`).send(entity),
    }[action];
    expect((await sendRequest()).status).toBeLessThan(500);
  }
}

async function syncReplica(replica, limit) {
  let page;
  do {
    page = (
      await server.guest
        .get('/catalog/changes')
        .query({ cursor: replica.cursor, limit })
        .expect(200)
    ).body;
    const { deletions = [], ...collections } = page.changes ?? {};
    Object.assign(
      replica.entitiesById,
      keyBy(Object.values(collections).flat(), entity => entity.id),
    );
    deletions.forEach(({ id }) => Reflect.deleteProperty(replica.entitiesById, id));
    replica.cursor = page.cursor;
  } while (page.hasMore);
  return replica.entitiesById;
}

test('a replica that syncs during concurrent edits equals a fresh one', { timeout: 300_000 }, () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(editsArbitrary, { minLength: 4, maxLength: 8 }),
      async editsByEditor => {
        const entities = await createEntities();
        const replica = { entitiesById: {} };
        let isEditing = true;

        const editing = Promise.all(
          editsByEditor.map(edits => applyEdits(edits, entities)),
        ).finally(() => (isEditing = false));
        while (isEditing) {
          await syncReplica(replica, 5);
        }
        await editing;

        expect(await syncReplica(replica, 5)).toEqual(await syncReplica({ entitiesById: {} }));
      },
    ),
    { seed: 20270514, numRuns: 12 },
  ),
);
