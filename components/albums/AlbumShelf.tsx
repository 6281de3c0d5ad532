import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Album } from '../../services/api/types';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { AlbumTile } from './AlbumTile';

/** A row of album tiles that scrolls sideways. */
export function AlbumShelf({
  albums,
  isArtistKnown,
}: {
  albums: Album[];
  isArtistKnown?: boolean;
}): ReactElement {
  return (
    <FlatList
      horizontal
      data={albums}
      initialNumToRender={4}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.tile}>
          <AlbumTile album={item} isArtistKnown={isArtistKnown} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  tile: { width: 140 },
});
