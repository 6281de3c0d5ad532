import { beforeEach, expect, test } from 'vitest';
import {
  buildFestivalSlotInput,
  createArtist,
  createFestival,
  createFestivalDay,
  updateEntity,
} from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
let festival;
let friday;

beforeEach(async () => {
  festival = await createFestival(server, { stages: ['River Stage', 'The Tent'] });
  friday = await createFestivalDay(server, festival, [
    buildFestivalSlotInput(await createArtist(server)),
  ]);
});

async function fetchFriday() {
  return (await server.guest.get(`/performances/${friday.id}`)).body;
}

test('renames the days with the festival', async () => {
  await updateEntity(server, 'festivals', festival, { name: 'High Moon' });

  expect((await fetchFriday()).title).toBe('High Moon: Friday');
});

test('shows the festival poster on a day without one', async () => {
  await updateEntity(server, 'festivals', festival, { posterUrl: 'https://example.com/sun.jpg' });

  expect((await fetchFriday()).posterUrl).toBe('https://example.com/sun.jpg');
});

test('gives an editor a day without the inherited poster, so that a save does not store it', async () => {
  await updateEntity(server, 'festivals', festival, { posterUrl: 'https://example.com/sun.jpg' });

  const response = await server.editor.get(`/editor/performances/${friday.id}/detail`);

  expect(response.body.entity.posterUrl).toBeNull();
});

test('moves slots to a renamed stage', async () => {
  await updateEntity(server, 'festivals', festival, { stages: ['Main Stage', 'The Tent'] });

  expect((await fetchFriday()).lineup).toMatchObject([{ stage: 'Main Stage' }]);
});

test('refuses to remove a stage that has slots', async () => {
  const response = await updateEntity(server, 'festivals', festival, { stages: ['The Tent'] });

  expect(response.body.fieldErrors.stages).toContain('“River Stage” still has sets');
});

test('refuses dates that exclude an existing day', async () => {
  const response = await updateEntity(server, 'festivals', festival, { startDate: '2027-05-22' });

  expect(response.body.fieldErrors.startDate).toContain('“Low Sun: Friday” would be outside');
});
