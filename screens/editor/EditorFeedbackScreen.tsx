import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function EditorFeedbackScreen(): ReactElement {
  return <StackHeader title="EditorFeedback" />;
}
