import type { CalendarEvent } from '../../services/deviceCalendar';
import type { PushMessage } from '../../services/pushGateway';
import type { ReminderPermission, ScheduledNotification } from '../../services/reminderScheduler';
import type { RegionalSettings, Subscribe } from '../../services/system';

interface DeliveredNotification {
  id: string;
  title: string;
  body: string;
  url: string;
}

/** What a phone would hold. The preview's panel and tests set the first group and read the second. */
export interface FakeDeviceState {
  isOnline: boolean;
  clockOffsetMs: number;
  reminderPermission: ReminderPermission;
  isCalendarAllowed: boolean;
  isInstagramInstalled: boolean;
  regionalSettings: RegionalSettings;

  sessionToken: string | null;
  pushToken: string | null;
  scheduledNotifications: ScheduledNotification[];
  deliveredNotifications: DeliveredNotification[];
  calendarEvents: (CalendarEvent & { id: string })[];
  sharedStories: { destination: 'instagram' | 'shareSheet' }[];
  openedUrls: string[];
  clipboardText: string;
  widgetSnapshotJson: string | null;
}

interface Emitter<Event = void> {
  subscribe: Subscribe<Event>;
  emit: (event: Event) => void;
}

export interface FakeDevice {
  getState: () => FakeDeviceState;
  setState: (changes: Partial<FakeDeviceState>) => void;
  getNow: () => number;
  stateChanges: Emitter<Partial<FakeDeviceState>>;
  foregroundEvents: Emitter;
  notificationPresses: Emitter<string>;
  pushMessages: Emitter<PushMessage>;
}

const DEFAULT_STATE: FakeDeviceState = {
  isOnline: true,
  clockOffsetMs: 0,
  reminderPermission: 'granted',
  isCalendarAllowed: true,
  isInstagramInstalled: true,
  regionalSettings: { uses24HourClock: null, firstWeekday: 1 },
  sessionToken: null,
  pushToken: null,
  scheduledNotifications: [],
  deliveredNotifications: [],
  calendarEvents: [],
  sharedStories: [],
  openedUrls: [],
  clipboardText: '',
  widgetSnapshotJson: null,
};

function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: event => listeners.forEach(listener => listener(event)),
  };
}

export function createFakeDevice(initialState: Partial<FakeDeviceState> = {}): FakeDevice {
  let state = { ...DEFAULT_STATE, ...initialState };
  const stateChanges = createEmitter<Partial<FakeDeviceState>>();
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      stateChanges.emit(changes);
    },
    getNow: () => Date.now() + state.clockOffsetMs,
    stateChanges,
    foregroundEvents: createEmitter(),
    notificationPresses: createEmitter(),
    pushMessages: createEmitter(),
  };
}
