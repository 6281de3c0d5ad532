import { isSameMinute } from 'date-fns';
import { asyncNoop, noop } from 'es-toolkit';
import type {
  Clock,
  KeyValueStorage,
  Subscribe,
  SystemActions,
  TokenStore,
} from '../../services/system';
import type { FakeDevice } from './fakeDevice';
import { wrapInPromise } from './wrapInPromise';

const CLOCK_POLL_INTERVAL_MS = 1000;

/** Stores values as the properties of `entries`: a plain object, or `localStorage`. */
export function createFakeStorage(entries: Record<string, string>): KeyValueStorage {
  return {
    getAllKeys: wrapInPromise(() => Object.keys(entries)),
    getMany: wrapInPromise(keys =>
      Object.fromEntries(keys.map(key => [key, entries[key] ?? null])),
    ),
    setMany: wrapInPromise(newEntries => void Object.assign(entries, newEntries)),
    removeMany: wrapInPromise(keys => keys.forEach(key => Reflect.deleteProperty(entries, key))),
  };
}

export function createFakeTokenStore(device: FakeDevice): TokenStore {
  return {
    getToken: wrapInPromise(() => device.getState().sessionToken),
    setToken: wrapInPromise(sessionToken => device.setState({ sessionToken })),
    clearToken: wrapInPromise(() => device.setState({ sessionToken: null })),
  };
}

export function createFakeClock(device: FakeDevice): Clock {
  return {
    getNow: device.getNow,
    onTick(listener) {
      let lastTickTime = device.getNow();
      function tickOnNewMinute(): void {
        if (!isSameMinute(lastTickTime, device.getNow())) {
          lastTickTime = device.getNow();
          listener();
        }
      }
      const timer = setInterval(tickOnNewMinute, CLOCK_POLL_INTERVAL_MS);
      const unsubscribe = device.stateChanges.subscribe(tickOnNewMinute);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}

export function createFakeConnectivitySubscription(device: FakeDevice): Subscribe<boolean> {
  return listener => {
    listener(device.getState().isOnline);
    return device.stateChanges.subscribe(({ isOnline }) => {
      if (isOnline !== undefined) {
        listener(isOnline);
      }
    });
  };
}

export function recordOpenedUrl(device: FakeDevice, url: string): void {
  device.setState({ openedUrls: [...device.getState().openedUrls, url] });
}

export function createFakeSystemActions(device: FakeDevice): SystemActions {
  return {
    copyText: wrapInPromise(clipboardText => device.setState({ clipboardText })),
    hideLaunchScreen: asyncNoop,
    openAppSettings: wrapInPromise(() => recordOpenedUrl(device, 'app-settings:')),
    openUrl: wrapInPromise(url => recordOpenedUrl(device, url)),
    prefetchImages: asyncNoop,
    setAppearance: noop,
  };
}
