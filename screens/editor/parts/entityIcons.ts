import type { IconName } from '../../../components/controls/Icon';
import type { EntityType } from '../../../services/api/types';

export const ENTITY_ICONS: Record<EntityType, IconName> = {
  artist: 'account-music-outline',
  venue: 'map-marker-outline',
  album: 'album',
  performance: 'calendar-blank-outline',
  festival: 'tent',
  setlist: 'playlist-music-outline',
  news: 'newspaper-variant-outline',
};
