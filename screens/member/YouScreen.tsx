import type { ReactElement } from 'react';
import { TabHeader } from '../../components/layout/headers';

export function YouScreen(): ReactElement {
  return <TabHeader title="You" />;
}
