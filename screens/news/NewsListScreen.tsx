import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function NewsListScreen(): ReactElement {
  return <StackHeader title="NewsList" />;
}
