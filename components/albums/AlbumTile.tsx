import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Album } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { Row } from '../../theme/primitives';
import { Artwork } from '../artwork/Artwork';
import { Badge } from '../controls/Badge';
import { Touchable } from '../controls/Touchable';
import { UnseenDot } from '../controls/UnseenDot';
import { useAlbumSummary } from './useAlbumSummary';

interface AlbumTileProps {
  album: Album;
  isUnseen?: boolean;
  /** For one artist's albums: omits the artist and the live badge, which would all be the same. */
  isArtistKnown?: boolean;
}

export const AlbumTile = memo(function AlbumTile({
  album,
  isUnseen,
  isArtistKnown,
}: AlbumTileProps): ReactElement {
  const { artistNames, releaseLine, liveLabel, openAlbum } = useAlbumSummary(album);
  return (
    <Touchable onPress={openAlbum}>
      <Artwork id={album.id} name={album.title} imageUrl={album.coverUrl}>
        {liveLabel && !isArtistKnown ? (
          <BadgeCorner>
            <Badge label={liveLabel} icon="microphone-variant" tone="scrim" />
          </BadgeCorner>
        ) : null}
      </Artwork>
      <TitleRow $gap={4}>
        {isUnseen && <UnseenDot label="New" />}
        <AppText variant="bodyStrong" numberOfLines={1}>
          {album.title}
        </AppText>
      </TitleRow>
      {!isArtistKnown && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {artistNames}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {releaseLine}
      </AppText>
    </Touchable>
  );
});

const BadgeCorner = styled.View`
  position: absolute;
  left: 6px;
  right: 6px;
  bottom: 6px;
`;

const TitleRow = styled(Row)`
  margin-top: 8px;
`;
