import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip, ChipRow } from '../../components/controls/Chip';
import { ShareButton } from '../../components/controls/ShareButton';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { StackHeader } from '../../components/layout/headers';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { MessageState } from '../../components/states/MessageState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import { getLoadable, usePerformance } from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routeParams';
import type { Performance, Setlist } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import { selectArtistsById } from '../../store/catalog/catalogSelectors';
import { Screen } from '../../theme/primitives';
import { SetlistSkeleton } from './SetlistSkeleton';
import { SetlistSummary } from './SetlistSummary';
import { SongList } from './SongList';

function sortHeadlinerFirst(setlists: Setlist[], { lineup }: Performance): Setlist[] {
  const artistIds = lineup.map(slot => slot.artistId);
  return orderBy(setlists, [setlist => artistIds.lastIndexOf(setlist.artistId)], ['desc']);
}

export function SetlistScreen({ route, navigation }: ScreenProps<'Setlist'>): ReactElement {
  const { performanceId, artistId } = route.params;
  const artistsById = useAppSelector(selectArtistsById);
  const performanceLoadable = usePerformance(performanceId);
  const setlistsLoadable = getLoadable(catalogApi.useGetPerformanceSetlistsQuery(performanceId));

  const unloadedProps = {
    title: 'Setlist',
    subject: 'this setlist',
    skeleton: <SetlistSkeleton />,
  };
  if (performanceLoadable.status !== 'ready') {
    return <UnloadedScreen {...performanceLoadable} {...unloadedProps} />;
  }
  if (setlistsLoadable.status !== 'ready') {
    return <UnloadedScreen {...setlistsLoadable} {...unloadedProps} />;
  }

  const performance = performanceLoadable.entity;
  const setlists = sortHeadlinerFirst(setlistsLoadable.entity, performance);
  const selectedSetlist = setlists.find(setlist => setlist.artistId === artistId) ?? setlists[0];
  return (
    <Screen>
      <StackHeader title="Setlist">
        {selectedSetlist && (
          <ShareButton
            subjectType="setlist"
            subjectId={performanceId}
            artistId={selectedSetlist.artistId}
          />
        )}
      </StackHeader>
      <ScrollView refreshControl={<SyncRefreshControl />}>
        <OfflineBanner />
        {setlists.length > 1 && (
          <ChipRow>
            {setlists.map((setlist, index) => (
              <Chip
                key={setlist.id}
                label={artistsById[setlist.artistId]?.name ?? `Set ${index + 1}`}
                isSelected={setlist === selectedSetlist}
                onPress={() => navigation.setParams({ artistId: setlist.artistId })}
              />
            ))}
          </ChipRow>
        )}
        {selectedSetlist ? (
          <>
            <SetlistSummary setlist={selectedSetlist} performance={performance} />
            <SongList key={selectedSetlist.id} songs={selectedSetlist.songs} />
          </>
        ) : (
          <MessageState
            icon="playlist-music-outline"
            title="No setlist yet"
            message="Setlists usually go up after the show."
            action={{
              label: 'See the show',
              onPress: () => navigation.popTo('Performance', { performanceId }),
            }}
          />
        )}
        <BottomSpacer />
      </ScrollView>
    </Screen>
  );
}
