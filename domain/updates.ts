import type { ApiSchemas } from '../services/api/types';

/** A row of the Updates screen. The API calls it a notification. */
export type Update = ApiSchemas['MemberNotification'];

export function isUnread(update: Update, maxReadCreatedAt: string | null): boolean {
  return !update.isRead && (maxReadCreatedAt === null || update.createdAt > maxReadCreatedAt);
}
