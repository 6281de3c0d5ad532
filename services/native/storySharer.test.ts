import { Linking, PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { createStorySharer } from './storySharer';

jest.mock('react-native-share', () => ({
  __esModule: true,
  Social: { InstagramStories: 'instagramstories' },
  default: { isPackageInstalled: jest.fn(), open: jest.fn(), shareSingle: jest.fn() },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const IMAGE_URI = 'data:image/jpeg;base64,AAAA';
const viewRef = { current: {} };

function createSharer(platform, metaAppId = 'meta-app-id') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createStorySharer(metaAppId);
}

test.each([
  ['ios', 3, { width: 360, height: 640 }],
  ['ios', 2, { width: 540, height: 960 }],
  ['android', 2.625, { width: 1080, height: 1920 }],
])('captures 1080 x 1920 pixels on %s at pixel ratio %d', async (platform, pixelRatio, size) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

  await createSharer(platform).captureStory(viewRef);

  expect(captureRef).toHaveBeenCalledWith(
    viewRef,
    expect.objectContaining({ ...size, result: 'data-uri' }),
  );
});

test.each([true, false])('reports canOpenURL’s result %s on iOS', async isInstalled => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(isInstalled);

  expect(await createSharer('ios').isInstagramAvailable()).toBe(isInstalled);
});

test.each([true, false])('reports isPackageInstalled’s result %s on Android', async isInstalled => {
  Share.isPackageInstalled.mockResolvedValue({ isInstalled });

  expect(await createSharer('android').isInstagramAvailable()).toBe(isInstalled);
});

test('reports Instagram as unavailable without a Meta app id', async () => {
  Share.isPackageInstalled.mockResolvedValue({ isInstalled: true });

  expect(await createSharer('android', '').isInstagramAvailable()).toBe(false);
});

test('passes the image to Instagram as the story’s background', async () => {
  await createSharer('android').shareToInstagram(IMAGE_URI);

  expect(Share.shareSingle).toHaveBeenCalledWith({
    social: 'instagramstories',
    appId: 'meta-app-id',
    backgroundImage: IMAGE_URI,
    useInternalStorage: true,
  });
});

test('opens a share sheet that does not fail on cancel', async () => {
  await createSharer('ios').openShareSheet(IMAGE_URI);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: IMAGE_URI, failOnCancel: false }),
  );
});

test('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(createSharer('android').openShareSheet(IMAGE_URI)).rejects.toThrow('not_available');
});
