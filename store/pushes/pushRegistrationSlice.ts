import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clearMemberData } from '../appActions';

interface PushRegistrationState {
  /** The device token that the server may hold for the signed-in member. */
  activeToken: string | null;
  /** The device token of a member who signed out, until the server has unregistered it. */
  revokedToken: string | null;
}

const initialState: PushRegistrationState = {
  activeToken: null,
  revokedToken: null,
};

export const pushRegistrationSlice = createSlice({
  name: 'pushRegistration',
  initialState,
  reducers: {
    setActiveToken(state, { payload }: PayloadAction<string>) {
      state.activeToken = payload;
    },
    clearRevokedToken(state) {
      state.revokedToken = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(clearMemberData, state => {
      state.revokedToken ??= state.activeToken;
      state.activeToken = null;
    }),
  selectors: {
    selectRevokedToken: state => state.revokedToken,
  },
});

export const { setActiveToken, clearRevokedToken } = pushRegistrationSlice.actions;
export const { selectRevokedToken } = pushRegistrationSlice.selectors;
