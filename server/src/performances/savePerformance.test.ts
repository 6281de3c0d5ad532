import { describe, expect, test } from 'vitest';
import {
  buildFestivalSlotInput,
  buildSlotInput,
  createArtist,
  createFestival,
  createFestivalDay,
  createPerformance,
  updateEntity,
} from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const SATURDAY_TIMES = { startAt: '2027-05-22T19:00:00Z', endAt: '2027-05-22T20:00:00Z' };

const server = useTestServer();

function updatePerformance(performance, changes) {
  return updateEntity(server, 'performances', performance, changes);
}

function updateFirstSlot(performance, changes) {
  return updatePerformance(performance, { lineup: [{ ...performance.lineup[0], ...changes }] });
}

async function createGig() {
  return createPerformance(server, { lineup: [buildSlotInput(await createArtist(server))] });
}

test('refuses an end that is not later than the start', async () => {
  const performance = await createPerformance(server);

  const response = await updatePerformance(performance, { endAt: performance.startAt });

  expect(response.body.fieldErrors).toEqual({ endAt: 'The end must be later than the start' });
});

test('refuses a slot that ends after its performance', async () => {
  const response = await updateFirstSlot(await createGig(), { endAt: '2027-05-15T22:01:00Z' });

  expect(response.body.fieldErrors).toEqual({
    'lineup.0.endAt': 'This set ends after the show does',
  });
});

test('stores a time with an offset in UTC', async () => {
  const performance = await createPerformance(server, { startAt: '2027-05-15T20:00:00+02:00' });

  expect(performance.startAt).toBe('2027-05-15T18:00:00.000Z');
});

test('sets the status to changed when a published performance moves', async () => {
  const response = await updatePerformance(await createGig(), { startAt: '2027-05-15T19:30:00Z' });

  expect(response.body.status).toBe('changed');
});

test('keeps the status when a draft moves', async () => {
  const draft = await createPerformance(server, { published: false });

  const response = await updatePerformance(draft, { startAt: '2027-05-15T19:30:00Z' });

  expect(response.body.status).toBe('scheduled');
});

test('keeps the id of a moved slot', async () => {
  const performance = await createGig();

  const response = await updateFirstSlot(performance, { startAt: '2027-05-15T20:10:00Z' });

  expect(response.body.lineup).toMatchObject([
    { id: performance.lineup[0].id, startAt: '2027-05-15T20:10:00.000Z' },
  ]);
});

test('gives a slot a new id when its artist is replaced', async () => {
  const performance = await createGig();
  const replacement = await createArtist(server, { name: 'Tin Lantern' });

  const response = await updateFirstSlot(performance, { artistId: replacement.id });

  expect(response.body.lineup[0].id).not.toBe(performance.lineup[0].id);
});

describe('a festival day', () => {
  async function createFriday() {
    const slot = buildFestivalSlotInput(await createArtist(server));
    return createFestivalDay(server, await createFestival(server), [slot]);
  }

  test('spans its slots', async () => {
    expect(await createFriday()).toMatchObject({
      startAt: '2027-05-21T19:00:00.000Z',
      endAt: '2027-05-21T19:40:00.000Z',
    });
  });

  test('keeps a slot that starts before 06:00 on the next date', async () => {
    const response = await updateFirstSlot(await createFriday(), {
      startAt: '2027-05-22T01:30:00Z',
      endAt: '2027-05-22T02:30:00Z',
    });

    expect(response.body).toMatchObject({
      festivalDate: '2027-05-21',
      lineup: [{ startAt: '2027-05-22T01:30:00.000Z' }],
    });
  });

  test('passes a slot that moves to Saturday to that day, with its id', async () => {
    const friday = await createFriday();
    await updateFirstSlot(friday, SATURDAY_TIMES);

    const response = await server.guest
      .get('/performances')
      .query({ festivalId: friday.festivalId });

    expect(response.body.items).toMatchObject([
      { title: 'Low Sun: Friday', lineup: [] },
      { title: 'Low Sun: Saturday', lineup: [{ id: friday.lineup[0].id }] },
    ]);
  });

  test('refuses a slot outside the festival dates', async () => {
    const response = await updateFirstSlot(await createFriday(), {
      startAt: '2027-05-24T06:00:00Z',
      endAt: '2027-05-24T07:00:00Z',
    });

    expect(response.body.fieldErrors).toEqual({
      'lineup.0.startAt': 'This set is outside the festival’s dates',
    });
  });

  test('refuses a slot that lasts more than 24 hours', async () => {
    const response = await updateFirstSlot(await createFriday(), { endAt: '2028-05-21T19:40:00Z' });

    expect(response.body.fieldErrors).toEqual({
      'lineup.0.endAt': 'A set can last at most 24 hours',
    });
  });

  test('becomes Saturday when it moves there with its slots', async () => {
    const friday = await createFriday();

    const response = await updatePerformance(friday, {
      ...SATURDAY_TIMES,
      lineup: [{ ...friday.lineup[0], ...SATURDAY_TIMES }],
    });

    expect(response.body).toMatchObject({
      title: 'Low Sun: Saturday',
      festivalDate: '2027-05-22',
      lineup: [{ id: friday.lineup[0].id }],
    });
  });

  test('stays on the day of its slots when only its start moves', async () => {
    const friday = await createFriday();

    const response = await updatePerformance(friday, { ...SATURDAY_TIMES, festivalDate: null });

    expect(response.body).toMatchObject({ festivalDate: '2027-05-21', lineup: friday.lineup });
  });

  test('refuses a festivalDate that contradicts its start', async () => {
    const friday = await createFestivalDay(server, await createFestival(server), []);

    const response = await updatePerformance(friday, { festivalDate: '2027-05-23' });

    expect(response.body.fieldErrors).toEqual({ startAt: 'This start is on another festival day' });
  });

  test('keeps its status when its slots override a new start', async () => {
    const response = await updatePerformance(await createFriday(), {
      startAt: '2027-05-21T12:00:00Z',
    });

    expect(response.body.status).toBe('scheduled');
  });

  test('is marked as changed when it moves to another day', async () => {
    const friday = await createFriday();

    const response = await updatePerformance(friday, {
      ...SATURDAY_TIMES,
      lineup: [{ ...friday.lineup[0], ...SATURDAY_TIMES }],
    });

    expect(response.body.status).toBe('changed');
  });

  test('does not publish a draft’s slot through a newly created day', async () => {
    const friday = await createFriday();

    await updatePerformance(friday, {
      published: false,
      lineup: [{ ...friday.lineup[0], ...SATURDAY_TIMES }],
    }).expect(200);

    expect((await server.guest.get('/performances')).body.items).toEqual([]);
  });

  test('refuses a second performance for the same day', async () => {
    const response = await server.editor.post('/editor/performances').send(await createFriday());

    expect(response.body.fieldErrors).toEqual({
      startAt: 'The festival already has this day. Add the sets there.',
    });
  });
});
