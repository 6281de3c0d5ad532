import { randomBytes, randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { releasePushes } from '../src/pushes/releasePushes.ts';
import { updateEntity } from './catalogFixtures.ts';

/** Creates a member who favorited each entity of `targets`, which is keyed by target type. */
export async function createFollower(server, targets, columns = {}) {
  const member = await server.createMember(columns);
  for (const [targetType, entities] of Object.entries(targets)) {
    for (const entity of [entities].flat()) {
      await member.put(`/favorites/${targetType}/${entity.id}`).expect(204);
    }
  }
  return member;
}

export async function createPickOwner(server, slot) {
  const member = await server.createMember();
  await member.put(`/picks/${slot.id}`).expect(204);
  return member;
}

export async function createTicketHolder(server, performance) {
  const member = await server.createMember();
  await member
    .put(`/tickets/${randomUUID()}`)
    .send({ performanceId: performance.id, seatText: 'Standing' });
  return member;
}

/** Registers an Android device, unless `fields` say otherwise, and returns its token. */
export async function registerDevice(member, fields = {}) {
  const device = { deviceToken: randomBytes(32).toString('hex'), platform: 'android', ...fields };
  await member.post('/devices').send(device).expect(204);
  return device.deviceToken;
}

/** Saves `performance` with `changes` and returns the saved performance. */
export async function updatePerformance(server, performance, changes) {
  const response = await updateEntity(server, 'performances', performance, changes).expect(200);
  return response.body;
}

export async function fetchNotifications(member) {
  const response = await member.get('/notifications').expect(200);
  return response.body.items;
}

export async function fetchPushes(server, deviceToken) {
  const response = await server.createClient(deviceToken).get('/devices/pushes').expect(200);
  return response.body.items;
}

/** Moves the server's clock by `minuteCount` and releases the pushes that are then due. */
export async function releasePushesAfter(server, minuteCount) {
  server.now = addMinutes(server.now, minuteCount);
  await releasePushes(server.dependencies);
}
