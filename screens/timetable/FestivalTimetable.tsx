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
import { selectTargetCatalog } from '../../store/catalog/catalogSelectors';
import {
  selectDayPickedSlots,
  selectTimetableDate,
} from '../../store/timetable/timetableSelectors';
import { Screen } from '../../theme/primitives';
import { FestivalChooser } from './FestivalChooser';
import { PickList } from './PickList';
import { useSaveToCalendar } from './useSaveToCalendar';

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
  const saveToCalendar = useSaveToCalendar();

  function saveDay(): void {
    void saveToCalendar(
      slots.map(slot => buildSlotTarget(slot, catalog)),
      `${formatCount(slots.length, 'set')} saved to your calendar`,
    );
  }

  function openLineup(): void {
    navigation.navigate('Festival', { festivalId: festival.id, date }, { pop: true });
  }

  return (
    <Screen>
      <StackHeader title="My timetable">
        {slots.some(slot => slot.performance.status !== 'cancelled') && (
          <>
            <IconButton icon="calendar-plus" label="Add this day to calendar" onPress={saveDay} />
            <ShareButton subjectType="timetable" subjectId={festival.id} date={date} />
          </>
        )}
      </StackHeader>
      <FestivalChooser festival={festival} onChange={onChangeDay} onAddSets={openLineup} />
      <FestivalDayChips
        dates={listDates(festival)}
        value={date}
        onChange={newDate => onChangeDay(festival.id, newDate)}
      />
      <PickList key={festival.id + date} festival={festival} slots={slots} onAddSets={openLineup} />
    </Screen>
  );
}
