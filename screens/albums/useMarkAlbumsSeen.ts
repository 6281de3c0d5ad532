import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSeenAlbumIds, setSeenAlbumIds } from '../../store/albums/albumFeedSlice';
import { selectRecentAlbums } from '../../store/albums/albumSelectors';
import { selectHasCatalog } from '../../store/catalog/catalogSelectors';
import type { AppThunk } from '../../store/types';

function markRecentAlbumsSeen(): AppThunk {
  return (dispatch, getState) => {
    dispatch(setSeenAlbumIds(selectRecentAlbums(getState()).map(album => album.id)));
  };
}

/** Unseen marks last for one visit, which ends when the member leaves the tab or the app. */
export function useMarkAlbumsSeen(): void {
  const dispatch = useAppDispatch();
  const hasCatalog = useAppSelector(selectHasCatalog);
  const isFirstVisit = useAppSelector(state => selectSeenAlbumIds(state) === null);
  // Opening an album covers the tab but does not end the visit.
  const isTabSelected = useNavigationState(state => state.routes[state.index]?.name === 'Albums');
  const isVisiting = isTabSelected && hasCatalog;

  useEffect(() => {
    if (isVisiting && isFirstVisit) {
      dispatch(markRecentAlbumsSeen());
    }
  }, [dispatch, isFirstVisit, isVisiting]);

  useEffect(() => {
    if (!isVisiting) {
      return;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        dispatch(markRecentAlbumsSeen());
      }
    });
    return () => {
      subscription.remove();
      dispatch(markRecentAlbumsSeen());
    };
  }, [dispatch, isVisiting]);
}
