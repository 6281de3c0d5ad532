import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AlbumShelf } from '../../components/albums/AlbumShelf';
import { ProfileHero } from '../../components/artwork/ProfileHero';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { NoUpcomingShows } from '../../components/performances/NoUpcomingShows';
import { PerformanceRow } from '../../components/performances/PerformanceRow';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { PageFooter } from '../../components/states/PageFooter';
import { getAppearanceStartAt } from '../../domain/artistHistory';
import type { ScheduledSlot } from '../../domain/performances';
import { useArtistAlbums } from '../../hooks/useArtistAlbums';
import { useAppSelector } from '../../hooks/useStore';
import type { ArtistSummary } from '../../services/api/types';
import { selectUpcomingSlots } from '../../store/catalog/catalogSelectors';
import { AboutArtist } from './AboutArtist';
import { usePastSlots } from './usePastSlots';

const COLLAPSED_SHOW_COUNT = 3;

type ProfileRow = { kind: 'show'; slot: ScheduledSlot } | { kind: 'albums' | 'pastHeading' };

function buildShowRow(slot: ScheduledSlot): ProfileRow {
  return { kind: 'show', slot };
}

interface ArtistProfileProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  artist: ArtistSummary;
}

/** Everything that scrolls on the Artist screen. */
export function ArtistProfile({ artist, ...scrollProps }: ArtistProfileProps): ReactElement {
  const { id, name, genre, photoUrl } = artist;
  const upcomingSlots = useAppSelector(state => selectUpcomingSlots(state, [id]), shallowEqual);
  const albums = useArtistAlbums(id);
  const pastSlots = usePastSlots(id);
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = compact<ProfileRow | false>([
    ...upcomingSlots.slice(0, isExpanded ? undefined : COLLAPSED_SHOW_COUNT).map(buildShowRow),
    albums.length > 0 && { kind: 'albums' },
    pastSlots.items.length > 0 && { kind: 'pastHeading' },
    ...pastSlots.items.map(buildShowRow),
  ]);
  const expandAction = {
    label: isExpanded ? 'Show fewer' : `All ${upcomingSlots.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  function renderRow({ item: row }: ListRenderItemInfo<ProfileRow>): ReactElement {
    switch (row.kind) {
      case 'show':
        return (
          <PerformanceRow
            performance={row.slot.performance}
            startAt={getAppearanceStartAt(row.slot)}
          />
        );
      case 'albums':
        return (
          <>
            <SectionHeader title="Albums" />
            <AlbumShelf albums={albums} isArtistKnown />
          </>
        );
      case 'pastHeading':
        return <SectionHeader title="Past shows" />;
    }
  }

  return (
    <FlashList
      {...scrollProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (row.kind === 'show' ? row.slot.id : row.kind)}
      getItemType={row => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl isBehindHeader />}
      onEndReached={pastSlots.loadNextPage}
      ListHeaderComponent={
        <>
          <ProfileHero id={id} name={name} imageUrl={photoUrl} overline={genre} />
          <OfflineBanner />
          <AboutArtist artistId={id} />
          <SectionHeader
            title="Upcoming"
            action={upcomingSlots.length > COLLAPSED_SHOW_COUNT ? expandAction : undefined}
          />
          {upcomingSlots.length === 0 && <NoUpcomingShows targetId={id} />}
        </>
      }
      ListFooterComponent={
        <>
          <PageFooter subject="older shows" pages={pastSlots} />
          <BottomSpacer />
        </>
      }
    />
  );
}
