import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPerformance, setPublished, updateEntity } from '../../test/catalogFixtures.ts';
import { fetchAllItems } from '../../test/requests.ts';
import { TEST_START_TIME, useTestServer } from '../../test/testServer.ts';
import { tickets } from './tables.ts';

const TICKET_ID = randomUUID();
const server = useTestServer();
let member, performance;

beforeEach(async () => {
  member = await server.createMember();
  performance = await createPerformance(server);
});

function putTicket(client, fields = {}, id = TICKET_ID) {
  return client
    .put(`/tickets/${id}`)
    .send({ performanceId: performance.id, seatText: 'Row C', ...fields });
}

function fetchTickets(client) {
  return fetchAllItems(client, '/tickets');
}

function deletePerformance() {
  return server.editor.delete(`/editor/performances/${performance.id}`).expect(204);
}

test('returns the ticket with its performance', async () => {
  const response = await putTicket(member, { bookingNo: 'A-1042' }).expect(200);

  expect(response.body).toEqual({
    id: TICKET_ID,
    performanceId: performance.id,
    seatText: 'Row C',
    bookingNo: 'A-1042',
    note: null,
    createdAt: TEST_START_TIME,
    performance: {
      title: performance.title,
      startAt: performance.startAt,
      endAt: performance.endAt,
      status: 'scheduled',
      venueName: 'Club Meridian',
      artworkUrl: null,
      isListed: true,
    },
  });
});

test('changes nothing on a replayed PUT', async () => {
  const { body: ticket } = await putTicket(member);
  server.now = addMinutes(server.now, 1);

  await putTicket(member).expect(200);

  expect(await fetchTickets(member)).toEqual([ticket]);
});

test('clears a field that a later PUT omits', async () => {
  await putTicket(member, { note: 'Bring ID' }).expect(200);

  expect((await putTicket(member)).body.note).toBeNull();
});

test('pages tickets newest first', async () => {
  await putTicket(member, { seatText: 'Older' });
  server.now = addMinutes(server.now, 1);
  await putTicket(member, { seatText: 'Newer' }, randomUUID());

  expect(await fetchTickets(member)).toMatchObject([{ seatText: 'Newer' }, { seatText: 'Older' }]);
});

const MAX_LENGTHS = Object.entries({ seatText: 60, bookingNo: 40, note: 1000 });

test.each(MAX_LENGTHS)('accepts a %s of %i characters', async (field, maxLength) => {
  await putTicket(member, { [field]: '가'.repeat(maxLength) }).expect(200);
});

test.each(MAX_LENGTHS)('refuses a %s over %i characters', async (field, maxLength) => {
  const response = await putTicket(member, { [field]: 'x'.repeat(maxLength + 1) }).expect(422);

  expect(response.body.fieldErrors).toEqual({ [field]: `Use at most ${maxLength} characters` });
});

test('reflects a published change to the performance', async () => {
  await putTicket(member);

  await updateEntity(server, 'performances', performance, { status: 'cancelled' });

  expect(await fetchTickets(member)).toMatchObject([{ performance: { status: 'cancelled' } }]);
});

test('does not expose a draft change to the performance', async () => {
  await putTicket(member);

  await updateEntity(server, 'performances', performance, { title: 'Draft', published: false });

  expect(await fetchTickets(member)).toMatchObject([
    { performance: { title: performance.title, isListed: false } },
  ]);
});

test('keeps a ticket after its performance is deleted', async () => {
  const { body: ticket } = await putTicket(member);

  await deletePerformance();

  expect(await fetchTickets(member)).toEqual([
    { ...ticket, performance: { ...ticket.performance, isListed: false } },
  ]);
});

test('updates a ticket after its performance is deleted', async () => {
  await putTicket(member);
  await deletePerformance();

  const response = await putTicket(member, { note: 'Ask for a refund' });

  expect(response.body.note).toBe('Ask for a refund');
});

test('accepts a new ticket for a performance that is no longer published', async () => {
  await setPublished(server, 'performances', performance, false);

  await putTicket(member).expect(200);
});

test('refuses a ticket for a performance that was never published', async () => {
  const draft = await createPerformance(server, { published: false });

  await putTicket(member, { performanceId: draft.id }).expect(422);
});

test('deletes only the requested ticket', async () => {
  await putTicket(member).expect(200);
  const { body: remainingTicket } = await putTicket(member, {}, randomUUID());

  await member.delete(`/tickets/${TICKET_ID}`).expect(204);

  expect(await fetchTickets(member)).toEqual([remainingTicket]);
});

test('accepts a DELETE of a missing ticket', async () => {
  await member.delete(`/tickets/${TICKET_ID}`).expect(204);
});

test('keeps separate tickets for two members who use the same id', async () => {
  const otherMember = await server.createMember();
  const { body: ticket } = await putTicket(member, { bookingNo: 'A-1042' });

  const response = await putTicket(otherMember, { seatText: 'Standing' });

  expect(response.body).toMatchObject({ seatText: 'Standing', bookingNo: null });
  expect(await fetchTickets(member)).toEqual([ticket]);
});

test('does not delete the ticket of another member', async () => {
  const { body: ticket } = await putTicket(member);
  const otherMember = await server.createMember();

  await otherMember.delete(`/tickets/${TICKET_ID}`).expect(204);

  expect(await fetchTickets(member)).toEqual([ticket]);
});

describe('a member with 2,000 tickets', () => {
  beforeEach(async () => {
    const { body: ticket } = await putTicket(member).expect(200);
    await server.database
      .insert(tickets)
      .values(range(1999).map(() => ({ ...ticket, id: randomUUID(), userId: member.userId })));
  });

  test('cannot add another', async () => {
    const response = await putTicket(member, {}, randomUUID());

    expect(response).toMatchObject({ status: 422, body: { code: 'too_many_tickets' } });
  });

  test('can edit one', async () => {
    const response = await putTicket(member, { seatText: 'Row D' });

    expect(response.body.seatText).toBe('Row D');
  });
});
