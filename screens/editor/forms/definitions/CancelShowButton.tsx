import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { OutlineButton } from '../../../../components/controls/buttons';
import { useApplyEdits } from '../fields/useField';
import type { FormFooterProps } from '../formDefinition';
import type { PerformanceValues } from './performanceSchema';

export function CancelShowButton({ entityId, onSubmit }: FormFooterProps): ReactElement | null {
  const { control } = useFormContext<PerformanceValues>();
  const applyEdits = useApplyEdits<PerformanceValues>();
  const status = useWatch({ control, name: 'status' });
  if (!entityId || status === 'cancelled') {
    return null;
  }
  return (
    <OutlineButton
      icon="calendar-remove-outline"
      label="Cancel show"
      color="error"
      onPress={() => {
        applyEdits({ status: 'cancelled' });
        onSubmit({ onDecline: () => applyEdits({ status }) });
      }}
    />
  );
}
