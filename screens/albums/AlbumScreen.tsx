import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AlbumShelf } from '../../components/albums/AlbumShelf';
import { FavoriteButton } from '../../components/controls/FavoriteButton';
import { ShareButton } from '../../components/controls/ShareButton';
import { ArtworkHeader, useArtworkScroll } from '../../components/layout/ArtworkHeader';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { DetailRow } from '../../components/lists/DetailRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import { getAlbumArtistIds } from '../../domain/albums';
import { useArtistAlbums } from '../../hooks/useArtistAlbums';
import { useAlbum } from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routeParams';
import type { Album } from '../../services/api/types';
import { selectArtistsById } from '../../store/catalog/catalogSelectors';
import { AppText } from '../../theme/AppText';
import { Inset, Screen } from '../../theme/primitives';
import { ALBUM_BACKDROP_HEIGHT, AlbumHero } from './AlbumHero';
import { HearItLive } from './HearItLive';
import { ListenButtons } from './ListenButtons';
import { ReleaseCountdown } from './ReleaseCountdown';
import { TrackList } from './TrackList';

function AboutAlbum({ album }: { album: Album }): ReactElement | null {
  if (!album.description && !album.recordLabel) {
    return null;
  }
  return (
    <>
      <SectionHeader title="About" />
      <Inset $gap={16}>
        {album.description ? <AppText color="textSecondary">{album.description}</AppText> : null}
        {album.recordLabel ? <DetailRow label="Label" value={album.recordLabel} /> : null}
      </Inset>
    </>
  );
}

function MoreByArtist({
  artistId,
  albumId,
}: {
  artistId: string;
  albumId: string;
}): ReactElement | null {
  const artistName = useAppSelector(state => selectArtistsById(state)[artistId]?.name);
  const otherAlbums = useArtistAlbums(artistId).filter(album => album.id !== albumId);
  if (!artistName || otherAlbums.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={`More by ${artistName}`} />
      <AlbumShelf albums={otherAlbums} isArtistKnown />
    </>
  );
}

export function AlbumScreen({ route }: ScreenProps<'Album'>): ReactElement {
  const loadable = useAlbum(route.params.albumId);
  const { isSolid, scrollProps } = useArtworkScroll(ALBUM_BACKDROP_HEIGHT);
  if (loadable.status !== 'ready') {
    return <UnloadedScreen {...loadable} subject="this album" />;
  }

  const album = loadable.entity;
  return (
    <Screen>
      <ScrollView {...scrollProps}>
        <AlbumHero album={album} />
        <OfflineBanner />
        <Inset $gap={16}>
          <ReleaseCountdown album={album} />
          <ListenButtons album={album} />
          <HearItLive album={album} />
          <TrackList tracks={album.tracks} />
        </Inset>
        <AboutAlbum album={album} />
        {getAlbumArtistIds(album).map(artistId => (
          <MoreByArtist key={artistId} artistId={artistId} albumId={album.id} />
        ))}
        <BottomSpacer />
      </ScrollView>
      <ArtworkHeader title={album.title} isSolid={isSolid}>
        <ShareButton subjectType="album" subjectId={album.id} />
        <FavoriteButton targetType="album" target={album} />
      </ArtworkHeader>
    </Screen>
  );
}
