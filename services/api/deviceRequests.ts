import type { PushPlatform } from '../pushGateway';
import type { ApiClient } from './createApiClient';
import type { ApiSchemas } from './types';

/** The server formats the times in push text in the time zone that this sends. */
export function registerDevice(
  api: ApiClient,
  deviceToken: string,
  platform: PushPlatform,
): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const data: ApiSchemas['DeviceInput'] = { deviceToken, platform, timeZone };
  return api.sendRequest({ method: 'POST', url: '/devices', data });
}

export function unregisterDevice(api: ApiClient, deviceToken: string): Promise<void> {
  return api.sendRequest({
    method: 'DELETE',
    url: '/devices',
    headers: { Authorization: `Bearer ${deviceToken}` },
  });
}
