import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeferredConfirmation } from '../../hooks/useDeferredConfirmation';

export function DeleteTicketButton({ onDelete }: { onDelete: () => void }): ReactElement {
  const { openSheet, sheetProps } = useDeferredConfirmation(onDelete);
  return (
    <>
      <IconButton icon="trash-can-outline" label="Delete ticket" onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        title="Delete this ticket?"
        message="Its seat, booking number and note are removed from Sidestage. Your booking with the seller stays as it is."
        confirmLabel="Delete"
      />
    </>
  );
}
