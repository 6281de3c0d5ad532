import { countDistinct, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/connectDatabase.ts';
import { lineupSlots } from '../performances/tables.ts';
import { picks } from '../picks/tables.ts';
import { tickets } from '../tickets/tables.ts';

export const memberCountsSchema = z
  .object({ ticketHolderCount: z.int(), pickerCount: z.int() })
  .meta({ id: 'MemberCounts' });

/** Counts the members who have a ticket for the performance, and those who picked one of its sets. */
export async function countPerformanceMembers(
  database: Database,
  performanceId: string,
): Promise<z.infer<typeof memberCountsSchema>> {
  const [ticketHolders] = await database
    .select({ count: countDistinct(tickets.userId) })
    .from(tickets)
    .where(eq(tickets.performanceId, performanceId));
  const [pickers] = await database
    .select({ count: countDistinct(picks.userId) })
    .from(picks)
    .innerJoin(lineupSlots, eq(lineupSlots.id, picks.lineupSlotId))
    .where(eq(lineupSlots.performanceId, performanceId));
  return { ticketHolderCount: ticketHolders?.count ?? 0, pickerCount: pickers?.count ?? 0 };
}
