import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { showErrorToast } from '../../../../components/states/toasts';
import { useServices } from '../../../../hooks/useServices';
import { editorApi } from '../../../../store/editor/editorApi';
import { getQueryFailure } from '../../../../store/editor/getQueryFailure';

interface RunningUpload {
  localUri: string;
  percentage: number;
}

/** Whether the screen's `useImageUpload` is busy. They share a mutation through the route's key. */
export function useIsUploadingImage(): boolean {
  const [, { isLoading }] = editorApi.useUploadImageMutation({ fixedCacheKey: useRoute().key });
  return isLoading;
}

export function useImageUpload(onUploaded: (url: string) => void): {
  upload: RunningUpload | null;
  pickAndUploadImage: () => Promise<void>;
} {
  const { imagePicker } = useServices();
  const [uploadImage] = editorApi.useUploadImageMutation({ fixedCacheKey: useRoute().key });
  const [upload, setUpload] = useState<RunningUpload | null>(null);

  async function pickAndUploadImage(): Promise<void> {
    const image = await imagePicker.pickImage().catch(() => {
      showErrorToast('We can’t open that image. Try another one.');
      return null;
    });
    if (!image) {
      return;
    }
    setUpload({ localUri: image.uri, percentage: 0 });
    const { data, error } = await uploadImage({
      image,
      onProgress: fraction =>
        setUpload(current => current && { ...current, percentage: Math.round(fraction * 100) }),
    });
    setUpload(null);
    if (error) {
      showErrorToast(getQueryFailure(error).message);
    } else {
      onUploaded(data.url);
    }
  }

  return { upload, pickAndUploadImage };
}
