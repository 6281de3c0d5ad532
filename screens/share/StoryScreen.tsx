import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { FilledButton, TextButton } from '../../components/controls/buttons';
import { BottomBar } from '../../components/layout/BottomBar';
import { StackHeader } from '../../components/layout/headers';
import { showErrorToast } from '../../components/states/toasts';
import type { Story } from '../../formatters/stories';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import { Column, Screen } from '../../theme/primitives';
import { StoryImage } from './story/StoryImage';
import { StoryPreview } from './StoryPreview';

/** Checked again on foreground, because Instagram can be installed or removed meanwhile. */
function useIsInstagramAvailable(): boolean {
  const { storySharer } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  useForegroundEffect(() => {
    storySharer.isInstagramAvailable().then(setIsAvailable, () => setIsAvailable(false));
  });
  return isAvailable;
}

/** Previews `story`, and shares it once it is laid out and its images are displayed. */
export function StoryScreen({ story }: { story: Story }): ReactElement {
  const { captureStory, shareToInstagram, openShareSheet } = useServices().storySharer;
  const isInstagramAvailable = useIsInstagramAvailable();
  const storyRef = useRef<View>(null);
  const [isSettled, setIsSettled] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const isBusy = !isSettled || isSharing;

  async function shareStory(shareImage: (imageUri: string) => Promise<void>): Promise<void> {
    setIsSharing(true);
    try {
      await shareImage(await captureStory(storyRef));
    } catch {
      showErrorToast('Can’t share this story right now. Try again.');
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <Screen>
      <StackHeader title="Share" hasDivider={false} />
      <StoryPreview>
        <StoryImage ref={storyRef} story={story} onSettledChange={setIsSettled} />
      </StoryPreview>
      <BottomBar>
        <Column $gap={4}>
          <FilledButton
            icon={isInstagramAvailable ? 'instagram' : 'export-variant'}
            label={isInstagramAvailable ? 'Share to Instagram Stories' : 'Share image'}
            isBusy={isBusy}
            disabled={!isSettled}
            onPress={() =>
              void shareStory(isInstagramAvailable ? shareToInstagram : openShareSheet)
            }
          />
          {isInstagramAvailable && (
            <TextButton
              icon="export-variant"
              label="More ways to share"
              disabled={isBusy}
              onPress={() => void shareStory(openShareSheet)}
            />
          )}
        </Column>
      </BottomBar>
    </Screen>
  );
}
