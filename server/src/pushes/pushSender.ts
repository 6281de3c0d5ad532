import type { PushMessage } from './schemas.ts';

export type PushResult =
  | { status: 'accepted' }
  | { status: 'unregistered'; unregisteredAt: string }
  | { status: 'refused'; reason: string };

export interface PushSender {
  /** Resolves with a final result. Rejects if the failure is temporary and worth a retry. */
  sendPush: (deviceToken: string, message: PushMessage) => Promise<PushResult>;
  close: () => void;
}
