import { compact, orderBy, partition, uniq } from 'es-toolkit';
import { getAlbumArtistNames, isReleased } from '../domain/albums';
import {
  getPerformanceArtworkUrl,
  type ArtistsById,
  type ScheduledSlot,
  type VenuesById,
} from '../domain/performances';
import { getStageIndex } from '../domain/stageLineups';
import type {
  Album,
  ArtistSummary,
  Festival,
  LineupSlot,
  Performance,
  Setlist,
} from '../services/api/types';
import { RELEASE_TYPE_LABELS } from './albums';
import {
  formatAbsoluteDate,
  formatAbsoluteDay,
  formatDateRange,
  formatFullDate,
  formatTime,
} from './dates';
import { formatCount, joinDetails } from './text';

/** About three lines of a story's detail text. */
const MAX_BILL_LENGTH = 110;

export interface StoryContext {
  artistsById: ArtistsById;
  venuesById: VenuesById;
  today: string;
}

export interface StoryHeading {
  artwork: { id: string; name: string; imageUrl: string | null };
  overline: string;
  title: string;
  subtitle: string;
}

export interface PosterStory extends StoryHeading {
  layout: 'poster' | 'portrait' | 'record';
  detail: string;
  isCancelled?: boolean;
}

export interface SetlistStory extends StoryHeading {
  layout: 'setlist';
  songs: { position: number; title: string; isFirstEncore: boolean }[];
}

export interface TimetableStory extends StoryHeading {
  layout: 'timetable';
  picks: { slot: LineupSlot; artistName: string; stageIndex: number }[];
}

/** What a story image says. Its dates are absolute, because others see it on a later day. */
export type Story = PosterStory | SetlistStory | TimetableStory;

function getArtistNames(slots: LineupSlot[], artistsById: ArtistsById): string[] {
  return uniq(compact(slots.map(slot => artistsById[slot.artistId]?.name)));
}

/** `Paper Harbor · Velvet Static · +12 more` */
function formatBill(artistNames: string[]): string {
  const overflowIndex = artistNames.findIndex(
    (_name, index) =>
      index > 0 && joinDetails(...artistNames.slice(0, index + 1)).length > MAX_BILL_LENGTH,
  );
  if (overflowIndex === -1) {
    return joinDetails(...artistNames);
  }
  const hiddenCount = artistNames.length - overflowIndex;
  return joinDetails(...artistNames.slice(0, overflowIndex), `+${hiddenCount} more`);
}

function getFestivalArtwork({ id, name, posterUrl }: Festival): StoryHeading['artwork'] {
  return { id, name, imageUrl: posterUrl };
}

export function buildArtistStory(
  { id, name, genre, photoUrl }: ArtistSummary,
  nextSlot: ScheduledSlot | undefined,
  { venuesById, today }: StoryContext,
): PosterStory {
  return {
    layout: 'portrait',
    artwork: { id, name, imageUrl: photoUrl },
    overline: genre,
    title: name,
    subtitle: nextSlot ? `Live ${formatAbsoluteDay(nextSlot.startAt, today)}` : '',
    detail: nextSlot
      ? joinDetails(venuesById[nextSlot.performance.venueId]?.name, formatTime(nextSlot.startAt))
      : '',
  };
}

export function buildPerformanceStory(
  performance: Performance,
  { artistsById, venuesById, today }: StoryContext,
): PosterStory {
  const { id, title, status, startAt, venueId, lineup } = performance;
  const supportNames = getArtistNames([...lineup].reverse(), artistsById).filter(
    name => !title.includes(name),
  );
  return {
    layout: 'poster',
    artwork: { id, name: title, imageUrl: getPerformanceArtworkUrl(performance, artistsById) },
    overline: joinDetails(formatAbsoluteDay(startAt, today), formatTime(startAt)),
    title,
    subtitle: venuesById[venueId]?.name ?? '',
    detail: supportNames.length > 0 ? `With ${formatBill(supportNames)}` : '',
    isCancelled: status === 'cancelled',
  };
}

export function buildFestivalStory(
  festival: Festival,
  days: Performance[],
  { artistsById, venuesById }: StoryContext,
): PosterStory {
  const { name, startDate, endDate, venueId } = festival;
  // Each day ranks its first stage's last set highest, so that every day's headliner leads the bill.
  const rankedSlots = days.flatMap(day =>
    orderBy(day.lineup, [slot => getStageIndex(festival, slot), 'startAt'], ['asc', 'desc']).map(
      (slot, rank) => ({ ...slot, rank }),
    ),
  );
  return {
    layout: 'poster',
    artwork: getFestivalArtwork(festival),
    overline: joinDetails(formatDateRange(startDate, endDate), startDate.slice(0, 4)),
    title: name,
    subtitle: venuesById[venueId]?.name ?? '',
    detail: formatBill(getArtistNames(orderBy(rankedSlots, ['rank'], ['asc']), artistsById)),
  };
}

export function buildAlbumStory(album: Album, { artistsById, today }: StoryContext): PosterStory {
  const { id, title, coverUrl, releaseType, releaseDate, tracks, recordLabel } = album;
  const dateText = formatFullDate(releaseDate);
  return {
    layout: 'record',
    artwork: { id, name: title, imageUrl: coverUrl },
    overline: joinDetails(
      RELEASE_TYPE_LABELS[releaseType],
      isReleased(album, today) ? dateText : `Out ${dateText}`,
    ),
    title,
    subtitle: getAlbumArtistNames(album, artistsById),
    detail: joinDetails(tracks.length > 0 && formatCount(tracks.length, 'track'), recordLabel),
  };
}

export function buildSetlistStory(
  setlist: Setlist,
  performance: Performance,
  { artistsById, venuesById, today }: StoryContext,
): SetlistStory {
  const artist = artistsById[setlist.artistId];
  const name = artist?.name ?? performance.title;
  const [encoreSongs, mainSongs] = partition(setlist.songs, song => song.isEncore);
  return {
    layout: 'setlist',
    artwork: { id: setlist.artistId, name, imageUrl: artist?.photoUrl ?? performance.posterUrl },
    overline: joinDetails('Setlist', formatAbsoluteDay(performance.startAt, today)),
    title: name,
    subtitle: venuesById[performance.venueId]?.name ?? '',
    songs: [...mainSongs, ...encoreSongs].map(({ title }, index) => ({
      position: index + 1,
      title,
      isFirstEncore: index === mainSongs.length,
    })),
  };
}

/** `pickedSlots` are the member's picks on the festival day `date`, in time order. */
export function buildTimetableStory(
  festival: Festival,
  date: string,
  pickedSlots: LineupSlot[],
  { artistsById, venuesById, today }: StoryContext,
): TimetableStory {
  return {
    layout: 'timetable',
    artwork: getFestivalArtwork(festival),
    overline: joinDetails('My timetable', formatAbsoluteDate(date, today)),
    title: festival.name,
    subtitle: venuesById[festival.venueId]?.name ?? '',
    picks: pickedSlots.map(slot => ({
      slot,
      artistName: artistsById[slot.artistId]?.name ?? '',
      stageIndex: getStageIndex(festival, slot),
    })),
  };
}
