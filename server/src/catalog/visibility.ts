import { sql, type SQL } from 'drizzle-orm';

// The conditions under which guests and members see a row. `published` never cascades on write:
// a row is hidden while anything that it depends on is a draft. Each condition refers to its own
// table by name, so that table must be in the query without an alias.

export const isArtistVisible: SQL = sql`artists.published`;

export const isVenueVisible: SQL = sql`venues.published`;

export const isNewsItemVisible: SQL = sql`news_items.published`;

export const isAlbumVisible: SQL = sql`(albums.published
  and exists (select from artists where artists.id = albums.artist_id and ${isArtistVisible}))`;

export const isFestivalVisible: SQL = sql`(festivals.published
  and exists (select from venues where venues.id = festivals.venue_id and ${isVenueVisible}))`;

export const isPerformanceVisible: SQL = sql`(performances.published
  and exists (select from venues where venues.id = performances.venue_id and ${isVenueVisible})
  and (performances.festival_id is null
    or exists (select from festivals where festivals.id = performances.festival_id and ${isFestivalVisible})))`;

export const isSlotArtistVisible: SQL = sql`
  exists (select from artists where artists.id = lineup_slots.artist_id and ${isArtistVisible})`;

export const isLineupSlotVisible: SQL = sql`(${isSlotArtistVisible}
  and exists (select from performances where performances.id = lineup_slots.performance_id and ${isPerformanceVisible}))`;

export const isSetlistVisible: SQL = sql`(setlists.published
  and exists (select from artists where artists.id = setlists.artist_id and ${isArtistVisible})
  and exists (select from performances where performances.id = setlists.performance_id and ${isPerformanceVisible}))`;
