import type { StorySharer } from '../../services/storySharer';
import type { FakeDevice } from './fakeDevice';
import { wrapInPromise } from './wrapInPromise';

export function createFakeStorySharer(device: FakeDevice): StorySharer {
  function recordStory(destination: 'instagram' | 'shareSheet'): void {
    device.setState({ sharedStories: [...device.getState().sharedStories, { destination }] });
  }
  return {
    captureStory: wrapInPromise(() => 'data:image/jpeg;base64,'),
    isInstagramAvailable: wrapInPromise(() => device.getState().isInstagramInstalled),
    shareToInstagram: wrapInPromise(() => recordStory('instagram')),
    openShareSheet: wrapInPromise(() => recordStory('shareSheet')),
  };
}
