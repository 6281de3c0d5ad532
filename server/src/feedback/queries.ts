import { and, eq, getTableColumns } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, type Selection } from '../database/selection.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Feedback, FeedbackInput } from './schemas.ts';
import { feedback } from './tables.ts';

export function findFeedback(database: Database, selection: Selection): Promise<Feedback[]> {
  const query = database
    .select({ ...getTableColumns(feedback), email: users.email })
    .from(feedback)
    .leftJoin(users, and(eq(users.id, feedback.userId), eq(feedback.contactOk, true)));
  return applySelection(query.$dynamic(), selection);
}

export async function saveFeedback(
  { database, getNow }: Dependencies,
  userId: string | undefined,
  input: FeedbackInput,
): Promise<void> {
  await database
    .insert(feedback)
    .values({ ...input, userId, createdAt: getNow().toISOString() })
    .onConflictDoNothing();
}
