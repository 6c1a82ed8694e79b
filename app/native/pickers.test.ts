import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { documentPicker } from './documentPicker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  types: {},
}));

const pickMock = pick as jest.Mock;

describe('pickPhoto', () => {
  it('returns the value that FormData takes', async () => {
    const asset = { uri: 'file:///cache/a.png', fileName: 'a.png', type: 'image/png' };
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });

    expect(await photoPicker.pickPhoto()).toMatchObject({
      file: { formDataValue: { uri: 'file:///cache/a.png', name: 'a.png', type: 'image/png' } },
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' } as const, 'denied'],
  ])('maps %j to %s', async (response, status) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);

    expect(await photoPicker.pickPhoto()).toEqual({ status });
  });

  it('rejects for any other error', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

    await expect(photoPicker.pickPhoto()).rejects.toThrow('Unsupported file type');
  });
});

describe('pickSpreadsheet', () => {
  it('supplies the name and type that an Android upload requires', async () => {
    pickMock.mockResolvedValue([{ uri: 'content://downloads/1', name: null, type: null }]);

    expect(await documentPicker.pickSpreadsheet()).toMatchObject({
      file: { formDataValue: { uri: 'content://downloads/1', name: 'import', type: 'application/octet-stream' } },
    });
  });

  it('treats cancellation as a result', async () => {
    pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickSpreadsheet()).toEqual({ status: 'cancelled' });
  });

  it('rejects for any other error', async () => {
    pickMock.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    await expect(documentPicker.pickSpreadsheet()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  });
});

describe('pickTextFile', () => {
  it('refuses a file above 64 KB and releases its access', async () => {
    pickMock.mockResolvedValue([{ uri: 'file:///key.pem', size: 65_537 }]);

    await expect(documentPicker.pickTextFile()).rejects.toThrow('exceeds 65536 bytes');
    expect(releaseSecureAccess).toHaveBeenCalledWith(['file:///key.pem']);
  });
});
