import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function FeedbackScreen(): ReactElement {
  return <StackHeader title="Feedback" />;
}
