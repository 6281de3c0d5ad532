import type { Artist } from '../../../services/api/types';
import { ELECTRONIC_ARTISTS } from '../data/artists/electronic';
import { FOLK_ARTISTS } from '../data/artists/folk';
import { POP_ARTISTS } from '../data/artists/pop';
import { ROCK_ARTISTS } from '../data/artists/rock';
import { SOUL_ARTISTS } from '../data/artists/soul';
import { buildCatalogFields, getArtworkUrl } from '../sampleFields';

const ARTISTS = [POP_ARTISTS, FOLK_ARTISTS, ROCK_ARTISTS, ELECTRONIC_ARTISTS, SOUL_ARTISTS].flat();

export function buildArtists(now: Date): Artist[] {
  return ARTISTS.map(({ photoNumber, members, ...fields }, index) => ({
    ...buildCatalogFields('artist', index, now),
    ...fields,
    photoUrl: getArtworkUrl('stage', photoNumber),
    members: Object.entries(members).map(([name, role]) => ({ name, role })),
  }));
}
