/// <reference lib="dom" />
import type { ImagePicker } from '../../services/imagePicker';

/** Opens the browser's file chooser. */
export const fakeImagePicker: ImagePicker = {
  pickImage: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { uri: URL.createObjectURL(file), formValue: file } : null);
      });
      input.click();
    }),
};
