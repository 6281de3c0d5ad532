import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function FestivalScreen(): ReactElement {
  return <StackHeader title="Festival" />;
}
