import { screen } from '@testing-library/react-native';

import { PhotoCaptureSheet } from '.';
import { createFakeServices, renderComponent } from '../../../dev/testing';

async function renderSheet(services = createFakeServices()) {
  const onPhoto = jest.fn();
  const onClose = jest.fn();
  const { user } = await renderComponent(<PhotoCaptureSheet onPhoto={onPhoto} onClose={onClose} />, { services });
  return { user, onPhoto, onClose };
}

describe('PhotoCaptureSheet', () => {
  it('returns the photo and closes', async () => {
    const { user, onPhoto, onClose } = await renderSheet();

    await user.press(screen.getByRole('button', { name: 'Take photo' }));

    expect(onPhoto).toHaveBeenCalledWith(expect.objectContaining({ name: 'photo.jpg' }));
    expect(onClose).toHaveBeenCalled();
  });

  it('stays open when the capture fails', async () => {
    const services = createFakeServices();
    services.camera.takePhoto = () => Promise.reject(new Error('Capture failed'));
    const { user, onClose } = await renderSheet(services);

    await user.press(screen.getByRole('button', { name: 'Take photo' }));

    expect(screen.getByText('The photo was not taken. Try again.')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('offers the system settings when the permission is denied', async () => {
    const services = createFakeServices();
    services.camera.permission.set('denied');

    await renderSheet(services);

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.queryByTestId('camera')).toBeNull();
  });
});
