export interface PickedImage {
  /** A local address for the preview. */
  uri: string;
  /** What `FormData.append` takes as a file. */
  formValue: Blob | { uri: string; name: string; type: string };
}

export interface ImagePicker {
  /** Resolves to null if the user cancels. */
  pickImage: () => Promise<PickedImage | null>;
}
