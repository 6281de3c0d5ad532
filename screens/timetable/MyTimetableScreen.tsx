import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function MyTimetableScreen(): ReactElement {
  return <StackHeader title="MyTimetable" />;
}
