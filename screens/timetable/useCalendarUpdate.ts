import { showErrorToast, showToast } from '../../components/states/toasts';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import type { CalendarSaveResult } from '../../store/calendarEvents/saveToCalendar';
import type { AppThunk } from '../../store/types';

/** Returns a function that applies `update` to the device's calendar and shows the result. */
export function useCalendarUpdate(): (
  update: AppThunk<Promise<CalendarSaveResult>>,
  successMessage: string,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const { system } = useServices();

  return async (update, successMessage) => {
    switch (await dispatch(update)) {
      case 'saved':
        showToast(successMessage);
        break;
      case 'permissionDenied':
        showErrorToast('Calendar access is off, so nothing was changed.', {
          label: 'Settings',
          onPress: () => void system.openAppSettings(),
        });
        break;
      case 'failed':
        showErrorToast('Couldn’t update your calendar. Check that it’s set up and try again.');
    }
  };
}
