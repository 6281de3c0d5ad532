import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function SearchScreen(): ReactElement {
  return <StackHeader title="Search" />;
}
