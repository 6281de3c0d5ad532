import type { ReactElement } from 'react';
import { TabHeader } from '../../components/layout/headers';

export function HomeScreen(): ReactElement {
  return <TabHeader title="Home" />;
}
