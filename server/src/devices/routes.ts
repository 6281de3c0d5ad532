import { z } from 'zod';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { HttpError } from '../http/errors.ts';
import { findDevicePushes } from '../pushes/queries.ts';
import { pushMessageSchema } from '../pushes/schemas.ts';
import { getBearerToken } from '../sessions/authorizeRequest.ts';
import { findDeviceId, registerDevice, unregisterDevice } from './queries.ts';
import { deviceInputSchema } from './schemas.ts';

export const deviceRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/devices',
    summary: 'Register a device for pushes until this session ends',
    permission: 'member',
    body: deviceInputSchema,
    handle: ({ body, session }, dependencies) => registerDevice(dependencies, session, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/devices',
    summary: 'Unregister the device whose deviceToken is the bearer token',
    permission: 'guest',
    handle: ({ request }, { database }) => unregisterDevice(database, getBearerToken(request)),
  }),
  defineRoute({
    method: 'get',
    path: '/devices/pushes',
    summary:
      'List recent pushes, oldest first, of the device whose deviceToken is the bearer token',
    permission: 'guest',
    response: z.object({ items: z.array(pushMessageSchema) }),
    handle: async ({ request }, dependencies) => {
      const deviceId = await findDeviceId(dependencies.database, getBearerToken(request));
      if (!deviceId) {
        throw new HttpError(401, 'unknown_device', 'Sign in to get updates on this phone.');
      }
      return { items: await findDevicePushes(dependencies, deviceId) };
    },
  }),
];
