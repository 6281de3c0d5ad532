import type { EntityType } from '../../../../services/api/types';
import type { FormDefinition } from '../formDefinition';
import { albumForm } from './albumForm';
import type { AlbumValues } from './albumSchema';
import { artistForm, type ArtistValues } from './artistForm';
import { festivalForm, type FestivalValues } from './festivalForm';
import { newsForm, type NewsValues } from './newsForm';
import { performanceForm } from './performanceForm';
import type { PerformanceValues } from './performanceSchema';
import { setlistForm, type SetlistValues } from './setlistForm';
import { venueForm, type VenueValues } from './venueForm';

interface ValuesByType {
  artist: ArtistValues;
  venue: VenueValues;
  album: AlbumValues;
  performance: PerformanceValues;
  festival: FestivalValues;
  setlist: SetlistValues;
  news: NewsValues;
}

const FORM_DEFINITIONS: { [Type in EntityType]: FormDefinition<Type, ValuesByType[Type]> } = {
  artist: artistForm,
  venue: venueForm,
  album: albumForm,
  performance: performanceForm,
  festival: festivalForm,
  setlist: setlistForm,
  news: newsForm,
};

export function getFormDefinition<Type extends EntityType>(
  entityType: Type,
): FormDefinition<Type, ValuesByType[Type]> {
  return FORM_DEFINITIONS[entityType];
}
