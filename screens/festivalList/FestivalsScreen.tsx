import type { ReactElement } from 'react';
import { TabHeader } from '../../components/layout/headers';

export function FestivalsScreen(): ReactElement {
  return <TabHeader title="Festivals" />;
}
