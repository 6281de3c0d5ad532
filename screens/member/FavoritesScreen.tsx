import { useState, type ReactElement } from 'react';
import { createOptions } from '../../components/controls/choices';
import { UnderlineTabs } from '../../components/controls/UnderlineTabs';
import { StackHeader } from '../../components/layout/headers';
import { CatalogGate, MemberGate } from '../../components/states/gates';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { RowsSkeleton } from '../../components/states/skeletons';
import { useAppSelector } from '../../hooks/useStore';
import type { Favorite } from '../../services/api/types';
import { selectFavoriteCounts } from '../../store/account/favoriteSelectors';
import { Screen } from '../../theme/primitives';
import { FavoriteList } from './FavoriteList';
import { useRemovalUndo } from './useRemovalUndo';

const TAB_OPTIONS = createOptions<Favorite['targetType']>({
  artist: 'Artists',
  performance: 'Shows',
  venue: 'Venues',
  album: 'Albums',
});

/** Opens on the first tab that has favorites, as soon as there is one. */
function FavoriteTabs(): ReactElement {
  const counts = useAppSelector(selectFavoriteCounts);
  const firstFilledTab = TAB_OPTIONS.find(option => counts[option.value])?.value;
  const [selectedTab, setSelectedTab] = useState(firstFilledTab);
  if (!selectedTab && firstFilledTab) {
    setSelectedTab(firstFilledTab);
  }
  const tab = selectedTab ?? 'artist';
  useRemovalUndo();

  return (
    <>
      <UnderlineTabs options={TAB_OPTIONS} value={tab} onChange={setSelectedTab} />
      <OfflineBanner />
      <CatalogGate subject="your favorites" skeleton={<RowsSkeleton />}>
        <FavoriteList key={tab} targetType={tab} />
      </CatalogGate>
    </>
  );
}

export function FavoritesScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Favorites" hasDivider={false} />
      <MemberGate
        icon="star-outline"
        title="Sign in to see your favorites"
        message="Star artists, shows, venues and albums, and hear when something changes."
      >
        <FavoriteTabs />
      </MemberGate>
    </Screen>
  );
}
