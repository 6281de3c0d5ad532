import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import type { Database } from '../database/connectDatabase.ts';
import { runTransaction } from '../database/transactions.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Session } from '../sessions/authorizeRequest.ts';
import { hashToken } from '../sessions/tokens.ts';
import type { DeviceInput } from './schemas.ts';
import { devices } from './tables.ts';

export const MAX_DEVICE_COUNT = 20;

/** Registers the device to `session`. A previous owner's row is deleted with its pushes. */
export async function registerDevice(
  { database, getNow }: Dependencies,
  session: Session,
  { deviceToken, platform, timeZone }: DeviceInput,
): Promise<void> {
  const device = {
    tokenHash: hashToken(deviceToken),
    userId: session.userId,
    sessionTokenHash: session.tokenHash,
    platform,
    apnsToken: platform === 'ios' ? deviceToken : null,
    timeZone: timeZone ?? null,
    registeredAt: getNow().toISOString(),
  };
  await runTransaction(database, async transaction => {
    await transaction
      .delete(devices)
      .where(and(eq(devices.tokenHash, device.tokenHash), ne(devices.userId, device.userId)));
    await transaction
      .insert(devices)
      .values(device)
      .onConflictDoUpdate({ target: devices.tokenHash, set: device });

    const excessDeviceIds = transaction
      .select({ id: devices.id })
      .from(devices)
      .where(and(eq(devices.userId, device.userId), ne(devices.tokenHash, device.tokenHash)))
      .orderBy(desc(devices.registeredAt))
      .offset(MAX_DEVICE_COUNT - 1);
    await transaction.delete(devices).where(inArray(devices.id, excessDeviceIds));
  });
}

export async function unregisterDevice(database: Database, deviceToken: string): Promise<void> {
  await database.delete(devices).where(eq(devices.tokenHash, hashToken(deviceToken)));
}

export async function findDeviceId(
  database: Database,
  deviceToken: string,
): Promise<string | undefined> {
  const [device] = await database
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.tokenHash, hashToken(deviceToken)));
  return device?.id;
}
