import { noop } from 'es-toolkit';
import { AppState, Platform } from 'react-native';
import type { ApiClient } from '../api/createApiClient';
import { registerDevice, unregisterDevice } from '../api/deviceRequests';
import type { PushGateway } from '../pushGateway';
import NativeSidestagePush from './specs/NativeSidestagePush';

const FOREGROUND_POLL_INTERVAL_MS = 60_000;

/** Android's background job runs every 15 minutes at best, so the open app polls as well. */
function pollInForeground(): void {
  if (Platform.OS === 'android' && AppState.currentState === 'active') {
    // The next poll returns whatever a failed one missed.
    NativeSidestagePush.pollNow().catch(noop);
  }
}

export function createPushGateway(api: ApiClient): PushGateway {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getDeviceToken: () => NativeSidestagePush.getDeviceToken(),
    async registerToken(token, platform) {
      await registerDevice(api, token, platform);
      // A poll with an unregistered token gets 401, on which the native module discards the token.
      NativeSidestagePush.startPolling(api.baseUrl);
      pollInForeground();
    },
    async unregisterToken(token) {
      NativeSidestagePush.stopPolling();
      await unregisterDevice(api, token);
    },
    onMessage(listener) {
      const messageSubscription = NativeSidestagePush.onMessage(listener);
      const appStateSubscription = AppState.addEventListener('change', pollInForeground);
      const timer = setInterval(pollInForeground, FOREGROUND_POLL_INTERVAL_MS);
      return () => {
        messageSubscription.remove();
        appStateSubscription.remove();
        clearInterval(timer);
      };
    },
  };
}
