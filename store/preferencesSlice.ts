import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  appearance: 'dark' | 'light' | 'system';
  /** Filters Home and Calendar. Null means all cities. */
  city: string | null;
  /** The label of the streaming link that was chosen last. */
  streamingService: string | null;
}

const initialState: Preferences = { appearance: 'dark', city: null, streamingService: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectAppearance: state => state.appearance,
    selectCity: state => state.city,
    selectStreamingService: state => state.streamingService,
  },
});

export const { updatePreferences } = preferencesSlice.actions;
export const { selectAppearance, selectCity, selectStreamingService } = preferencesSlice.selectors;
