import assert from 'node:assert';
import { and, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { performanceSnapshots } from '../catalog/tables.ts';
import { isPerformanceVisible } from '../catalog/visibility.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, type Selection } from '../database/selection.ts';
import { runTransaction } from '../database/transactions.ts';
import type { Dependencies } from '../dependencies.ts';
import { createValidationError, HttpError } from '../http/errors.ts';
import type { Performance } from '../performances/schemas.ts';
import type { Ticket, TicketInput } from './schemas.ts';
import { tickets } from './tables.ts';

/** Favorites and picks need no such limit, because the catalog bounds them. */
const MAX_TICKET_COUNT = 2000;

function selectSnapshotField<Field extends 'title' | 'startAt' | 'endAt' | 'status'>(
  field: Field,
): SQL<Performance[Field]> {
  return sql`${performanceSnapshots.performance} ->> ${field}`;
}

const ticketColumns = {
  ...omit(getTableColumns(tickets), ['userId']),
  performance: {
    title: selectSnapshotField('title'),
    startAt: selectSnapshotField('startAt'),
    endAt: selectSnapshotField('endAt'),
    status: selectSnapshotField('status'),
    venueName: performanceSnapshots.venueName,
    artworkUrl: performanceSnapshots.artworkUrl,
    isListed: sql<boolean>`exists (select from performances
      where performances.id = tickets.performance_id and ${isPerformanceVisible})`,
  },
};

function matchesTicket(userId: string, id: string): SQL | undefined {
  return and(eq(tickets.userId, userId), eq(tickets.id, id));
}

export function findTickets(database: Database, selection: Selection): Promise<Ticket[]> {
  const query = database
    .select(ticketColumns)
    .from(tickets)
    .innerJoin(performanceSnapshots, eq(performanceSnapshots.performanceId, tickets.performanceId));
  return applySelection(query.$dynamic(), selection);
}

/** Throws 422 if `userId` has `MAX_TICKET_COUNT` tickets besides the one with `id`. */
async function assertBelowTicketLimit(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  const otherTicketCount = await database.$count(
    tickets,
    and(eq(tickets.userId, userId), ne(tickets.id, id)),
  );
  if (otherTicketCount >= MAX_TICKET_COUNT) {
    const message = `You can keep up to ${MAX_TICKET_COUNT.toLocaleString('en')} tickets. Delete an old one first.`;
    throw new HttpError(422, 'too_many_tickets', message);
  }
}

/** Creates or replaces a ticket of `userId`; throws 422 if its performance was never published. */
export async function saveTicket(
  { database, getNow }: Dependencies,
  userId: string,
  id: string,
  input: TicketInput,
): Promise<Ticket> {
  const snapshotCount = await database.$count(
    performanceSnapshots,
    eq(performanceSnapshots.performanceId, input.performanceId),
  );
  if (snapshotCount === 0) {
    throw createValidationError({ performanceId: 'We can’t find that show. Choose another one.' });
  }
  await assertBelowTicketLimit(database, userId, id);
  return runTransaction(database, async transaction => {
    await transaction
      .insert(tickets)
      .values({ ...input, id, userId, createdAt: getNow().toISOString() })
      .onConflictDoUpdate({ target: [tickets.userId, tickets.id], set: input });
    const [ticket] = await findTickets(transaction, { where: matchesTicket(userId, id) });
    assert(ticket, `Ticket ${id} is missing after its upsert`);
    return ticket;
  });
}

export async function deleteTicket(database: Database, userId: string, id: string): Promise<void> {
  await database.delete(tickets).where(matchesTicket(userId, id));
}
