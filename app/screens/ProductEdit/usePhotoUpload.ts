import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useErrorMessage, useSendPhotoMutation } from '@/api';
import { type PickedFile, useServices } from '@/context';

export interface PhotoUpload {
  isUploading: boolean;
  errorMessage: string | undefined;
  uploadPhoto: (file: PickedFile) => Promise<void>;
  pickFromGallery: () => Promise<void>;
}

/** A photo is uploaded as soon as it is chosen, so that the form holds only its URL. */
export function usePhotoUpload(onUploaded: (url: string) => void): PhotoUpload {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const getErrorMessage = useErrorMessage();
  const [sendPhoto, { isLoading }] = useSendPhotoMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function uploadPhoto(file: PickedFile): Promise<void> {
    setErrorMessage(undefined);
    const { data, error } = await sendPhoto({ file });
    if (data) {
      onUploaded(data.url);
    } else {
      setErrorMessage(hasErrorCode(error, 'too_large') ? t('catalog.photo.tooLarge') : getErrorMessage(error));
    }
  }

  async function pickFromGallery(): Promise<void> {
    try {
      const result = await photoPicker.pickPhoto();
      if (result.status === 'picked') {
        await uploadPhoto(result.file);
      } else if (result.status === 'denied') {
        setErrorMessage(t('catalog.photo.denied'));
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return { isUploading: isLoading, errorMessage, uploadPhoto, pickFromGallery };
}
