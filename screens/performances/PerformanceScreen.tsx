import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function PerformanceScreen(): ReactElement {
  return <StackHeader title="Performance" />;
}
