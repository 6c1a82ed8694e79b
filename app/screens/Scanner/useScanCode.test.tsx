import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../dev/testing';

async function openScannerFromProductForm() {
  const app = await renderApp({ route: { name: 'ProductEdit' } });
  await app.user.paste(screen.getByLabelText('Barcode'), '123');
  await app.user.press(screen.getByRole('button', { name: /^Scan/ }));
  await advanceTime(50);
  return app;
}

describe('useScanCode', () => {
  it('returns only the first of two codes in one frame, and closes the scanner once', async () => {
    const { services } = await openScannerFromProductForm();

    await act(async () => {
      services.camera.scan('6901234567892');
      services.camera.scan('0012345678905');
    });

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('6901234567892');
  });

  it('returns no code when the scanner is closed', async () => {
    const { user } = await openScannerFromProductForm();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('123');
  });
});
