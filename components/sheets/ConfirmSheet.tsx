import type { ReactElement } from 'react';
import { AppText } from '../../theme/AppText';
import { Column } from '../../theme/primitives';
import { FilledButton, OutlineButton } from '../controls/buttons';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  confirmColor?: 'error' | 'accent';
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
}

/** Asks before an action, by default a destructive one. */
export function ConfirmSheet({
  message,
  confirmLabel,
  confirmColor = 'error',
  cancelLabel = 'Cancel',
  isBusy,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column $gap={24}>
        <AppText color="textSecondary">{message}</AppText>
        <Column $gap={8}>
          <FilledButton
            label={confirmLabel}
            color={confirmColor}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <OutlineButton label={cancelLabel} color="outline" onPress={sheetProps.onClose} />
        </Column>
      </Column>
    </Sheet>
  );
}
