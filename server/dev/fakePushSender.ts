import { noop } from 'es-toolkit';
import type { PushSender } from '../src/pushes/pushSender.ts';
import type { PushMessage } from '../src/pushes/schemas.ts';

export interface FakePushSender extends PushSender {
  sentPushes: { deviceToken: string; message: PushMessage }[];
}

/** Accepts every push and records it in `sentPushes`. */
export function createFakePushSender(): FakePushSender {
  const sentPushes: FakePushSender['sentPushes'] = [];
  return {
    sentPushes,
    sendPush: (deviceToken, message) => {
      sentPushes.push({ deviceToken, message });
      return Promise.resolve({ status: 'accepted' });
    },
    close: noop,
  };
}
