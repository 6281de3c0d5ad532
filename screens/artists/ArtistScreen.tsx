import type { ReactElement } from 'react';
import { PROFILE_HERO_HEIGHT } from '../../components/artwork/ProfileHero';
import { FavoriteButton } from '../../components/controls/FavoriteButton';
import { ShareButton } from '../../components/controls/ShareButton';
import { ArtworkHeader, useArtworkScroll } from '../../components/layout/ArtworkHeader';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import { useArtistSummary } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routeParams';
import { Screen } from '../../theme/primitives';
import { ArtistProfile } from './ArtistProfile';

export function ArtistScreen({ route }: ScreenProps<'Artist'>): ReactElement {
  const loadable = useArtistSummary(route.params.artistId);
  const { isSolid, scrollProps } = useArtworkScroll(PROFILE_HERO_HEIGHT);
  if (loadable.status !== 'ready') {
    return <UnloadedScreen {...loadable} subject="this artist" />;
  }

  const artist = loadable.entity;
  return (
    <Screen>
      <ArtistProfile artist={artist} {...scrollProps} />
      <ArtworkHeader title={artist.name} isSolid={isSolid}>
        <ShareButton subjectType="artist" subjectId={artist.id} />
        <FavoriteButton targetType="artist" target={artist} />
      </ArtworkHeader>
    </Screen>
  );
}
