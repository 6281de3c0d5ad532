import { randomUUID } from 'expo-crypto';
import { getVersion } from 'react-native-device-info';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApiClient } from '../api/createApiClient';
import type { AppServices } from '../AppServices';
import { deviceCalendar } from './deviceCalendar';
import { createIdentityProviders } from './identityProviders';
import { imagePicker } from './imagePicker';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeWebView } from './NativeWebView';
import { createPushGateway } from './pushGateway';
import { createReminderScheduler } from './reminderScheduler';
import { createStorySharer } from './storySharer';
import {
  clock,
  createConnectivitySubscription,
  getRegionalSettings,
  onForeground,
  storage,
  system,
} from './system';
import { createTokenStore } from './tokenStore';
import { widgetWriter } from './widgetWriter';

export function createNativeServices(): AppServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. See .env.example.');
  }
  const tokenStore = createTokenStore();
  const api = createApiClient(apiUrl, tokenStore);

  return {
    api,
    appVersion: getVersion(),
    calendar: deviceCalendar,
    clock,
    generateId: randomUUID,
    identityProviders: createIdentityProviders({
      googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    imagePicker,
    onConnectivityChange: createConnectivitySubscription(apiUrl),
    onForeground,
    pushGateway: createPushGateway(api),
    regionalSettings: getRegionalSettings(),
    reminderScheduler: createReminderScheduler(),
    storage,
    storySharer: createStorySharer(process.env.EXPO_PUBLIC_META_APP_ID),
    system,
    tokenStore,
    widgetWriter,
    DatePicker: NativeDatePicker,
    SafeAreaProvider,
    WebView: NativeWebView,
  };
}
