import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function EditorListScreen(): ReactElement {
  return <StackHeader title="EditorList" />;
}
