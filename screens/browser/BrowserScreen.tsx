import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function BrowserScreen(): ReactElement {
  return <StackHeader title="Browser" />;
}
