import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clearMemberData } from './appActions';

/** A message that stays until the member dismisses it. */
export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  message: string;
  /** What the member entered in a write that the server refused. */
  typedText?: string;
}

const initialState: { items: Notice[] } = { items: [] };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    addNotice(state, { payload }: PayloadAction<Notice>) {
      state.items = [payload, ...state.items.filter(notice => notice.id !== payload.id)];
    },
    dismissNotice(state, { payload: noticeId }: PayloadAction<string>) {
      state.items = state.items.filter(notice => notice.id !== noticeId);
    },
  },
  extraReducers: builder => builder.addCase(clearMemberData, () => initialState),
  selectors: { selectNotices: state => state.items },
});

export const { addNotice, dismissNotice } = noticesSlice.actions;
export const { selectNotices } = noticesSlice.selectors;
