import type { Venue } from '../../../services/api/types';
import { VENUES } from '../data/venues';
import { buildCatalogFields, getArtworkUrl } from '../sampleFields';

export function buildVenues(now: Date): Venue[] {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return VENUES.map(({ photoNumber, ...fields }, index) => ({
    ...buildCatalogFields('venue', index, now),
    ...fields,
    photoUrl: getArtworkUrl('stage', photoNumber),
    timeZone,
  }));
}
