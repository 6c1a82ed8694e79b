import { type ImageLibraryOptions, launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker } from '@/context';

import { createPickedFile } from './pickedFile';

const MAX_PHOTO_PIXELS = 1600;

const LIBRARY_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_PIXELS,
  maxHeight: MAX_PHOTO_PIXELS,
  quality: 0.8,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary(LIBRARY_OPTIONS);
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(`launchImageLibrary returned no photo: errorCode=${errorCode}, errorMessage=${errorMessage}`);
    }
    const file = createPickedFile(asset.uri, asset.fileName ?? 'photo.jpg', asset.type ?? 'image/jpeg');
    return { status: 'picked', file };
  },
};
