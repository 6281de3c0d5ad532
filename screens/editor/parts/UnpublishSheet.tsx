import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { EntitySummary } from '../../../domain/editor/types';
import { ENTITY_NOUNS } from '../../../formatters/editor';
import type { Prompt } from '../../../hooks/usePrompt';
import type { EntityType } from '../../../services/api/types';

const UNPUBLISH_WARNINGS: Partial<Record<EntityType, string>> = {
  artist: 'Fans will no longer see this artist, or their albums, sets and setlists.',
  venue: 'Fans will no longer see this venue, or its shows and festivals.',
  performance:
    'Fans will no longer see this show, and their reminders pause. If it’s off, cancel it instead, so that they’re told.',
  festival:
    'Fans will no longer see this festival or its days, and their picks and reminders pause.',
};

export function UnpublishSheet({ prompt }: { prompt: Prompt<EntitySummary> }): ReactElement | null {
  if (!prompt.content) {
    return null;
  }
  const { entityType, title } = prompt.content;
  return (
    <ConfirmSheet
      {...prompt.sheetProps}
      title={`Unpublish “${title}”?`}
      message={
        UNPUBLISH_WARNINGS[entityType] ??
        `Fans will no longer see this ${ENTITY_NOUNS[entityType].singular}.`
      }
      confirmLabel="Unpublish"
      cancelLabel="Keep it published"
      onConfirm={() => prompt.submitAnswer('confirm')}
    />
  );
}
