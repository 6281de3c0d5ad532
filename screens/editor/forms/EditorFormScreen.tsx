import type { ReactElement } from 'react';
import { StackHeader } from '../../../components/layout/headers';

export function EditorFormScreen(): ReactElement {
  return <StackHeader title="EditorForm" />;
}
