import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { Sharing } from '@/context';

export const sharing: Sharing = {
  async shareText(text, title) {
    await Share.open({ message: text, title, subject: title, failOnCancel: false });
  },

  async shareFile({ name, mimeType, base64 }) {
    await Share.open({
      url: `data:${mimeType};base64,${base64}`,
      type: mimeType,
      // On Android the library appends the MIME type's extension to the name.
      filename: Platform.OS === 'android' ? name.replace(/\.[^.]+$/, '') : name,
      // The library's file provider covers the internal cache directory, but not the external one that is its default.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
