import type { ImagePicker } from '../../services/imagePicker';

export const fakeImagePicker: ImagePicker = { pickImage: () => Promise.resolve(null) };
