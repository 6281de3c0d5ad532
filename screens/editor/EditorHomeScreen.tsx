import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function EditorHomeScreen(): ReactElement {
  return <StackHeader title="EditorHome" />;
}
