import { getTargetName, type FavoriteTarget } from '../../domain/favorites';
import type { LineupSlot } from '../../services/api/types';
import { getCurrentInstant } from '../../services/system';
import { selectArtistsById } from '../catalog/catalogSelectors';
import { requireMember } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { enqueueWrite } from '../writeQueue/writeQueueSlice';
import { selectIsFavorite, selectIsPicked } from './memberSelectors';

export function toggleFavorite(favoriteTarget: FavoriteTarget): AppThunk {
  return (dispatch, getState, { clock }) => {
    const targetId = favoriteTarget.target.id;
    const favorite = {
      ...favoriteTarget,
      targetId,
      createdAt: getCurrentInstant(clock),
    };
    const kind = selectIsFavorite(getState(), targetId) ? 'removeFavorite' : 'addFavorite';
    dispatch(
      requireMember({
        title: `Sign in to save ${getTargetName(favoriteTarget)}`,
        pendingAction: enqueueWrite({ kind, favorite }),
      }),
    );
  };
}

export function togglePick(slot: LineupSlot, festivalId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const pick = {
      lineupSlotId: slot.id,
      festivalId,
      createdAt: getCurrentInstant(clock),
    };
    const kind = selectIsPicked(getState(), slot.id) ? 'removePick' : 'addPick';
    const artistName = selectArtistsById(getState())[slot.artistId]?.name ?? 'this set';
    dispatch(
      requireMember({
        title: `Sign in to pick ${artistName}`,
        pendingAction: enqueueWrite({ kind, pick, artistName }),
      }),
    );
  };
}
