import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_ALBUM_FILTERS, type AlbumFilters } from '../../domain/albums';
import { clearMemberData } from '../appActions';

type AlbumLayout = 'grid' | 'list';

interface AlbumFeedState {
  layout: AlbumLayout;
  filters: AlbumFilters;
  /** The recent albums at the end of the last visit. Null before the first visit. */
  seenAlbumIds: string[] | null;
}

const initialState: AlbumFeedState = {
  layout: 'grid',
  filters: NO_ALBUM_FILTERS,
  seenAlbumIds: null,
};

export const albumFeedSlice = createSlice({
  name: 'albumFeed',
  initialState,
  reducers: {
    setAlbumLayout(state, { payload }: PayloadAction<AlbumLayout>) {
      state.layout = payload;
    },
    updateAlbumFilters(state, { payload }: PayloadAction<Partial<AlbumFilters>>) {
      Object.assign(state.filters, payload);
    },
    setSeenAlbumIds(state, { payload }: PayloadAction<string[]>) {
      state.seenAlbumIds = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(clearMemberData, state => {
      state.filters.isFavoriteArtistsOnly = false;
    }),
  selectors: {
    selectAlbumLayout: state => state.layout,
    selectAlbumFilters: state => state.filters,
    selectSeenAlbumIds: state => state.seenAlbumIds,
  },
});

export const { setAlbumLayout, updateAlbumFilters, setSeenAlbumIds } = albumFeedSlice.actions;
export const { selectAlbumLayout, selectAlbumFilters, selectSeenAlbumIds } =
  albumFeedSlice.selectors;
