import type { ReactElement } from 'react';
import { AppText } from '../../theme/AppText';
import { Column } from '../../theme/primitives';

/** A dim label over a bright value. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column style={{ flexShrink: 1 }}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </Column>
  );
}
