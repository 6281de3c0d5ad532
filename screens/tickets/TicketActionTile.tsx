import type { Performance } from '../../services/api/types';

export function TicketActionTile(props: { performance: Performance }): null {
  return null;
}
