import { AxiosError, type AxiosAdapter } from 'axios';
import packageManifest from '../../package.json';
import { createApiClient } from '../../services/api/createApiClient';
import type { AppServices } from '../../services/AppServices';
import { createFakeCalendar } from './fakeCalendar';
import { FakeDatePicker } from './FakeDatePicker';
import type { FakeDevice } from './fakeDevice';
import { createFakeIdentityProviders } from './fakeIdentityProviders';
import { fakeImagePicker } from './fakeImagePicker';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeReminderScheduler } from './fakeReminderScheduler';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { createFakeStorySharer } from './fakeStorySharer';
import {
  createFakeClock,
  createFakeConnectivitySubscription,
  createFakeStorage,
  createFakeSystemActions,
  createFakeTokenStore,
} from './fakeSystem';
import { FakeWebView } from './FakeWebView';
import { wrapInPromise } from './wrapInPromise';

interface FakeServiceOptions {
  device: FakeDevice;
  apiUrl: string;
  /** Carries requests while `device` is online. */
  adapter: AxiosAdapter;
  storageEntries: Record<string, string>;
}

export function createFakeServices({
  device,
  apiUrl,
  adapter,
  storageEntries,
}: FakeServiceOptions): AppServices {
  const clock = createFakeClock(device);
  const tokenStore = createFakeTokenStore(device);
  const api = createApiClient(apiUrl, tokenStore, request =>
    device.getState().isOnline
      ? adapter(request)
      : Promise.reject(new AxiosError('The fake device is offline', AxiosError.ERR_NETWORK)),
  );

  return {
    api,
    appVersion: packageManifest.version,
    calendar: createFakeCalendar(device),
    clock,
    generateId: () => crypto.randomUUID(),
    identityProviders: createFakeIdentityProviders(api),
    imagePicker: fakeImagePicker,
    onConnectivityChange: createFakeConnectivitySubscription(device),
    onForeground: device.foregroundEvents.subscribe,
    pushGateway: createFakePushGateway(device, api),
    regionalSettings: device.getState().regionalSettings,
    reminderScheduler: createFakeReminderScheduler(device, clock),
    storage: createFakeStorage(storageEntries),
    storySharer: createFakeStorySharer(device),
    system: createFakeSystemActions(device),
    tokenStore,
    widgetWriter: {
      writeSnapshot: wrapInPromise(widgetSnapshotJson => device.setState({ widgetSnapshotJson })),
    },
    DatePicker: FakeDatePicker,
    SafeAreaProvider: FakeSafeAreaProvider,
    WebView: FakeWebView,
  };
}
