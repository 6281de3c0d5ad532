import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import type { Album } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { Row } from '../../theme/primitives';
import { Artwork } from '../artwork/Artwork';
import { Badge } from '../controls/Badge';
import { IsOnArtworkContext } from '../controls/IconButton';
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
  const maxLineCount = useIsTextEnlarged() ? 2 : 1;
  return (
    <Touchable onPress={openAlbum}>
      <Artwork id={album.id} name={album.title} imageUrl={album.coverUrl}>
        {liveLabel && !isArtistKnown ? (
          <BadgeCorner>
            <IsOnArtworkContext value>
              <Badge label={liveLabel} icon="microphone-variant" tone="scrim" />
            </IsOnArtworkContext>
          </BadgeCorner>
        ) : null}
      </Artwork>
      <TitleRow $gap={4}>
        {isUnseen && <UnseenDot label="New" />}
        <AppText variant="bodyStrong" numberOfLines={maxLineCount}>
          {album.title}
        </AppText>
      </TitleRow>
      {!isArtistKnown && (
        <AppText variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
          {artistNames}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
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
