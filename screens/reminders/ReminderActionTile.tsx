import type { Performance } from '../../services/api/types';

export function ReminderActionTile(props: { performance: Performance }): null {
  return null;
}
