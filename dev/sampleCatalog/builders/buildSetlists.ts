import type { Setlist } from '../../../services/api/types';
import { LYRICS, MUSIC_VIDEO_TITLES, SETLISTS } from '../data/setlists';
import { getArtistSlot } from '../getArtistSlot';
import { buildCatalogFields, buildExampleUrl } from '../sampleFields';
import type { Catalog } from '../types';

export function buildSetlists(
  catalog: Pick<Catalog, 'artists' | 'performances'>,
  now: Date,
): Setlist[] {
  return SETLISTS.map(({ artistName, dayOffset, songTitles, encoreTitles }, index) => {
    const { performanceId, artistId } = getArtistSlot(catalog, artistName, now, dayOffset);
    const songs = [...songTitles, ...encoreTitles].map((title, songIndex) => ({
      order: songIndex + 1,
      title,
      lyrics: LYRICS[title]?.join('\n') ?? null,
      mvUrl: MUSIC_VIDEO_TITLES.includes(title)
        ? buildExampleUrl('video', artistName, title)
        : null,
      isEncore: songIndex >= songTitles.length,
    }));
    return { ...buildCatalogFields('setlist', index, now), performanceId, artistId, songs };
  });
}
