import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function AllStagesScreen(): ReactElement {
  return <StackHeader title="AllStages" />;
}
