import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../services/api/types';
import { clearMemberData } from '../appActions';

export interface SessionState {
  /** Increases at each sign-in and sign-out, which identifies late responses to an old token. */
  generation: number;
  /** The server refused the token. The member's data and queued writes stay until they sign in. */
  isExpired: boolean;
  /** A request to delete the account got no answer, so a refused token means that it succeeded. */
  isDeletionUnconfirmed: boolean;
}

const initialState: SessionState = {
  generation: 0,
  isExpired: false,
  isDeletionUnconfirmed: false,
};

export const startSession = createAction<User>('session/startSession');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    expireSession(state, { payload: generation }: PayloadAction<number>) {
      if (generation === state.generation) {
        state.isExpired = true;
      }
    },
    setDeletionUnconfirmed(state, { payload }: PayloadAction<boolean>) {
      state.isDeletionUnconfirmed = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(startSession, clearMemberData), state => ({
      ...initialState,
      generation: state.generation + 1,
    })),
  selectors: { selectIsSessionExpired: state => state.isExpired },
});

export const { expireSession, setDeletionUnconfirmed } = sessionSlice.actions;
export const { selectIsSessionExpired } = sessionSlice.selectors;
