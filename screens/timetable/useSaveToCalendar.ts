import { showErrorToast, showToast } from '../../components/states/toasts';
import type { ScheduleTarget } from '../../domain/scheduleTargets';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { saveToCalendar } from '../../store/calendarEvents/saveToCalendar';

/** Returns a function that saves `targets` to the device's calendar and shows the result. */
export function useSaveToCalendar(): (
  targets: ScheduleTarget[],
  successMessage: string,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const { system } = useServices();

  return async (targets, successMessage) => {
    switch (await dispatch(saveToCalendar(targets))) {
      case 'saved':
        showToast(successMessage);
        break;
      case 'permissionDenied':
        showErrorToast('Calendar access is off, so nothing was added.', {
          label: 'Settings',
          onPress: () => void system.openAppSettings(),
        });
        break;
      case 'failed':
        showErrorToast('Couldn’t save to your calendar. Check that it’s set up and try again.');
    }
  };
}
