import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ShareButton } from '../../components/controls/ShareButton';
import { ArtworkHeader, useArtworkScroll } from '../../components/layout/ArtworkHeader';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { PerformanceRow } from '../../components/performances/PerformanceRow';
import { MessageState } from '../../components/states/MessageState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import type { FestivalTimetable } from '../../domain/stageLineups';
import { useAppSelector } from '../../hooks/useStore';
import { useTabAction } from '../../hooks/useTabAction';
import { selectToday } from '../../store/deviceSlice';
import { Screen } from '../../theme/primitives';
import { FestivalHero, useHeroSize } from './FestivalHero';

const UPCOMING_TEXT = {
  title: 'No timetable yet',
  message: 'Set times appear here as soon as they’re announced. Then you can pick your sets.',
};
const PAST_TEXT = {
  title: 'No timetable',
  message: 'This festival is over, and its set times weren’t listed.',
};

export function FestivalWithoutTimetable({ festival, days }: FestivalTimetable): ReactElement {
  const festivalsAction = useTabAction('See other festivals', 'Festivals');
  const isPast = useAppSelector(state => festival.endDate < selectToday(state));
  const { isSolid, scrollProps } = useArtworkScroll(useHeroSize().height);

  return (
    <Screen>
      <ScrollView {...scrollProps} refreshControl={<SyncRefreshControl isBehindHeader />}>
        <FestivalHero festival={festival} />
        <OfflineBanner />
        <MessageState
          icon="timetable"
          {...(isPast ? PAST_TEXT : UPCOMING_TEXT)}
          action={festivalsAction}
        />
        {days.length > 0 && <SectionHeader title="Days and tickets" isFirst />}
        {days.map(day => (
          <PerformanceRow key={day.id} performance={day} />
        ))}
        <BottomSpacer />
      </ScrollView>
      <ArtworkHeader title={festival.name} isSolid={isSolid}>
        <ShareButton subjectType="festival" subjectId={festival.id} />
      </ArtworkHeader>
    </Screen>
  );
}
