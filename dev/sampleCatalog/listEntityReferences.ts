import type { EntityReference, EntityType } from '../../services/api/types';
import { getEntityName } from './sampleFields';
import type { Catalog } from './types';

type LinkableCatalog = Omit<Catalog, 'setlists' | 'news'>;

function buildReference(
  entityType: EntityType,
  entity: LinkableCatalog[keyof LinkableCatalog][number],
  imageUrl: string | null,
): EntityReference {
  return { entityType, id: entity.id, title: getEntityName(entity), imageUrl };
}

/** Returns a reference to each entity of `catalog` that a news item can link to. */
export function listEntityReferences(catalog: LinkableCatalog): EntityReference[] {
  return [
    ...catalog.artists.map(artist => buildReference('artist', artist, artist.photoUrl)),
    ...catalog.venues.map(venue => buildReference('venue', venue, venue.photoUrl)),
    ...catalog.albums.map(album => buildReference('album', album, album.coverUrl)),
    ...catalog.performances.map(show => buildReference('performance', show, show.posterUrl)),
    ...catalog.festivals.map(festival => buildReference('festival', festival, festival.posterUrl)),
  ];
}
