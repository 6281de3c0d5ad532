import { getAlbumArtistIds } from '../../domain/albums';
import type { Album } from '../../services/api/types';
import { selectRecentAlbums } from '../albums/albumSelectors';
import type { RootState } from '../types';

/** The artist's newest release of the last 30 days. */
export function selectRecentRelease(state: RootState, artistId: string): Album | undefined {
  return selectRecentAlbums(state).find(album => getAlbumArtistIds(album).includes(artistId));
}
