import type { ReactElement } from 'react';
import type { Prompt } from '../../../hooks/usePrompt';
import { AppText } from '../../../theme/AppText';
import { PromptSheet } from '../parts/PromptSheet';
import { ChangeReview } from './ChangeReview';
import type { FieldChange } from './describeChanges';

export type NotificationPrompt = Prompt<FieldChange[]>;
export type ConflictPrompt = Prompt<FieldChange[], 'merge' | 'discard'>;

export function NotificationReviewSheet({ prompt }: { prompt: NotificationPrompt }): ReactElement {
  const { content: changes = [], sheetProps, submitAnswer } = prompt;
  return (
    <PromptSheet
      {...sheetProps}
      title="Notify members?"
      subtitle="Everyone who follows this show, or has a ticket or a pick for it, hears about the change."
      primaryAction={{ label: 'Save and notify', onPress: () => submitAnswer('confirm') }}
      secondaryAction={{ label: 'Keep editing', onPress: () => submitAnswer('cancel') }}
    >
      <ChangeReview changes={changes} />
    </PromptSheet>
  );
}

export function ConflictSheet({ prompt }: { prompt: ConflictPrompt }): ReactElement {
  const { content: changes = [], sheetProps, submitAnswer } = prompt;
  return (
    <PromptSheet
      {...sheetProps}
      title="This changed while you were editing"
      subtitle="Your edits aren’t saved yet."
      primaryAction={{ label: 'Combine with my edits', onPress: () => submitAnswer('merge') }}
      secondaryAction={{ label: 'Discard my edits', onPress: () => submitAnswer('discard') }}
    >
      <ChangeReview changes={changes} />
      <AppText variant="caption" color="textSecondary">
        {changes.length > 0
          ? 'If you both edited the same field, list or set, combining keeps your version of it.'
          : 'It was saved again with the same values.'}
      </AppText>
    </PromptSheet>
  );
}
