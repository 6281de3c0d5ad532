import type { View } from 'react-native';

export interface StorySharer {
  /** Returns `view` as a 1080 x 1920 data URI. */
  captureStory: (view: View) => Promise<string>;
  isInstagramAvailable: () => Promise<boolean>;
  shareToInstagram: (imageUri: string) => Promise<void>;
  /** Also resolves when the user cancels. */
  openShareSheet: (imageUri: string) => Promise<void>;
}
