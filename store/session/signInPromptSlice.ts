import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { startSession } from './sessionSlice';

export interface SignInPrompt {
  /** The sheet's heading, such as "Sign in to save Slow Ferry". */
  title: string;
  /** Dispatched once after sign-in, when the sheet has closed. */
  pendingAction?: UnknownAction;
}

export const GUEST_PROMPT: SignInPrompt = { title: 'Sign in to Sidestage' };
export const EXPIRED_SESSION_PROMPT: SignInPrompt = { title: 'Sign in again' };

const initialState: SignInPrompt & { isOpen: boolean } = { isOpen: false, title: '' };

export const signInPromptSlice = createSlice({
  name: 'signInPrompt',
  initialState,
  reducers: {
    openSignInPrompt: (_state, { payload }: PayloadAction<SignInPrompt>) => ({
      ...payload,
      isOpen: true,
    }),
    /** Closes the sheet and discards the pending action. The title stays for the closing animation. */
    dismissSignInPrompt: ({ title }) => ({ title, isOpen: false }),
  },
  extraReducers: builder =>
    builder.addCase(startSession, state => {
      state.isOpen = false;
    }),
});

export const { openSignInPrompt, dismissSignInPrompt } = signInPromptSlice.actions;
export const selectSignInPrompt = signInPromptSlice.selectSlice;
