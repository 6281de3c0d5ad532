import { createSelector } from '@reduxjs/toolkit';
import { getFestivalPhase, getFestivalTimeZone } from '../../domain/festivalDays';
import { normalizeSearchText } from '../../domain/normalizeSearchText';
import { buildTicketShow, groupByPeriod, type TicketShow } from '../../domain/tickets';
import type { Ticket } from '../../services/api/types';
import { catalogApi } from '../api/catalogApi';
import {
  selectArtistsById,
  selectDaysByFestivalId,
  selectFestivals,
  selectPerformances,
  selectPerformancesById,
  selectVenuesById,
} from '../catalog/catalogSelectors';
import { selectNow } from '../deviceSlice';
import { selectTickets } from '../member/memberSelectors';
import type { RootState } from '../types';
import { selectQueuedWrites } from '../writeQueue/writeQueueSlice';
import { selectFavoriteShowsByPeriod } from './favoriteSelectors';

const selectShowSources = createSelector(
  [selectArtistsById, selectVenuesById],
  (artistsById, venuesById) => ({ artistsById, venuesById }),
);

/** Each ticket's embedded show is replaced by the synced one, where the catalog has it. */
export const selectCurrentTickets = createSelector(
  [selectTickets, selectPerformancesById, selectShowSources],
  (tickets, performancesById, sources): Ticket[] =>
    tickets.map(ticket => {
      const performance = performancesById[ticket.performanceId];
      return performance ? { ...ticket, ...buildTicketShow(performance, sources) } : ticket;
    }),
);

const selectRunningFestivalDayIds = createSelector(
  [selectFestivals, selectDaysByFestivalId, selectVenuesById, selectNow],
  (festivals, daysByFestivalId, venuesById, now) =>
    festivals
      .filter(
        festival =>
          getFestivalPhase(festival, getFestivalTimeZone(festival, venuesById), now) === 'running',
      )
      .flatMap(festival => daysByFestivalId[festival.id] ?? [])
      .map(day => day.id),
);

/** A ticket for a festival day can be a pass for all days, so it is upcoming until the last ends. */
export const selectTicketsByPeriod = createSelector(
  [selectCurrentTickets, selectRunningFestivalDayIds, selectNow],
  (tickets, dayIds, now) =>
    groupByPeriod(tickets, now, ticket => dayIds.includes(ticket.performanceId)),
);

/** Whether `ticket` is for a day that has ended, of a festival that has not. */
export function selectIsFestivalStillRunning(state: RootState, ticket: Ticket): boolean {
  return (
    ticket.performance.endAt <= selectNow(state) &&
    selectRunningFestivalDayIds(state).includes(ticket.performanceId)
  );
}

export function selectShowTicketId(state: RootState, performanceId: string): string | undefined {
  return selectTickets(state).find(ticket => ticket.performanceId === performanceId)?.id;
}

export function selectIsTicketPending(state: RootState, ticketId: string): boolean {
  return selectQueuedWrites(state).some(
    write => write.kind === 'saveTicket' && write.ticket.id === ticketId,
  );
}

/** The next show that goes ahead and that the member has a ticket for, or else has favorited. */
export const selectNextShow = createSelector(
  [selectTicketsByPeriod, selectFavoriteShowsByPeriod, selectShowSources, selectNow],
  (tickets, favoriteShows, sources, now): (TicketShow & { seatText?: string }) | undefined =>
    [
      ...tickets.upcoming.filter(({ performance }) => performance.endAt > now),
      ...favoriteShows.upcoming.map(({ performance }) => buildTicketShow(performance, sources)),
    ].find(({ performance }) => performance.isListed && performance.status !== 'cancelled'),
);

/** Looks in the synced catalog, then among the older shows that the member has opened. */
export function selectTicketShow(state: RootState, performanceId: string): TicketShow | undefined {
  const performance =
    selectPerformances(state).find(({ id }) => id === performanceId) ??
    catalogApi.endpoints.getPerformance.select(performanceId)(state).data ??
    undefined;
  return performance && buildTicketShow(performance, selectShowSources(state));
}

/** Every synced show, with its normalized title, venue and lineup. */
export const selectSearchableShows = createSelector(
  [selectPerformances, selectShowSources],
  (performances, sources) =>
    performances.map(performance => {
      const show = buildTicketShow(performance, sources);
      const artistNames = performance.lineup.map(slot => sources.artistsById[slot.artistId]?.name);
      const names = [performance.title, show.performance.venueName, ...artistNames];
      return { show, searchText: normalizeSearchText(names.join(' ')) };
    }),
);
