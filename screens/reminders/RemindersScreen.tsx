import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function RemindersScreen(): ReactElement {
  return <StackHeader title="Reminders" />;
}
