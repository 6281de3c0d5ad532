import { differenceBy, noop } from 'es-toolkit';
import type { ApiClient } from '../../services/api/createApiClient';
import { registerDevice, unregisterDevice } from '../../services/api/deviceRequests';
import type { ResponseOf } from '../../services/api/types';
import type { PushGateway } from '../../services/pushGateway';
import type { FakeDevice } from './fakeDevice';
import { wrapInPromise } from './wrapInPromise';

const POLL_INTERVAL_MS = 2000;

/**
 * Polls as Android does, and keeps its token across sign-outs as iOS does. The device's
 * `pushToken` is set while it is registered.
 */
export function createFakePushGateway(device: FakeDevice, api: ApiClient): PushGateway {
  const deviceToken = device.getState().pushToken ?? crypto.randomUUID();

  async function deliverNewPushes(): Promise<void> {
    const { pushToken } = device.getState();
    if (!pushToken) {
      return;
    }
    const { items } = await api.sendRequest<ResponseOf<'/devices/pushes'>>({
      url: '/devices/pushes',
      headers: { Authorization: `Bearer ${pushToken}` },
    });
    const { deliveredNotifications } = device.getState();
    const newPushes = differenceBy(items, deliveredNotifications, push => push.id);
    if (newPushes.length > 0) {
      device.setState({ deliveredNotifications: [...deliveredNotifications, ...newPushes] });
      newPushes.forEach(device.pushMessages.emit);
    }
  }

  return {
    platform: 'android',
    getDeviceToken: wrapInPromise(() => deviceToken),
    async registerToken(token, platform) {
      await registerDevice(api, token, platform);
      device.setState({ pushToken: token });
    },
    async unregisterToken(token) {
      device.setState({ pushToken: null });
      await unregisterDevice(api, token);
    },
    onMessage(listener) {
      const timer = setInterval(() => void deliverNewPushes().catch(noop), POLL_INTERVAL_MS);
      const unsubscribe = device.pushMessages.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
