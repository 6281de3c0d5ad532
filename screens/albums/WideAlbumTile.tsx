import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useAlbumSummary } from '../../components/albums/useAlbumSummary';
import { Artwork } from '../../components/artwork/Artwork';
import { Badge } from '../../components/controls/Badge';
import { Touchable } from '../../components/controls/Touchable';
import { UnseenDot } from '../../components/controls/UnseenDot';
import type { Album } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Column, Fill, Row } from '../../theme/primitives';

/** Spans both grid columns, with the text beside the cover. */
export function WideAlbumTile({
  album,
  isUnseen,
}: {
  album: Album;
  isUnseen: boolean;
}): ReactElement {
  const { artistNames, releaseLine, liveLabel, openAlbum } = useAlbumSummary(album);
  return (
    <Container onPress={openAlbum}>
      <Fill>
        <Artwork id={album.id} name={album.title} imageUrl={album.coverUrl} />
      </Fill>
      <Fill $gap={8}>
        <Column>
          <Row $gap={4}>
            {isUnseen && <UnseenDot label="New" />}
            <AppText variant="bodyStrong" numberOfLines={3}>
              {album.title}
            </AppText>
          </Row>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {artistNames}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {releaseLine}
          </AppText>
        </Column>
        {liveLabel ? <Badge label={liveLabel} icon="microphone-variant" /> : null}
      </Fill>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  margin: 0 ${SCREEN_MARGIN}px 16px;
`;
