import type { ReactElement } from 'react';
import { ActionTile } from '../../components/controls/ActionTile';
import { buildPerformanceTarget } from '../../domain/scheduleTargets';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectIsEventSaved } from '../../store/calendarEvents/calendarEventsSlice';
import { removeFromCalendar, saveToCalendar } from '../../store/calendarEvents/saveToCalendar';
import { selectTargetCatalog } from '../../store/catalog/catalogSelectors';
import { useCalendarUpdate } from './useCalendarUpdate';

export function CalendarActionTile({ performance }: { performance: Performance }): ReactElement {
  const target = buildPerformanceTarget(performance, useAppSelector(selectTargetCatalog));
  const isSaved = useAppSelector(state => selectIsEventSaved(state, target.id));
  const updateCalendar = useCalendarUpdate();
  if (target.isCancelled) {
    return (
      <ActionTile
        icon="calendar-remove"
        label="Remove from calendar"
        onPress={() =>
          void updateCalendar(removeFromCalendar([target.id]), 'Removed from your calendar')
        }
      />
    );
  }

  const successMessage = isSaved ? 'Updated in your calendar' : 'Added to your calendar';
  return (
    <ActionTile
      icon={isSaved ? 'calendar-check' : 'calendar-plus'}
      label="Calendar"
      aria-label={isSaved ? 'Update in calendar' : 'Add to calendar'}
      isActive={isSaved}
      onPress={() => void updateCalendar(saveToCalendar([target]), successMessage)}
    />
  );
}
