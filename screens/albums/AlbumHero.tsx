import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Artwork } from '../../components/artwork/Artwork';
import { HeroArtwork } from '../../components/artwork/HeroArtwork';
import { Touchable } from '../../components/controls/Touchable';
import { getAlbumArtists, getAlbumDurationSeconds } from '../../domain/albums';
import { RELEASE_TYPE_LABELS } from '../../formatters/albums';
import { formatFullDate, formatMinutes } from '../../formatters/dates';
import { formatCount, joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Album } from '../../services/api/types';
import { selectArtistsById } from '../../store/catalog/catalogSelectors';
import { AppText } from '../../theme/AppText';
import {
  ARTWORK_SHADOW,
  HEADER_HEIGHT,
  MIN_TARGET_SIZE,
  getTitleVariant,
} from '../../theme/metrics';
import { Inset, WrappingRow } from '../../theme/primitives';

export const ALBUM_BACKDROP_HEIGHT = 400;

function formatAlbumFacts(album: Album): string {
  const durationSeconds = getAlbumDurationSeconds(album);
  return joinDetails(
    RELEASE_TYPE_LABELS[album.releaseType],
    formatFullDate(album.releaseDate),
    album.tracks.length > 0 && formatCount(album.tracks.length, 'track'),
    durationSeconds !== null && formatMinutes(Math.max(1, Math.round(durationSeconds / 60))),
  );
}

/** The cover over its own blurred copy, then the title, artists and facts. */
export function AlbumHero({ album }: { album: Album }): ReactElement {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const artists = getAlbumArtists(album, useAppSelector(selectArtistsById));
  const cover = { id: album.id, name: album.title, imageUrl: album.coverUrl };

  return (
    <View>
      <View style={StyleSheet.absoluteFill}>
        <HeroArtwork {...cover} height={ALBUM_BACKDROP_HEIGHT} blurRadius={50} />
      </View>
      <Content style={{ paddingTop: top + HEADER_HEIGHT }}>
        <Artwork {...cover} width={224} imageSize="detail" style={styles.cover} />
        <AppText role="heading" variant={getTitleVariant(album.title)} align="center">
          {album.title}
        </AppText>
        <Artists $gap={4}>
          {artists.map((artist, index) => (
            <ArtistLink
              key={artist.id}
              role="link"
              aria-label={artist.name}
              onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
            >
              <AppText variant="bodyStrong" color="accent" align="center">
                {artist.name}
                {index < artists.length - 1 && (
                  <AppText variant="bodyStrong" color="textSecondary">
                    ,
                  </AppText>
                )}
              </AppText>
            </ArtistLink>
          ))}
        </Artists>
        <AppText variant="caption" color="textSecondary" align="center">
          {formatAlbumFacts(album)}
        </AppText>
      </Content>
    </View>
  );
}

const Content = styled(Inset)`
  align-items: center;
  padding-bottom: 16px;
`;

const Artists = styled(WrappingRow)`
  justify-content: center;
  margin: -6px 0 -8px;
`;

const ArtistLink = styled(Touchable)`
  flex-shrink: 1;
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
`;

const styles = StyleSheet.create({ cover: { marginBottom: 16, boxShadow: ARTWORK_SHADOW } });
