import { Linking, PixelRatio, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { STORY_IMAGE_SIZE, type StorySharer } from '../storySharer';

const JPEG_QUALITY = 0.95;

/** `shareSingle` reports success without Instagram, so this is checked first. */
async function isInstagramInstalled(): Promise<boolean> {
  return Platform.OS === 'ios'
    ? Linking.canOpenURL('instagram-stories://share')
    : (await Share.isPackageInstalled('com.instagram.android')).isInstalled;
}

export function createStorySharer(metaAppId = ''): StorySharer {
  return {
    captureStory(viewRef) {
      // view-shot 5 reads the size as points on iOS and as pixels on Android.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      return captureRef(viewRef, {
        width: STORY_IMAGE_SIZE.width / pixelsPerUnit,
        height: STORY_IMAGE_SIZE.height / pixelsPerUnit,
        format: 'jpg',
        quality: JPEG_QUALITY,
        // On Android, a temporary file can be in the external cache, which share cannot serve.
        result: 'data-uri',
      });
    },
    isInstagramAvailable: async () => metaAppId !== '' && (await isInstagramInstalled()),
    async shareToInstagram(imageUri) {
      await Share.shareSingle({
        social: Social.InstagramStories,
        appId: metaAppId,
        backgroundImage: imageUri,
        useInternalStorage: true,
      });
    },
    async openShareSheet(imageUri) {
      await Share.open({
        url: imageUri,
        type: 'image/jpeg',
        // Only Android appends the extension.
        filename: Platform.OS === 'ios' ? 'Sidestage.jpg' : 'Sidestage',
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
  };
}
