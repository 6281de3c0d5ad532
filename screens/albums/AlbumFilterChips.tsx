import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/controls/Chip';
import { createOptions } from '../../components/controls/choices';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { hasAlbumFilters, NO_ALBUM_FILTERS } from '../../domain/albums';
import { RELEASE_TYPE_LABELS } from '../../formatters/albums';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAlbumFilters, updateAlbumFilters } from '../../store/albums/albumFeedSlice';
import { selectAlbumGenres } from '../../store/albums/albumSelectors';
import { requireMember } from '../../store/session/sessionThunks';

const RELEASE_TYPE_OPTIONS = [
  { value: null, label: 'All types' },
  ...createOptions(RELEASE_TYPE_LABELS),
];

export function AlbumFilterChips(): ReactElement {
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectAlbumFilters);
  const genres = useAppSelector(selectAlbumGenres);
  const [openMenu, setOpenMenu] = useState<'releaseType' | 'genre' | null>(null);

  function toggleFavoriteArtists(): void {
    const pendingAction = updateAlbumFilters({
      isFavoriteArtistsOnly: !filters.isFavoriteArtistsOnly,
    });
    dispatch(requireMember({ title: 'Sign in to see your artists', pendingAction }));
  }

  return (
    <>
      <Chip
        label="All"
        isSelected={!hasAlbumFilters(filters)}
        onPress={() => dispatch(updateAlbumFilters(NO_ALBUM_FILTERS))}
      />
      <Chip
        role="checkbox"
        label="My artists"
        icon="star"
        isSelected={filters.isFavoriteArtistsOnly}
        onPress={toggleFavoriteArtists}
      />
      <Chip
        hasMenu
        label={filters.releaseType ? RELEASE_TYPE_LABELS[filters.releaseType] : 'Type'}
        isSelected={filters.releaseType !== null}
        onPress={() => setOpenMenu('releaseType')}
      />
      <Chip
        hasMenu
        label={filters.genre ?? 'Genre'}
        isSelected={filters.genre !== null}
        onPress={() => setOpenMenu('genre')}
      />
      <OptionSheet
        title="Type"
        isVisible={openMenu === 'releaseType'}
        options={RELEASE_TYPE_OPTIONS}
        value={filters.releaseType}
        onChange={releaseType => dispatch(updateAlbumFilters({ releaseType }))}
        onClose={() => setOpenMenu(null)}
      />
      <OptionSheet
        title="Genre"
        isVisible={openMenu === 'genre'}
        options={[
          { value: null, label: 'All genres' },
          ...genres.map(genre => ({ value: genre, label: genre })),
        ]}
        value={filters.genre}
        onChange={genre => dispatch(updateAlbumFilters({ genre }))}
        onClose={() => setOpenMenu(null)}
      />
    </>
  );
}
