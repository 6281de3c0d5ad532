import type { PropsWithChildren, ReactElement } from 'react';
import {
  FilledButton,
  OutlineButton,
  type ButtonAction,
} from '../../../components/controls/buttons';
import { Sheet, type SheetProps } from '../../../components/sheets/Sheet';
import { Column } from '../../../theme/primitives';

interface PromptSheetProps extends SheetProps, PropsWithChildren {
  primaryAction: ButtonAction;
  secondaryAction: ButtonAction;
}

/** Shows `children` above a choice of two actions. */
export function PromptSheet({
  primaryAction,
  secondaryAction,
  children,
  ...sheetProps
}: PromptSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column $gap={24}>
        <Column $gap={16}>{children}</Column>
        <Column $gap={8}>
          <FilledButton {...primaryAction} />
          <OutlineButton color="outline" {...secondaryAction} />
        </Column>
      </Column>
    </Sheet>
  );
}
