import {
  type DocumentPickerOptions,
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/context';

import { createPickedFile } from './pickedFile';
import { readTextFile } from './readTextFile';

const BINARY_MIME_TYPE = 'application/octet-stream';
const MAX_TEXT_FILE_BYTES = 64 * 1024;

function getSpreadsheetTypes(): string[] {
  // An Android provider reports a file whose type it does not know as binary. The server detects the real format.
  return [types.csv, types.xls, types.xlsx, Platform.OS === 'android' ? BINARY_MIME_TYPE : []].flat();
}

/** Resolves to null when the user cancels. */
async function pickDocument(options: DocumentPickerOptions): Promise<DocumentPickerResponse | null> {
  try {
    const [picked] = await pick(options);
    return picked;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const picked = await pickDocument({ mode: 'import', type: getSpreadsheetTypes() });
    if (!picked) {
      return { status: 'cancelled' };
    }
    const { uri, name, type } = picked;
    return { status: 'picked', file: createPickedFile(uri, name ?? 'import', type ?? BINARY_MIME_TYPE) };
  },

  async pickTextFile() {
    // The file can be a private key, and `import` would leave a copy of it in the app's directory on iOS.
    const picked = await pickDocument({ mode: 'open', type: types.allFiles });
    if (!picked) {
      return null;
    }
    try {
      if ((picked.size ?? 0) > MAX_TEXT_FILE_BYTES) {
        throw new RangeError(`File size ${picked.size} exceeds ${MAX_TEXT_FILE_BYTES} bytes`);
      }
      return await readTextFile(picked.uri);
    } finally {
      await releaseSecureAccess([picked.uri]);
    }
  },
};
