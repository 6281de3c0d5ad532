import type { RefObject } from 'react';
import type { View } from 'react-native';

/** In pixels. */
export const STORY_IMAGE_SIZE = { width: 1080, height: 1920 };

export interface StorySharer {
  /** Returns the view of `viewRef` as a data URI of `STORY_IMAGE_SIZE`. */
  captureStory: (viewRef: RefObject<View | null>) => Promise<string>;
  /** False without Instagram, and in a build without a Meta app id. */
  isInstagramAvailable: () => Promise<boolean>;
  shareToInstagram: (imageUri: string) => Promise<void>;
  /** Also resolves when the user cancels. */
  openShareSheet: (imageUri: string) => Promise<void>;
}
