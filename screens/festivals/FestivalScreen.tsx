import { useCallback, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { FilledButton } from '../../components/controls/buttons';
import { IconButton } from '../../components/controls/IconButton';
import { ShareButton } from '../../components/controls/ShareButton';
import { ArtworkHeader } from '../../components/layout/ArtworkHeader';
import { BottomBar } from '../../components/layout/BottomBar';
import { getLineupIndex, type FestivalTimetable } from '../../domain/stageLineups';
import { formatCount, joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectFestivalPickCount } from '../../store/timetable/timetableSelectors';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/metrics';
import { Divider, Fill, Row, Screen } from '../../theme/primitives';
import { DayBar } from './DayBar';
import { FestivalHero, useHeroSize } from './FestivalHero';
import { FinderButton } from './finder/FinderButton';
import { ScrollerEdge } from './ScrollerEdge';
import { StagePager } from './stagePages/StagePager';
import { StageTabs } from './stagePages/StageTabs';
import { useCollapsingHero } from './stagePages/useCollapsingHero';
import { TimetableGate } from './TimetableGate';
import { useFestivalDay } from './useFestivalDay';

function MyTimetableBar({ festivalId, date }: { festivalId: string; date: string }): ReactElement {
  const navigation = useAppNavigation();
  const pickCount = useAppSelector(state => selectFestivalPickCount(state, festivalId));
  return (
    <BottomBar>
      <FilledButton
        label={joinDetails('My timetable', pickCount > 0 && formatCount(pickCount, 'pick'))}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        onPress={() => navigation.navigate('MyTimetable', { festivalId, date })}
      />
    </BottomBar>
  );
}

function FestivalDetail({
  timetable,
  route,
  navigation,
}: ScreenProps<'Festival'> & { timetable: FestivalTimetable }): ReactElement {
  const day = useFestivalDay(timetable, route.params.date);
  const { festival, date, lineups } = day;
  const lineupIndex = getLineupIndex(lineups, route.params.stage);
  const [foundSlotId, setFoundSlotId] = useState<string>();
  const { collapsibleHeight } = useHeroSize();
  const hero = useCollapsingHero(collapsibleHeight);

  const selectDate = useCallback(
    (selectedDate: string) => navigation.setParams({ date: selectedDate }),
    [navigation],
  );
  const selectStage = useCallback((stage: string) => navigation.setParams({ stage }), [navigation]);

  return (
    <Screen>
      {/* The negative margin starts the pages where the tabs end once the hero has collapsed. */}
      <Animated.View
        style={[
          styles.heroAndTabs,
          { marginBottom: -collapsibleHeight, transform: [{ translateY: hero.translateY }] },
        ]}
      >
        <View aria-hidden={hero.isCollapsed} style={styles.hero}>
          <FestivalHero festival={festival} />
        </View>
        <PinnedControls>
          <DayBar day={day} onDateChange={selectDate} />
          <TabRow>
            <Fill>
              <StageTabs day={day} selectedIndex={lineupIndex} onStageChange={selectStage} />
            </Fill>
            <ScrollerEdge />
            <FinderButton
              day={day}
              onSelect={({ slotId, ...params }) => {
                setFoundSlotId(slotId);
                navigation.setParams(params);
              }}
            />
          </TabRow>
          <Divider />
        </PinnedControls>
      </Animated.View>
      <StagePager
        day={day}
        selectedIndex={lineupIndex}
        foundSlotId={foundSlotId}
        hero={hero}
        onStageChange={selectStage}
        onDateChange={selectDate}
      />
      <MyTimetableBar festivalId={festival.id} date={date} />
      <View style={[StyleSheet.absoluteFill, styles.header]}>
        <ArtworkHeader title={festival.name} isSolid={hero.isCollapsed}>
          <ShareButton subjectType="festival" subjectId={festival.id} />
          <IconButton
            icon="view-week-outline"
            label="All stages"
            onPress={() => navigation.navigate('AllStages', { festivalId: festival.id, date })}
          />
        </ArtworkHeader>
      </View>
    </Screen>
  );
}

export function FestivalScreen(props: ScreenProps<'Festival'>): ReactElement {
  return (
    <TimetableGate festivalId={props.route.params.festivalId}>
      {timetable => <FestivalDetail {...props} timetable={timetable} />}
    </TimetableGate>
  );
}

const PinnedControls = styled.View`
  background-color: ${({ theme }) => theme.colors.background};
`;

const TabRow = styled(Row)`
  padding-right: 14px;
`;

const styles = StyleSheet.create({
  heroAndTabs: { zIndex: 1, pointerEvents: 'box-none' },
  hero: { pointerEvents: 'box-none' },
  header: { zIndex: 2, pointerEvents: 'box-none' },
});
