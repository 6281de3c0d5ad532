import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function ArtistScreen(): ReactElement {
  return <StackHeader title="Artist" />;
}
