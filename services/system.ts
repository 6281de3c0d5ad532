import type { Day } from 'date-fns';

export type Unsubscribe = () => void;
export type Subscribe<Event = void> = (listener: (event: Event) => void) => Unsubscribe;

export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

export interface TokenStore {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}

export interface Clock {
  /** Milliseconds since the epoch. */
  getNow: () => number;
  /** Fires at the start of each minute. */
  onTick: Subscribe;
}

export function getCurrentInstant(clock: Clock): string {
  return new Date(clock.getNow()).toISOString();
}

/** The phone's own choices, which can differ from its locale's. Read once, at launch. */
export interface RegionalSettings {
  /** Null leaves it to the locale. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: Day;
}

export interface SystemActions {
  copyText: (text: string) => Promise<void>;
  hideLaunchScreen: () => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Opens `url` in another app. Rejects if none handles it. */
  openUrl: (url: string) => Promise<void>;
  /** Downloads `urls` to the image cache. Never rejects. */
  prefetchImages: (urls: string[]) => Promise<void>;
  /** Themes native views: system bars, scroll indicators, pickers and the share sheet. */
  setAppearance: (appearance: 'dark' | 'light' | 'system') => void;
}
