import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { getAlbumArtistIds, sortAlbums } from '../domain/albums';
import type { Album } from '../services/api/types';
import { selectAlbums } from '../store/albums/albumSelectors';
import { catalogApi } from '../store/api/catalogApi';
import { selectArtistsById } from '../store/catalog/catalogSelectors';
import { useAppSelector } from './useStore';

/** Returns the artist's albums, newest first: the synced ones at once, older ones when loaded. */
export function useArtistAlbums(artistId: string): Album[] {
  const syncedAlbums = useAppSelector(selectAlbums);
  const artistsById = useAppSelector(selectArtistsById);
  const { currentData: fetchedAlbums } = catalogApi.useGetArtistAlbumsQuery(artistId);

  return useMemo(() => {
    const artistAlbums = syncedAlbums.filter(album => getAlbumArtistIds(album).includes(artistId));
    const albums = uniqBy([...artistAlbums, ...(fetchedAlbums ?? [])], album => album.id);
    return sortAlbums(albums, artistsById, 'desc');
  }, [artistId, artistsById, fetchedAlbums, syncedAlbums]);
}
