import { createSelector } from '@reduxjs/toolkit';
import { addDaysToDate, compareStrings, listDates } from '../../domain/dates';
import {
  DAYS_AFTER_TODAY,
  filterByVenue,
  filterShowsInRange,
  filterShowsOnDate,
  sortShows,
  takeShowsAcrossDays,
} from '../../domain/showLists';
import type { Album, Festival, NewsSummary, Performance } from '../../services/api/types';
import { selectRecentAlbums } from '../albums/albumSelectors';
import { selectNewsById, selectPerformancesById } from '../catalog/catalogSelectors';
import { selectToday, selectUtcOffsetMinutes } from '../deviceSlice';
import { selectCityVenueIds } from './citySelectors';
import { selectCurrentFestivals } from './festivalListSelectors';

const MAX_WEEK_SHOW_COUNT = 6;
const MAX_FESTIVAL_COUNT = 6;
const MAX_ALBUM_COUNT = 12;
const MAX_NEWS_COUNT = 3;

interface HomeContent {
  todayShows: Performance[];
  /** A bounded selection from the six days after today. */
  weekShows: Performance[];
  /** Of all shows in those six days. */
  weekShowCount: number;
  festivals: Festival[];
  albums: Album[];
  newsItems: NewsSummary[];
}

// This runs at launch, so it narrows the catalog to seven days before it sorts anything.
const selectHomeShows = createSelector(
  [selectPerformancesById, selectCityVenueIds, selectToday, selectUtcOffsetMinutes],
  (performancesById, venueIds, today) => {
    const dateRange = { startDate: today, endDate: addDaysToDate(today, DAYS_AFTER_TODAY) };
    const shows = sortShows(
      filterByVenue(filterShowsInRange(Object.values(performancesById), dateRange), venueIds),
    );
    const [todayShows = [], ...laterShowsByDay] = listDates(dateRange).map(date =>
      filterShowsOnDate(shows, date),
    );
    return {
      todayShows,
      weekShows: takeShowsAcrossDays(laterShowsByDay, MAX_WEEK_SHOW_COUNT),
      weekShowCount: shows.length - todayShows.length,
    };
  },
);

const selectNewestNews = createSelector([selectNewsById], newsById =>
  Object.values(newsById).sort((first, second) =>
    compareStrings(second.publishedAt, first.publishedAt),
  ),
);

/** Everything that Home lists. The active city filters its shows and festivals. */
export const selectHomeContent = createSelector(
  [
    selectHomeShows,
    selectCurrentFestivals,
    selectCityVenueIds,
    selectRecentAlbums,
    selectNewestNews,
  ],
  (homeShows, festivals, venueIds, albums, newsItems): HomeContent => ({
    ...homeShows,
    festivals: filterByVenue(festivals, venueIds).slice(0, MAX_FESTIVAL_COUNT),
    albums: albums.slice(0, MAX_ALBUM_COUNT),
    newsItems: newsItems.slice(0, MAX_NEWS_COUNT),
  }),
);
