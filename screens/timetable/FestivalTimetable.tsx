import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { ShareButton } from '../../components/controls/ShareButton';
import { FestivalDayChips } from '../../components/festivals/FestivalDayChips';
import { StackHeader } from '../../components/layout/headers';
import { listDates } from '../../domain/dates';
import { buildSlotTarget } from '../../domain/scheduleTargets';
import { formatCount } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Festival } from '../../services/api/types';
import { removeFromCalendar, saveToCalendar } from '../../store/calendarEvents/saveToCalendar';
import { selectTargetCatalog } from '../../store/catalog/catalogSelectors';
import {
  selectDayPickedSlots,
  selectDaySavedSlotIds,
  selectTimetableDate,
} from '../../store/timetable/timetableSelectors';
import { Divider, Screen } from '../../theme/primitives';
import { FestivalChooser } from './FestivalChooser';
import { PickList } from './PickList';
import { useCalendarUpdate } from './useCalendarUpdate';

interface FestivalTimetableProps {
  festival: Festival;
  requestedDate?: string;
  onChangeDay: (festivalId: string, date?: string) => void;
}

export function FestivalTimetable({
  festival,
  requestedDate,
  onChangeDay,
}: FestivalTimetableProps): ReactElement {
  const navigation = useAppNavigation();
  const date = useAppSelector(state => selectTimetableDate(state, festival, requestedDate));
  const slots = useAppSelector(state => selectDayPickedSlots(state, festival.id, date));
  const catalog = useAppSelector(selectTargetCatalog);
  const savedSlotIds = useAppSelector(state => selectDaySavedSlotIds(state, festival.id, date));
  const updateCalendar = useCalendarUpdate();
  const hasScheduledPicks = slots.some(slot => slot.performance.status !== 'cancelled');

  function saveDay(): void {
    void updateCalendar(
      saveToCalendar(slots.map(slot => buildSlotTarget(slot, catalog))),
      `${formatCount(slots.length, 'set')} saved to your calendar`,
    );
  }

  function removeDay(): void {
    void updateCalendar(
      removeFromCalendar(savedSlotIds),
      `${formatCount(savedSlotIds.length, 'set')} removed from your calendar`,
    );
  }

  function openLineup(): void {
    navigation.navigate('Festival', { festivalId: festival.id, date }, { pop: true });
  }

  return (
    <Screen>
      <StackHeader title="My timetable" hasDivider={false}>
        {hasScheduledPicks && (
          <>
            <IconButton icon="calendar-plus" label="Add this day to calendar" onPress={saveDay} />
            <ShareButton subjectType="timetable" subjectId={festival.id} date={date} />
          </>
        )}
        {!hasScheduledPicks && savedSlotIds.length > 0 && (
          <IconButton
            icon="calendar-remove"
            label="Remove this day from calendar"
            onPress={removeDay}
          />
        )}
      </StackHeader>
      <FestivalChooser festival={festival} onChange={onChangeDay} onAddSets={openLineup} />
      <FestivalDayChips
        dates={listDates(festival)}
        value={date}
        onChange={newDate => onChangeDay(festival.id, newDate)}
      />
      <Divider />
      <PickList key={festival.id + date} festival={festival} slots={slots} onAddSets={openLineup} />
    </Screen>
  );
}
