import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { usePrompt } from '../../hooks/usePrompt';

export function DeleteTicketButton({ onDelete }: { onDelete: () => void }): ReactElement {
  const { requestAnswer, submitAnswer, sheetProps } = usePrompt<null>();

  async function confirmDeletion(): Promise<void> {
    if ((await requestAnswer(null)) === 'confirm') {
      onDelete();
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete ticket"
        onPress={() => void confirmDeletion()}
      />
      <ConfirmSheet
        {...sheetProps}
        onConfirm={() => submitAnswer('confirm')}
        title="Delete this ticket?"
        message="Its seat, booking number and note are removed from Sidestage. Your booking with the seller stays as it is."
        confirmLabel="Delete"
      />
    </>
  );
}
