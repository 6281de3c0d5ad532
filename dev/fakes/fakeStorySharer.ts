import type { StorySharer } from '../../services/storySharer';
import type { FakeDevice } from './fakeDevice';
import { toAsync } from './fakeSystem';

export function createFakeStorySharer(device: FakeDevice): StorySharer {
  function recordStory(destination: 'instagram' | 'shareSheet'): void {
    device.setState({ sharedStories: [...device.getState().sharedStories, { destination }] });
  }
  return {
    captureStory: toAsync(() => 'data:image/jpeg;base64,'),
    isInstagramAvailable: toAsync(() => device.getState().isInstagramInstalled),
    shareToInstagram: toAsync(() => recordStory('instagram')),
    openShareSheet: toAsync(() => recordStory('shareSheet')),
  };
}
