import { launchImageLibraryAsync } from 'expo-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

test('returns the chosen image as a form file', async () => {
  const uri = 'file:///cache/1.png';
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, mimeType: 'image/png' }],
  });

  expect(await imagePicker.pickImage()).toEqual({
    uri,
    formValue: { uri, name: 'image', type: 'image/png' },
  });
});

test('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('passes the options that convert HEIC on both platforms', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await imagePicker.pickImage();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible', quality: 0.85 }),
  );
});

test('rejects when the library cannot read the image', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

  await expect(imagePicker.pickImage()).rejects.toThrow('Failed to read picked image');
});
