import { subHours } from 'date-fns';
import { and, desc, eq, getTableColumns, lte, not, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Dependencies } from '../dependencies.ts';
import { PUSH_TTL_HOURS, type PushMessage } from './schemas.ts';
import { pushes } from './tables.ts';

const MAX_POLLED_PUSH_COUNT = 50;

export const pushMessageColumns = pick(getTableColumns(pushes), [
  'id',
  'title',
  'body',
  'url',
  'createdAt',
]);

export function isPushExpired(now: Date): SQL {
  return lte(pushes.createdAt, subHours(now, PUSH_TTL_HOURS).toISOString());
}

/** Returns the latest unexpired pushes of `deviceId`, oldest first. */
export async function findDevicePushes(
  { database, getNow }: Dependencies,
  deviceId: string,
): Promise<PushMessage[]> {
  const latestPushes = await database
    .select(pushMessageColumns)
    .from(pushes)
    .where(and(eq(pushes.deviceId, deviceId), not(isPushExpired(getNow()))))
    .orderBy(desc(pushes.createdAt), desc(pushes.id))
    .limit(MAX_POLLED_PUSH_COUNT);
  return latestPushes.toReversed();
}
