import type { IconName } from '../controls/Icon';
import type { ScheduleTarget } from '../../domain/scheduleTargets';
import { PERMISSION_EXPLANATIONS } from '../../formatters/reminders';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectDeniedPermission,
  selectPendingReminder,
} from '../../store/reminders/reminderSelectors';
import { chooseReminder } from '../../store/reminders/reminderThunks';
import type { ColorName } from '../../theme/themes';

interface ReminderControl {
  icon: IconName;
  color: ColorName;
  /** `10 min`. Null without a pending reminder. */
  leadText: string | null;
  accessibleName: string;
  openChooser: () => void;
}

/** The appearance and action of a control that opens the reminder chooser for `target`. */
export function useReminderControl(target: ScheduleTarget): ReminderControl {
  const dispatch = useAppDispatch();
  const leadMin = useAppSelector(state => selectPendingReminder(state, target.id)?.leadMin);
  const deniedPermission = useAppSelector(selectDeniedPermission);
  const openChooser = (): void => dispatch(chooseReminder(target));
  if (!leadMin) {
    return {
      icon: 'bell-outline',
      color: 'textSecondary',
      leadText: null,
      accessibleName: `Remind me of ${target.title}`,
      openChooser,
    };
  }

  const warning = deniedPermission ? `. ${PERMISSION_EXPLANATIONS[deniedPermission].title}` : '';
  return {
    icon: deniedPermission ? 'bell-alert' : 'bell-ring',
    color: deniedPermission ? 'warning' : 'accent',
    leadText: `${leadMin} min`,
    accessibleName: `Reminder ${leadMin} min before ${target.title}${warning}`,
    openChooser,
  };
}
