import { useState, type ReactElement } from 'react';
import { createOptions } from '../../components/controls/choices';
import { IconButton } from '../../components/controls/IconButton';
import { UnderlineTabs } from '../../components/controls/UnderlineTabs';
import { TabHeader } from '../../components/layout/headers';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { CatalogGate } from '../../components/states/gates';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useAppDispatch } from '../../hooks/useStore';
import { setAlbumLayout } from '../../store/albums/albumFeedSlice';
import { Screen } from '../../theme/primitives';
import { AlbumFeed } from './AlbumFeed';
import { AlbumFeedSkeleton } from './AlbumFeedSkeleton';
import { AlbumFilterChips } from './AlbumFilterChips';
import type { ReleaseTab } from './useAlbumFeed';
import { useAlbumLayout } from './useAlbumLayout';
import { useMarkAlbumsSeen } from './useMarkAlbumsSeen';

const TAB_OPTIONS = createOptions<ReleaseTab>({ released: 'Released', comingSoon: 'Coming soon' });

export function NewAlbumsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { isGrid, canShowGrid } = useAlbumLayout();
  const [tab, setTab] = useState<ReleaseTab>('released');
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  useMarkAlbumsSeen();

  return (
    <Screen>
      <TabHeader title="New albums">
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={isSearching ? 'Close search' : 'Search albums'}
          onPress={() => setQuery(isSearching ? null : '')}
        />
        {canShowGrid && (
          <IconButton
            icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
            label={isGrid ? 'Show as a list' : 'Show as a grid'}
            onPress={() => dispatch(setAlbumLayout(isGrid ? 'list' : 'grid'))}
          />
        )}
      </TabHeader>
      <UnderlineTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <ListToolbar
        search={
          isSearching
            ? {
                placeholder: 'Album, artist or track',
                value: query,
                onChangeText: setQuery,
                autoFocus: true,
              }
            : undefined
        }
      >
        <AlbumFilterChips />
      </ListToolbar>
      <OfflineBanner />
      <CatalogGate subject="albums" skeleton={<AlbumFeedSkeleton />}>
        <AlbumFeed tab={tab} query={query?.trim() ?? ''} onChangeTab={setTab} />
      </CatalogGate>
    </Screen>
  );
}
