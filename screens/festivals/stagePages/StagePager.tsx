import { useMemo, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { TabView } from 'react-native-tab-view';
import type { FestivalDay } from '../useFestivalDay';
import { StagePage } from './StagePage';
import type { CollapsingHero } from './useCollapsingHero';

/** Pages further than this from the selected one are not mounted. */
const MOUNTED_PAGE_DISTANCE = 1;

interface StagePagerProps {
  day: FestivalDay;
  selectedIndex: number;
  foundSlotId: string | undefined;
  hero: CollapsingHero;
  onStageChange: (stage: string) => void;
  onDateChange: (date: string) => void;
}

export function StagePager({
  day,
  selectedIndex,
  foundSlotId,
  hero,
  onStageChange,
  onDateChange,
}: StagePagerProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const routes = useMemo(
    () => day.lineups.map((lineup, index) => ({ key: `stage:${lineup.stage}`, lineup, index })),
    [day.lineups],
  );

  return (
    <TabView
      lazy
      lazyPreloadDistance={MOUNTED_PAGE_DISTANCE}
      // An animated jump would pass through pages that are not mounted.
      animationEnabled={false}
      initialLayout={{ width, height }}
      navigationState={{ index: selectedIndex, routes }}
      onIndexChange={index => {
        const lineup = day.lineups[index];
        if (lineup) {
          onStageChange(lineup.stage);
        }
      }}
      renderTabBar={() => null}
      renderScene={({ route: { lineup, index }, layout }) => {
        if (Math.abs(index - selectedIndex) > MOUNTED_PAGE_DISTANCE) {
          return null;
        }
        const foundSlot = lineup.slots.find(slot => slot.id === foundSlotId);
        return (
          <StagePage
            // A page chooses its scroll position when it mounts.
            key={`${day.date}:${foundSlot?.id ?? ''}`}
            day={day}
            lineup={lineup}
            foundSlot={foundSlot}
            height={layout.height}
            hero={hero}
            isActive={index === selectedIndex}
            onDateChange={onDateChange}
          />
        );
      }}
    />
  );
}
