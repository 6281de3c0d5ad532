import type { ComponentType, PropsWithChildren } from 'react';
import type { ApiClient } from './api/createApiClient';
import type { DatePickerProps } from './datePicker';
import type { DeviceCalendar } from './deviceCalendar';
import type { IdentityProviders } from './identityProviders';
import type { ImagePicker } from './imagePicker';
import type { PushGateway } from './pushGateway';
import type { ReminderScheduler } from './reminderScheduler';
import type { StorySharer } from './storySharer';
import type {
  Clock,
  KeyValueStorage,
  RegionalSettings,
  Subscribe,
  SystemActions,
  TokenStore,
} from './system';
import type { WebViewProps } from './webView';
import type { WidgetWriter } from './widgetWriter';

/** Everything outside JavaScript. `index.js` passes native adapters; `dev/` and tests pass fakes. */
export interface AppServices {
  api: ApiClient;
  appVersion: string;
  calendar: DeviceCalendar;
  clock: Clock;
  generateId: () => string;
  identityProviders: IdentityProviders;
  imagePicker: ImagePicker;
  onConnectivityChange: Subscribe<boolean>;
  onForeground: Subscribe;
  pushGateway: PushGateway;
  regionalSettings: RegionalSettings;
  reminderScheduler: ReminderScheduler;
  storage: KeyValueStorage;
  storySharer: StorySharer;
  system: SystemActions;
  tokenStore: TokenStore;
  widgetWriter: WidgetWriter;
  DatePicker: ComponentType<DatePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  WebView: ComponentType<WebViewProps>;
}
