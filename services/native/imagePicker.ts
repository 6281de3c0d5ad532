import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { ImagePicker } from '../imagePicker';

const JPEG_QUALITY = 0.85;

/** The system's photo picker needs no permission. */
export const imagePicker: ImagePicker = {
  async pickImage() {
    // The server cannot read HEIC. iOS converts it to JPEG in the compatible mode, and Android at
    // any quality below 1.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: JPEG_QUALITY,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const [asset] = assets ?? [];
    if (!asset) {
      return null;
    }
    const { uri, mimeType } = asset;
    return { uri, formValue: { uri, name: 'image', type: mimeType ?? 'image/jpeg' } };
  },
};
