import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { StackHeader } from '../../components/layout/headers';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { CatalogGate, MemberGate } from '../../components/states/gates';
import { MemberDataGate } from '../../components/states/MemberDataGate';
import { MessageState } from '../../components/states/MessageState';
import { NoticeList } from '../../components/states/NoticeList';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useAppSelector } from '../../hooks/useStore';
import { useTabAction } from '../../hooks/useTabAction';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectTimetableFestival } from '../../store/timetable/timetableSelectors';
import { Screen } from '../../theme/primitives';
import { FestivalTimetable } from './FestivalTimetable';
import { TimetableSkeleton } from './TimetableSkeleton';

export function MyTimetableScreen({ navigation, route }: ScreenProps<'MyTimetable'>): ReactElement {
  const festivalsAction = useTabAction('Browse festivals', 'Festivals');
  const festival = useAppSelector(state =>
    selectTimetableFestival(state, route.params?.festivalId),
  );
  if (festival) {
    return (
      <FestivalTimetable
        festival={festival}
        requestedDate={route.params?.date}
        onChangeDay={(festivalId, date) => navigation.setParams({ festivalId, date })}
      />
    );
  }

  const gateProps = { subject: 'your timetable', skeleton: <TimetableSkeleton /> };
  return (
    <Screen>
      <StackHeader title="My timetable" />
      <ScrollView refreshControl={<SyncRefreshControl />}>
        <MemberGate
          icon="timeline-clock-outline"
          title="Sign in to plan your festival"
          message="Pick sets, spot clashes and get reminded, even with no signal."
        >
          <OfflineBanner />
          <NoticeList />
          <CatalogGate {...gateProps}>
            <MemberDataGate {...gateProps}>
              <MessageState
                icon="timeline-clock-outline"
                title="No picks yet"
                message="Open a festival and tap + on the sets you want to see."
                action={festivalsAction}
              />
            </MemberDataGate>
          </CatalogGate>
        </MemberGate>
      </ScrollView>
    </Screen>
  );
}
