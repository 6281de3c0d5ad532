import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function SetlistScreen(): ReactElement {
  return <StackHeader title="Setlist" />;
}
