import type { ReactElement } from 'react';
import { OutlineButton } from '../../../components/controls/buttons';
import { IconButton } from '../../../components/controls/IconButton';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { showErrorToast, showToast } from '../../../components/states/toasts';
import type { EntitySummary } from '../../../domain/editor/types';
import { ENTITY_NOUNS, formatMemberCounts } from '../../../formatters/editor';
import { usePrompt } from '../../../hooks/usePrompt';
import { editorApi } from '../../../store/editor/editorApi';
import { getQueryFailure } from '../../../store/editor/getQueryFailure';
import { AppText } from '../../../theme/AppText';
import { Column } from '../../../theme/primitives';

const PERMANENCE_WARNING = 'This can’t be undone.';

interface DeleteButtonProps {
  summary: EntitySummary;
  onDeleted: () => void;
}

export function DeleteButton({ summary, onDeleted }: DeleteButtonProps): ReactElement {
  const { entityType, id, title } = summary;
  const noun = ENTITY_NOUNS[entityType].singular;
  const [fetchMemberCounts, { isFetching }] = editorApi.useLazyGetMemberCountsQuery();
  const [deleteEntity, { isLoading: isDeleting }] = editorApi.useDeleteEntityMutation();
  const confirmPrompt = usePrompt<string>();
  const refusalPrompt = usePrompt<string>();

  async function confirmAndDelete(message: string): Promise<void> {
    if ((await confirmPrompt.requestAnswer(message)) === 'cancel') {
      return;
    }
    const { error } = await deleteEntity({ entityType, id });
    if (error) {
      await refusalPrompt.requestAnswer(getQueryFailure(error).message);
    } else {
      showToast(`Deleted “${title}”`);
      onDeleted();
    }
  }

  async function startDeletion(): Promise<void> {
    if (entityType !== 'performance') {
      await confirmAndDelete(PERMANENCE_WARNING);
      return;
    }
    const { data: counts, error } = await fetchMemberCounts({ entityType, id });
    if (error) {
      showErrorToast(getQueryFailure(error).message);
    } else if (counts) {
      await confirmAndDelete(`${formatMemberCounts(counts)} ${PERMANENCE_WARNING}`);
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${noun}`}
        disabled={isFetching || isDeleting}
        onPress={() => void startDeletion()}
      />
      <ConfirmSheet
        {...confirmPrompt.sheetProps}
        title={`Delete “${title}”?`}
        message={confirmPrompt.content ?? ''}
        confirmLabel="Delete"
        cancelLabel={`Keep ${noun}`}
        onConfirm={() => confirmPrompt.submitAnswer('confirm')}
      />
      <Sheet {...refusalPrompt.sheetProps} title={`Can’t delete this ${noun}`}>
        <Column $gap={24}>
          <AppText color="textSecondary">{refusalPrompt.content}</AppText>
          <OutlineButton label="OK" onPress={refusalPrompt.sheetProps.onClose} />
        </Column>
      </Sheet>
    </>
  );
}
