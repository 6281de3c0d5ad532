import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { STORY_SIZE } from '../../../domain/storyLayout';
import type { Story } from '../../../formatters/stories';
import { joinDetails } from '../../../formatters/text';
import { darkTheme } from '../../../theme/themes';
import { PosterLayout } from './PosterLayout';
import { SetlistLayout } from './SetlistLayout';
import type { StoryLayoutProps } from './StoryFrame';
import { TimetableLayout } from './TimetableLayout';

function StoryLayout({ story, onSettledChange }: StoryLayoutProps<Story>): ReactElement {
  switch (story.layout) {
    case 'setlist':
      return <SetlistLayout story={story} onSettledChange={onSettledChange} />;
    case 'timetable':
      return <TimetableLayout story={story} onSettledChange={onSettledChange} />;
    default:
      return <PosterLayout story={story} onSettledChange={onSettledChange} />;
  }
}

/** The view that is captured: always dark, and laid out at `STORY_SIZE` on every phone. */
export function StoryImage({
  ref,
  ...layoutProps
}: StoryLayoutProps<Story> & { ref: Ref<View> }): ReactElement {
  const { title, subtitle, overline } = layoutProps.story;
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`Story image: ${joinDetails(title, subtitle, overline)}`}
      style={styles.canvas}
    >
      <ThemeProvider theme={darkTheme}>
        <StoryLayout {...layoutProps} />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...STORY_SIZE, overflow: 'hidden', backgroundColor: darkTheme.colors.background },
});
