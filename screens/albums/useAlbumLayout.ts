import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppSelector } from '../../hooks/useStore';
import { selectAlbumLayout } from '../../store/albums/albumFeedSlice';

const MIN_GRID_WIDTH = 260;

/** The remembered layout, except that text too large for two columns always gets the list. */
export function useAlbumLayout(): { isGrid: boolean; canShowGrid: boolean } {
  const layout = useAppSelector(selectAlbumLayout);
  const canShowGrid = !useIsNarrow(MIN_GRID_WIDTH);
  return { isGrid: canShowGrid && layout === 'grid', canShowGrid };
}
