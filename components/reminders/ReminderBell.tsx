import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import type { ScheduleTarget } from '../../domain/scheduleTargets';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { useReminderControl } from './useReminderControl';

interface ReminderBellProps {
  target: ScheduleTarget;
  /** Replaces the lead time below the icon. */
  label?: string;
}

export function ReminderBell({ target, label }: ReminderBellProps): ReactElement {
  const { icon, color, leadText, accessibleName, openChooser } = useReminderControl(target);
  return (
    <Target aria-label={accessibleName} onPress={openChooser}>
      <Icon name={icon} size={22} color={color} />
      {leadText ? (
        <AppText variant="badge" color={color} maxFontSizeMultiplier={1.4}>
          {label ?? leadText}
        </AppText>
      ) : null}
    </Target>
  );
}

const Target = styled(Touchable)`
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: ${MIN_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
`;
