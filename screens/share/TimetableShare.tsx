import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { StackHeader } from '../../components/layout/headers';
import { MemberGate } from '../../components/states/commonStates';
import { MessageState } from '../../components/states/MessageState';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import { getFestivalDates } from '../../domain/festivalDays';
import { buildTimetableStory } from '../../formatters/stories';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFestival } from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { RootStackParams } from '../../navigation/routeParams';
import { selectPickedSlots } from '../../store/member/memberSelectors';
import { Screen } from '../../theme/primitives';
import { selectStoryContext } from './selectStoryContext';
import { StoryScreen } from './StoryScreen';

/** Without a `date` of the festival, shares the first day that has picks. */
export function TimetableShare({
  subjectId: festivalId,
  date: requestedDate,
}: RootStackParams['Share']): ReactElement {
  const navigation = useAppNavigation();
  const context = useAppSelector(selectStoryContext);
  const pickedSlots = useAppSelector(selectPickedSlots);
  const loadable = useFestival(festivalId);
  if (loadable.status !== 'ready') {
    return <UnloadedScreen {...loadable} subject="this festival" />;
  }

  const festival = loadable.entity;
  const festivalSlots = pickedSlots.filter(slot => slot.performance.festivalId === festivalId);
  const date =
    getFestivalDates(festival).find(festivalDate => festivalDate === requestedDate) ??
    festivalSlots[0]?.performance.festivalDate ??
    festival.startDate;
  const daySlots = festivalSlots.filter(slot => slot.performance.festivalDate === date);
  if (daySlots.length > 0) {
    return <StoryScreen story={buildTimetableStory(festival, date, daySlots, context)} />;
  }
  return (
    <Screen>
      <StackHeader title="Share" />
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
              onPress: () => navigation.replace('Festival', { festivalId, date }),
            }}
          />
        </MemberGate>
      </ScrollView>
    </Screen>
  );
}
