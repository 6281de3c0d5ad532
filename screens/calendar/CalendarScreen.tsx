import type { ReactElement } from 'react';
import { TabHeader } from '../../components/layout/headers';

export function CalendarScreen(): ReactElement {
  return <TabHeader title="Calendar" />;
}
