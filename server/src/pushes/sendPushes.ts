import { and, eq, lte, not } from 'drizzle-orm';
import { isAnyOf } from '../database/conditions.ts';
import type { Dependencies } from '../dependencies.ts';
import { devices } from '../devices/tables.ts';
import type { PushResult } from './pushSender.ts';
import { isPushExpired, pushMessageColumns } from './queries.ts';
import { pushes } from './tables.ts';

export interface SendJobData {
  pushIds: string[];
}

async function handleResult(
  { database, logger }: Dependencies,
  deviceId: string,
  result: PushResult,
): Promise<void> {
  if (result.status === 'unregistered') {
    await database
      .delete(devices)
      .where(and(eq(devices.id, deviceId), lte(devices.registeredAt, result.unregisteredAt)));
  } else if (result.status === 'refused') {
    logger.warn({ deviceId, reason: result.reason }, 'Push refused');
  }
}

/** Sends the unsent pushes among `pushIds`. Throws if any needs a retry; the rest are marked sent. */
export async function sendPushes(dependencies: Dependencies, pushIds: string[]): Promise<void> {
  const { database, pushSender, getNow } = dependencies;
  const unsentPushes = await database
    .select({ message: pushMessageColumns, deviceId: devices.id, apnsToken: devices.apnsToken })
    .from(pushes)
    .innerJoin(devices, eq(devices.id, pushes.deviceId))
    .where(and(isAnyOf(pushes.id, pushIds), not(pushes.isSent), not(isPushExpired(getNow()))));

  const outcomes = await Promise.allSettled(
    unsentPushes.map(async ({ message, deviceId, apnsToken }) => {
      if (pushSender && apnsToken) {
        await handleResult(dependencies, deviceId, await pushSender.sendPush(apnsToken, message));
      }
      return message.id;
    }),
  );
  const sentIds = outcomes
    .filter(outcome => outcome.status === 'fulfilled')
    .map(outcome => outcome.value);
  await database.update(pushes).set({ isSent: true }).where(isAnyOf(pushes.id, sentIds));

  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (failure) {
    const failureCount = outcomes.length - sentIds.length;
    throw new Error(
      `${failureCount} of ${outcomes.length} pushes failed, first with ${String(failure.reason)}`,
    );
  }
}
