import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { Day } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { getCalendars, Weekday } from 'expo-localization';
import { Appearance, AppState, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Clock, KeyValueStorage, RegionalSettings, Subscribe, SystemActions } from '../system';

export const storage: KeyValueStorage = createAsyncStorage('sidestage');

export const clock: Clock = {
  getNow: () => Date.now(),
  onTick(listener) {
    function scheduleTick(): ReturnType<typeof setTimeout> {
      return setTimeout(
        () => {
          timer = scheduleTick();
          listener();
        },
        millisecondsInMinute - (Date.now() % millisecondsInMinute),
      );
    }
    let timer = scheduleTick();
    return () => clearTimeout(timer);
  },
};

export const system: SystemActions = {
  async copyText(text) {
    await setStringAsync(text);
  },
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  openAppSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async prefetchImages(urls) {
    await Promise.allSettled(urls.map(url => Image.prefetch(url, 'disk')));
  },
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};

export function getRegionalSettings(): RegionalSettings {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    uses24HourClock: uses24hourClock,
    firstWeekday: ((firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day,
  };
}

export const onForeground: Subscribe = listener => {
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};

export function createConnectivitySubscription(apiUrl: string): Subscribe<boolean> {
  // Without this, netinfo probes a Google address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });
  return listener =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means not yet known.
      listener(isConnected !== false && isInternetReachable !== false);
    });
}
