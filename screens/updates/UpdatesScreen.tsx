import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function UpdatesScreen(): ReactElement {
  return <StackHeader title="Updates" />;
}
