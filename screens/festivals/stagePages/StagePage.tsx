import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import styled from 'styled-components/native';
import { SyncRefreshControl } from '../../../components/lists/SyncRefreshControl';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { getVenueClockDifference } from '../../../domain/festivalDays';
import type { StageLineup } from '../../../domain/stageLineups';
import { useServices } from '../../../hooks/useServices';
import type { LineupSlot } from '../../../services/api/types';
import { getCurrentInstant } from '../../../services/system';
import { AppText } from '../../../theme/AppText';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { NoSetsState } from '../NoSetsState';
import type { FestivalDay } from '../useFestivalDay';
import { SetRow } from './SetRow';
import { buildStageRows, getCurrentRowIndex, type StageRow } from './stageRows';
import { useHeroListProps, type CollapsingHero } from './useCollapsingHero';

/** The rows that a small phone shows below the expanded hero. */
const ROW_COUNT_BELOW_HERO = 2;

const AnimatedList = Animated.createAnimatedComponent(FlashList<StageRow>);

interface StagePageProps {
  day: FestivalDay;
  lineup: StageLineup;
  /** A search result to open on and highlight. Otherwise the page opens on the current set. */
  foundSlot: LineupSlot | undefined;
  height: number;
  hero: CollapsingHero;
  isActive: boolean;
  onDateChange: (date: string) => void;
}

export const StagePage = memo(function StagePage({
  day,
  lineup,
  foundSlot,
  height,
  hero,
  isActive,
  onDateChange,
}: StagePageProps): ReactElement {
  const { clock } = useServices();
  const { festival, date, timeZone, isCancelled } = day;
  const rows = useMemo(
    () => buildStageRows(lineup.slots, date, timeZone),
    [date, lineup, timeZone],
  );
  const [initialScrollIndex] = useState(() => {
    const now = getCurrentInstant(clock);
    const index = foundSlot ? rows.indexOf(foundSlot) : getCurrentRowIndex(rows, now);
    return hero.isCollapsed || index >= ROW_COUNT_BELOW_HERO ? index : undefined;
  });
  const listProps = useHeroListProps<StageRow>(hero, isActive);

  function renderRow({ item: row }: { item: StageRow }): ReactElement {
    if (row === 'emptyState') {
      return <NoSetsState day={day} stage={lineup.stage} onDateChange={onDateChange} />;
    }
    if (row === 'midnightHeading') {
      const isSameClock = getVenueClockDifference(festival, timeZone) === 0;
      return (
        <Heading role="heading" variant="label" color="textSecondary">
          {isSameClock ? 'After midnight' : 'After midnight at the festival'}
        </Heading>
      );
    }
    return (
      <SetRow
        slot={row}
        festivalId={festival.id}
        stageIndex={lineup.stageIndex}
        isCancelled={isCancelled}
        isHighlighted={row === foundSlot}
      />
    );
  }

  return (
    <AnimatedList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => (typeof row === 'string' ? row : 'set')}
      initialScrollIndex={initialScrollIndex}
      scrollEventThrottle={16}
      // A short list must still scroll far enough to collapse the hero.
      contentContainerStyle={{ minHeight: height + hero.collapsibleHeight }}
      refreshControl={<SyncRefreshControl progressViewOffset={hero.collapsibleHeight} />}
      ListHeaderComponent={
        <View style={{ paddingTop: hero.collapsibleHeight }}>
          <OfflineBanner />
        </View>
      }
    />
  );
});

const Heading = styled(AppText)`
  padding: 16px ${SCREEN_MARGIN}px 0;
`;
