import type { ReactElement } from 'react';
import { ActionTile } from '../../components/controls/ActionTile';
import { useReminderControl } from '../../components/reminders/useReminderControl';
import { buildPerformanceTarget } from '../../domain/scheduleTargets';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectTargetCatalog } from '../../store/catalog/catalogSelectors';

export function ReminderActionTile({ performance }: { performance: Performance }): ReactElement {
  const target = buildPerformanceTarget(performance, useAppSelector(selectTargetCatalog));
  const { icon, leadText, accessibleName, openChooser } = useReminderControl(target);
  return (
    <ActionTile
      icon={icon}
      label={leadText ?? 'Remind me'}
      aria-label={leadText ? accessibleName : undefined}
      isActive={leadText !== null}
      onPress={openChooser}
    />
  );
}
