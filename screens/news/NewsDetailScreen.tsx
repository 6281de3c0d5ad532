import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function NewsDetailScreen(): ReactElement {
  return <StackHeader title="NewsDetail" />;
}
