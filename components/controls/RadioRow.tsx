import type { ReactElement } from 'react';
import { AppText } from '../../theme/AppText';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import { DividedRow } from '../lists/DividedRow';
import { Icon } from './Icon';

interface RadioRowProps {
  label: string;
  /** Stays undimmed while `disabled`, so that it can give the reason. */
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
    <DividedRow
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      isDimmed={false}
      onPress={onPress}
    >
      <Row $gap={12} style={{ flex: 1, opacity: disabled ? DISABLED_OPACITY : 1 }}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
        <AppText variant="bodyStrong">{label}</AppText>
      </Row>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </DividedRow>
  );
}
