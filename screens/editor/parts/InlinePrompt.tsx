import type { ReactElement } from 'react';
import { TextButton, type ButtonAction } from '../../../components/controls/buttons';
import type { IconName } from '../../../components/controls/Icon';
import { WarningCard } from '../../../components/states/WarningCard';
import { WrappingRow } from '../../../theme/primitives';

interface InlinePromptProps {
  icon: IconName;
  title: string;
  primaryAction: ButtonAction;
  secondaryAction: ButtonAction;
}

/** A warning with a choice of two actions. */
export function InlinePrompt({
  primaryAction,
  secondaryAction,
  ...cardProps
}: InlinePromptProps): ReactElement {
  return (
    <WarningCard role="alert" {...cardProps}>
      <WrappingRow style={{ columnGap: 24, marginBottom: -12 }}>
        <TextButton color="warning" {...primaryAction} />
        <TextButton color="textPrimary" {...secondaryAction} />
      </WrappingRow>
    </WarningCard>
  );
}
