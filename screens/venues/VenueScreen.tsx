import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function VenueScreen(): ReactElement {
  return <StackHeader title="Venue" />;
}
