import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeepLinkState {
  /** A sidestage:// link that the navigator opens as soon as it is ready. */
  pendingUrl: string | null;
}

const initialState: DeepLinkState = { pendingUrl: null };

export const deepLinkSlice = createSlice({
  name: 'deepLink',
  initialState,
  reducers: {
    openDeepLink: (_state, { payload }: PayloadAction<string>) => ({ pendingUrl: payload }),
    clearDeepLink: () => initialState,
  },
  selectors: { selectPendingDeepLink: state => state.pendingUrl },
});

export const { openDeepLink, clearDeepLink } = deepLinkSlice.actions;
export const { selectPendingDeepLink } = deepLinkSlice.selectors;
