import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function ShareScreen(): ReactElement {
  return <StackHeader title="Share" />;
}
