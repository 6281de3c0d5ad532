import type { Performance } from '../../services/api/types';

export function CalendarActionTile(props: { performance: Performance }): null {
  return null;
}
