declare global {
  interface FormData {
    /** React Native's `FormData` reads a file from its `uri`. */
    append(name: string, value: PickedImage['formValue']): void;
  }
}

export interface PickedImage {
  /** A local address, shown while the image uploads. */
  uri: string;
  /** What `FormData.append` takes as a file. */
  formValue: Blob | { uri: string; name: string; type: string };
}

export interface ImagePicker {
  /** Resolves to null if the user cancels. Rejects if the image cannot be read. */
  pickImage: () => Promise<PickedImage | null>;
}
