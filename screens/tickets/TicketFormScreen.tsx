import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function TicketFormScreen(): ReactElement {
  return <StackHeader title="TicketForm" />;
}
