import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { StackHeader } from '../../components/layout/headers';
import { MemberGate } from '../../components/states/gates';
import { MessageState } from '../../components/states/MessageState';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import { findFestivalDate } from '../../domain/festivalDays';
import { buildTimetableStory } from '../../formatters/stories';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFestival } from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { RootStackParams } from '../../navigation/routeParams';
import type { Festival } from '../../services/api/types';
import {
  selectDayPickedSlots,
  selectFirstPickDate,
} from '../../store/timetable/timetableSelectors';
import { Screen } from '../../theme/primitives';
import { selectStoryContext } from './selectStoryContext';
import { StoryScreen } from './StoryScreen';

/** Without a `requestedDate` of the festival, shares the first day that has picks. */
function DayShare({
  festival,
  requestedDate,
}: {
  festival: Festival;
  requestedDate?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const context = useAppSelector(selectStoryContext);
  const firstPickDate = useAppSelector(state => selectFirstPickDate(state, festival.id));
  const date = findFestivalDate(festival, requestedDate) ?? firstPickDate ?? festival.startDate;
  const daySlots = useAppSelector(state => selectDayPickedSlots(state, festival.id, date));
  if (daySlots.length > 0) {
    return <StoryScreen story={buildTimetableStory(festival, date, daySlots, context)} />;
  }
  return (
    <Screen>
      <StackHeader title="Share" hasDivider={false} />
      <ScrollView>
        <MemberGate
          icon="timetable"
          title="Sign in to share your timetable"
          message="Pick the sets you want to see, then post your day."
        >
          <MessageState
            icon="timetable"
            title="No sets to share yet"
            message={`Pick a few sets at ${festival.name}, then post your day.`}
            action={{
              label: 'Pick sets',
              onPress: () => navigation.replace('Festival', { festivalId: festival.id, date }),
            }}
          />
        </MemberGate>
      </ScrollView>
    </Screen>
  );
}

export function TimetableShare({ subjectId, date }: RootStackParams['Share']): ReactElement {
  const loadable = useFestival(subjectId);
  if (loadable.status !== 'ready') {
    return <UnloadedScreen {...loadable} subject="this festival" />;
  }
  return <DayShare festival={loadable.entity} requestedDate={date} />;
}
