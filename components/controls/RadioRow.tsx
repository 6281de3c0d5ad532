import type { ReactElement } from 'react';
import { AppText } from '../../theme/AppText';
import { Fill } from '../../theme/primitives';
import { DividedRow } from '../lists/DividedRow';
import { Icon } from './Icon';

interface RadioRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function RadioRow({
  label,
  detail,
  isSelected,
  disabled,
  onPress,
}: RadioRowProps): ReactElement {
  return (
    <DividedRow role="radio" aria-checked={isSelected} disabled={disabled} onPress={onPress}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <Fill>
        <AppText variant="bodyStrong">{label}</AppText>
      </Fill>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </DividedRow>
  );
}
