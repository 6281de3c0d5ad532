import type { ApiSchemas } from './api/types';
import type { Subscribe } from './system';

export type PushPlatform = ApiSchemas['DeviceInput']['platform'];

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  url: string;
}

export interface PushGateway {
  platform: PushPlatform;
  /** On iOS, every member who signs in on the phone gets the same token. */
  getDeviceToken: () => Promise<string>;
  /** Starts delivering the signed-in member's pushes to this device. */
  registerToken: (token: string, platform: PushPlatform) => Promise<void>;
  /** Stops delivery. It needs no session, so it can be retried after sign-out. */
  unregisterToken: (token: string) => Promise<void>;
  /** Reports each push that arrives while the app is open. */
  onMessage: Subscribe<PushMessage>;
}
