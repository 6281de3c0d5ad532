import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function TicketsScreen(): ReactElement {
  return <StackHeader title="Tickets" />;
}
