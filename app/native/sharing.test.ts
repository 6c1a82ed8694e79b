import { Platform } from 'react-native';
import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'orders.2026.xlsx'],
  ['android', 'orders.2026'],
] as const)('on %s passes the file name %s', async (platform, filename) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await sharing.shareFile({ name: 'orders.2026.xlsx', mimeType: 'application/zip', base64: 'UEs=' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ filename, url: 'data:application/zip;base64,UEs=' })
  );
});
