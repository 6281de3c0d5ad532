import type {
  Album,
  Artist,
  EntityType,
  Festival,
  LineupSlot,
  NewsItem,
  Performance,
  Setlist,
  Venue,
} from '../../services/api/types';

export interface Catalog {
  artists: Artist[];
  venues: Venue[];
  albums: Album[];
  performances: Performance[];
  festivals: Festival[];
  setlists: Setlist[];
  news: NewsItem[];
}

export type SlotFields = Omit<LineupSlot, 'id' | 'performanceId' | 'order'>;

/** A performance before it and its slots have ids. */
export interface PerformanceFields extends Omit<
  Performance,
  'id' | 'updatedAt' | 'lineup' | 'hasSetlist'
> {
  lineup: SlotFields[];
}

// Seeds refer to each other by name. A `dayOffset` counts days from today, a time is `HH:mm` in
// the machine's zone, and an image number selects a file in artwork/.

export interface ArtistSeed extends Pick<Artist, 'name' | 'genre' | 'bio'> {
  photoNumber: number | null;
  /** Roles by member name. */
  members: Record<string, string>;
}

export interface VenueSeed extends Pick<
  Venue,
  'name' | 'addressText' | 'city' | 'lat' | 'lng' | 'capacity'
> {
  photoNumber: number | null;
}

export interface AlbumSeed extends Pick<
  Album,
  'title' | 'releaseType' | 'recordLabel' | 'description'
> {
  artistName: string;
  additionalArtistNames?: string[];
  dayOffset: number;
  coverNumber: number | null;
  /** `Title m:ss | Title m:ss` */
  trackList: string;
  isDraft?: boolean;
}

/** A null `priceText` marks a free show. The title defaults to the headliner's name. */
export type ShowRow = [
  dayOffset: number,
  startTime: string,
  venueName: string,
  artistNames: [headliner: string, ...support: string[]],
  priceText: string | null,
  posterNumber: number | null,
  options?: { title?: string; status?: Performance['status']; isDraft?: boolean },
];

/** Artist names by stage, then by `HH:mm-HH:mm`. Hours from 24 are after midnight. */
export type DayTimetable = Record<string, Record<string, string>>;

export interface FestivalSeed extends Pick<Festival, 'name' | 'stages'> {
  venueName: string;
  dayOffset: number;
  dayCount: number;
  priceText: string;
  posterNumber: number;
  timetables: DayTimetable[];
}

export interface SetlistSeed {
  artistName: string;
  dayOffset: number;
  songTitles: string[];
  encoreTitles: string[];
}

export interface NewsSeed extends Pick<NewsItem, 'title' | 'summary'> {
  dayOffset: number;
  paragraphs: string[];
  /** Names or titles of the linked entities. */
  related: Partial<Record<Exclude<EntityType, 'setlist' | 'news'>, string[]>>;
  isDraft?: boolean;
}
