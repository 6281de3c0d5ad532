import { partition, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { MessageState } from '../../components/states/MessageState';
import type { Song } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { SongRow } from './SongRow';

interface SongGroupProps {
  label: string;
  songs: Song[];
  firstNumber: number;
}

function SongGroup({ label, songs, firstNumber }: SongGroupProps): ReactElement {
  return (
    <View role="list" aria-label={label}>
      {songs.map((song, index) => (
        <SongRow key={index} song={song} songNumber={firstNumber + index} />
      ))}
    </View>
  );
}

/** The main set, then the encore under its own heading. Numbers continue across both. */
export function SongList({ songs }: { songs: Song[] }): ReactElement {
  if (songs.length === 0) {
    return (
      <MessageState
        icon="playlist-music-outline"
        title="No songs listed yet"
        message="Check back after the show."
      />
    );
  }
  const [encoreSongs, mainSongs] = partition(sortBy(songs, ['order']), song => song.isEncore);
  return (
    <>
      <SongGroup label="Main set" songs={mainSongs} firstNumber={1} />
      {encoreSongs.length > 0 && (
        <>
          <SectionHeader
            title={
              <AppText variant="heading" color="accent">
                Encore
              </AppText>
            }
          />
          <SongGroup label="Encore" songs={encoreSongs} firstNumber={mainSongs.length + 1} />
        </>
      )}
    </>
  );
}
