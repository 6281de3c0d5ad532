import { use, type ReactElement } from 'react';
import { getTargetName, type FavoriteTarget } from '../../domain/favorites';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsFavorite } from '../../store/member/memberSelectors';
import { toggleFavorite } from '../../store/member/memberThunks';
import { IconButton, IsOnArtworkContext } from './IconButton';

/** The star. It subscribes to its own state, so a tap re-renders nothing around it. */
export function FavoriteButton(favoriteTarget: FavoriteTarget): ReactElement {
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector(state => selectIsFavorite(state, favoriteTarget.target.id));
  const outlineColor = use(IsOnArtworkContext) ? 'textPrimary' : 'textSecondary';
  const name = getTargetName(favoriteTarget);
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'accent' : outlineColor}
      label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
      onPress={() => dispatch(toggleFavorite(favoriteTarget))}
    />
  );
}
