import { createSelector } from '@reduxjs/toolkit';
import { normalizeSearchText } from '../../domain/normalizeSearchText';
import { buildTicketShow, groupByPeriod, type TicketShow } from '../../domain/tickets';
import type { Ticket } from '../../services/api/types';
import { catalogApi } from '../api/catalogApi';
import {
  selectArtistsById,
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

export const selectTicketsByPeriod = createSelector(
  [selectCurrentTickets, selectNow],
  (tickets, now) => groupByPeriod(tickets, now),
);

export function selectIsTicketPending(state: RootState, ticketId: string): boolean {
  return selectQueuedWrites(state).some(
    write => write.kind === 'saveTicket' && write.ticket.id === ticketId,
  );
}

/** The next show that goes ahead and that the member has a ticket for, or else has favorited. */
export const selectNextShow = createSelector(
  [selectTicketsByPeriod, selectFavoriteShowsByPeriod, selectShowSources],
  (tickets, favoriteShows, sources): (TicketShow & { seatText?: string }) | undefined =>
    [
      ...tickets.upcoming,
      ...favoriteShows.upcoming.map(({ performance }) => buildTicketShow(performance, sources)),
    ].find(({ performance }) => performance.isListed && performance.status !== 'cancelled'),
);

/** Looks in the synced catalog, then among the older shows that the member has opened. */
export function selectTicketShow(state: RootState, performanceId: string): TicketShow | undefined {
  const performance =
    selectPerformances(state).find(({ id }) => id === performanceId) ??
    catalogApi.endpoints.getPerformance.select(performanceId)(state).data;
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
