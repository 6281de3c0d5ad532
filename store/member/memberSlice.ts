import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { applyMemberWrite, type MemberData } from '../../domain/memberWrites';
import { clearMemberData } from '../appActions';
import { startSession } from '../session/sessionSlice';
import { acknowledgeWrite } from '../writeQueue/writeQueueSlice';

const initialState: MemberData = {
  user: null,
  isLoaded: false,
  favoritesByTargetId: {},
  picksBySlotId: {},
  ticketsById: {},
};

/** What the server has confirmed. Screens read `memberSelectors`, which add the queued writes. */
export const memberSlice = createSlice({
  name: 'member',
  initialState,
  reducers: {
    // Equal data keeps its references, so an uneventful sync renders and stores nothing.
    receiveMemberData: (state, { payload }: PayloadAction<MemberData>) =>
      isEqual(original(state), payload) ? state : payload,
  },
  extraReducers: builder =>
    builder
      .addCase(startSession, (state, { payload: user }) => ({ ...state, user }))
      .addCase(acknowledgeWrite, (state, { payload: write }) => applyMemberWrite(state, write))
      .addCase(clearMemberData, () => initialState),
});

export const { receiveMemberData } = memberSlice.actions;
