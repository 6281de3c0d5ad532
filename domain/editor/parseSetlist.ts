import { parseTrackList } from './parseTrackList';

const ENCORE_HEADING = /^[\t -]{0,10}encores?(?: \d)?[\t :-]{0,10}$/im;

/** Reads songs as `parseTrackList` does. Those after a line that says "Encore" are the encore. */
export function parseSetlist(text: string): { title: string; isEncore: boolean }[] {
  return text
    .split(ENCORE_HEADING)
    .flatMap((section, sectionIndex) =>
      parseTrackList(section).map(({ title }) => ({ title, isEncore: sectionIndex > 0 })),
    );
}
