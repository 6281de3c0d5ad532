import { keyBy } from 'es-toolkit';
import { buildTicketShow } from '../../domain/tickets';
import type { ApiSchemas } from '../../services/api/types';
import { findAccountByToken, getAccount } from './accounts';
import { summarizeArtist } from './catalogQueries';
import { getById, getNewestFirstPage } from './responses';
import type { ApiState, Routes } from './types';

type Favorite = ApiSchemas['Favorite'];

const FAVORITE_TARGET_TYPES: Favorite['targetType'][] = ['artist', 'performance', 'venue', 'album'];

function buildFavorite(
  { catalog, getNow }: ApiState,
  targetType: Favorite['targetType'],
  targetId: string,
): Favorite {
  const fields = { targetId, createdAt: getNow().toISOString() };
  switch (targetType) {
    case 'artist':
      return { ...fields, targetType, target: summarizeArtist(getById(catalog.artists, targetId)) };
    case 'performance':
      return { ...fields, targetType, target: getById(catalog.performances, targetId) };
    case 'venue':
      return { ...fields, targetType, target: getById(catalog.venues, targetId) };
    case 'album':
      return { ...fields, targetType, target: getById(catalog.albums, targetId) };
  }
}

function buildPick(
  { catalog, getNow }: ApiState,
  lineupSlotId: string,
): ApiSchemas['TimetablePick'] {
  const festivalSlots = catalog.performances.flatMap(({ festivalId, lineup }) =>
    festivalId ? lineup.map(({ id }) => ({ id, festivalId })) : [],
  );
  const { festivalId } = getById(festivalSlots, lineupSlotId);
  return { lineupSlotId, festivalId, createdAt: getNow().toISOString() };
}

function buildTicket(
  { catalog, getNow }: ApiState,
  id: string,
  input: ApiSchemas['TicketInput'],
  createdAt = getNow().toISOString(),
): ApiSchemas['Ticket'] {
  const performance = getById(catalog.performances, input.performanceId);
  const show = buildTicketShow(performance, {
    artistsById: keyBy(catalog.artists, artist => artist.id),
    venuesById: keyBy(catalog.venues, venue => venue.id),
  });
  return {
    bookingNo: null,
    note: null,
    ...input,
    id,
    createdAt,
    performance: { ...show.performance, isListed: performance.published },
  };
}

export function createMemberRoutes(state: ApiState): Routes {
  const routes: Routes = {
    'GET /favorites': ({ token, query }) =>
      getNewestFirstPage(getAccount(state, token).favorites, query),
    'GET /picks': ({ token, query }) => getNewestFirstPage(getAccount(state, token).picks, query),
    'PUT /picks/{id}': ({ token, id }) => {
      getAccount(state, token).picks.set(id, buildPick(state, id));
    },
    'DELETE /picks/{id}': ({ token, id }) => {
      getAccount(state, token).picks.delete(id);
    },
    'GET /tickets': ({ token, query }) =>
      getNewestFirstPage(getAccount(state, token).tickets, query),
    'PUT /tickets/{id}': ({ token, id, body }) => {
      const { tickets } = getAccount(state, token);
      const ticket = buildTicket(
        state,
        id,
        body as ApiSchemas['TicketInput'],
        tickets.get(id)?.createdAt,
      );
      tickets.set(id, ticket);
      return ticket;
    },
    'DELETE /tickets/{id}': ({ token, id }) => {
      getAccount(state, token).tickets.delete(id);
    },
    'POST /feedback': ({ token, body }) => {
      const { id = state.generateId(), ...input } = body as ApiSchemas['FeedbackInput'];
      const user = findAccountByToken(state, 'sessions', token)?.user;
      state.feedback.set(id, {
        ...input,
        id,
        userId: user?.id ?? null,
        email: user && input.contactOk ? user.email : null,
        createdAt: state.getNow().toISOString(),
      });
    },
  };
  for (const targetType of FAVORITE_TARGET_TYPES) {
    routes[`PUT /favorites/${targetType}/{id}`] = ({ token, id }) => {
      getAccount(state, token).favorites.set(id, buildFavorite(state, targetType, id));
    };
    routes[`DELETE /favorites/${targetType}/{id}`] = ({ token, id }) => {
      getAccount(state, token).favorites.delete(id);
    };
  }
  return routes;
}
