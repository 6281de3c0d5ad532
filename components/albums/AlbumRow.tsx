import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Album } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { Row } from '../../theme/primitives';
import { Artwork } from '../artwork/Artwork';
import { Badge } from '../controls/Badge';
import { FavoriteButton } from '../controls/FavoriteButton';
import { Icon } from '../controls/Icon';
import { UnseenDot } from '../controls/UnseenDot';
import { MediaRow } from '../lists/MediaRow';
import { useAlbumSummary } from './useAlbumSummary';

/** Below this width, the badge does not fit beside the release line. */
const MIN_LIVE_BADGE_WIDTH = 350;

function LiveMarker({ label }: { label: string }): ReactElement {
  return useSafeAreaFrame().width < MIN_LIVE_BADGE_WIDTH ? (
    <View role="img" aria-label={label}>
      <Icon name="microphone-variant" size={18} />
    </View>
  ) : (
    <Badge label={label} />
  );
}

export const AlbumRow = memo(function AlbumRow({
  album,
  isUnseen,
}: {
  album: Album;
  isUnseen?: boolean;
}): ReactElement {
  const { artistNames, releaseLine, liveLabel, openAlbum } = useAlbumSummary(album);
  return (
    <MediaRow
      artwork={<Artwork id={album.id} name={album.title} imageUrl={album.coverUrl} width={68} />}
      overline={
        <>
          <Row $gap={4}>
            {isUnseen && <UnseenDot label="New" />}
            <AppText variant="captionStrong" color="accent">
              {releaseLine}
            </AppText>
          </Row>
          {liveLabel ? <LiveMarker label={liveLabel} /> : null}
        </>
      }
      title={album.title}
      subtitle={artistNames}
      trailing={<FavoriteButton targetType="album" target={album} />}
      onPress={openAlbum}
    />
  );
});
