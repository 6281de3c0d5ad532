import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../services/api/types';
import { clearMemberData } from '../appActions';

export interface SessionState {
  /** Increases at each sign-in and sign-out, which identifies late responses to an old token. */
  generation: number;
  /** The server refused the token. The member's data and queued writes stay until they sign in. */
  isExpired: boolean;
}

const initialState: SessionState = { generation: 0, isExpired: false };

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
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(startSession, clearMemberData), state => ({
      generation: state.generation + 1,
      isExpired: false,
    })),
  selectors: { selectIsSessionExpired: state => state.isExpired },
});

export const { expireSession } = sessionSlice.actions;
export const { selectIsSessionExpired } = sessionSlice.selectors;
