import type { ReactElement } from 'react';
import { ActionTile } from '../../components/controls/ActionTile';
import { buildPerformanceTarget } from '../../domain/scheduleTargets';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectSavedEventsByTargetId } from '../../store/calendarEvents/calendarEventsSlice';
import { selectTargetCatalog } from '../../store/catalog/catalogSelectors';
import { useSaveToCalendar } from './useSaveToCalendar';

export function CalendarActionTile({ performance }: { performance: Performance }): ReactElement {
  const target = buildPerformanceTarget(performance, useAppSelector(selectTargetCatalog));
  const isSaved = useAppSelector(state => target.id in selectSavedEventsByTargetId(state));
  const saveToCalendar = useSaveToCalendar();
  const successMessage = isSaved ? 'Updated in your calendar' : 'Added to your calendar';
  return (
    <ActionTile
      icon={isSaved ? 'calendar-check' : 'calendar-plus'}
      label="Calendar"
      aria-label={isSaved ? 'Update in calendar' : 'Add to calendar'}
      isActive={isSaved}
      disabled={target.isCancelled}
      onPress={() => void saveToCalendar([target], successMessage)}
    />
  );
}
