import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { StackHeader } from '../../components/layout/headers';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { buildStageGrid } from '../../domain/stageGrid';
import type { FestivalTimetable } from '../../domain/stageLineups';
import type { ScreenProps } from '../../navigation/routeParams';
import { Screen } from '../../theme/primitives';
import { DayBar } from './DayBar';
import { FinderButton } from './finder/FinderButton';
import type { FinderTarget } from './finder/finderRows';
import { getGridMetrics } from './grid/gridMetrics';
import { TimeGrid } from './grid/TimeGrid';
import { NoSetsState } from './NoSetsState';
import { TimetableGate } from './TimetableGate';
import { useFestivalDay } from './useFestivalDay';

function AllStages({
  timetable,
  route,
  navigation,
}: ScreenProps<'AllStages'> & { timetable: FestivalTimetable }): ReactElement {
  const day = useFestivalDay(timetable, route.params.date);
  const { festival, date, lineups } = day;
  const { fontScale } = useWindowDimensions();
  const grid = useMemo(
    () => buildStageGrid(lineups, getGridMetrics(fontScale)),
    [fontScale, lineups],
  );
  const [target, setTarget] = useState<FinderTarget>();
  const selectDate = (selectedDate: string): void => navigation.setParams({ date: selectedDate });

  return (
    <Screen>
      <StackHeader title={festival.name} hasDivider={false}>
        <FinderButton
          day={day}
          onSelect={selectedTarget => {
            setTarget(selectedTarget);
            selectDate(selectedTarget.date);
          }}
        />
        <IconButton
          icon="view-list-outline"
          label="One stage at a time"
          onPress={() =>
            navigation.popTo('Festival', { festivalId: festival.id, date }, { merge: true })
          }
        />
      </StackHeader>
      <DayBar day={day} onDateChange={selectDate} />
      <OfflineBanner />
      {grid ? (
        <TimeGrid
          key={date}
          day={day}
          grid={grid}
          target={target?.date === date ? target : undefined}
        />
      ) : (
        <ScrollView>
          <NoSetsState day={day} onDateChange={selectDate} />
        </ScrollView>
      )}
    </Screen>
  );
}

export function AllStagesScreen(props: ScreenProps<'AllStages'>): ReactElement {
  return (
    <TimetableGate festivalId={props.route.params.festivalId}>
      {timetable => <AllStages {...props} timetable={timetable} />}
    </TimetableGate>
  );
}
