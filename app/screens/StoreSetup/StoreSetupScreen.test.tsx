import { act, screen } from '@testing-library/react-native';

import { beginStoreSetup } from '@/store';

import { buildSession, NO_REPLY, renderApp, type RenderedApp } from '../../../dev/testing';

async function renderSetup(): Promise<RenderedApp> {
  const app = await renderApp({ session: null });
  await act(async () => app.store.dispatch(beginStoreSetup('setup-token')));
  return app;
}

async function submitSalon({ user }: RenderedApp): Promise<void> {
  await user.paste(screen.getByLabelText('Store name'), ' Lotus Hair ');
  await user.press(screen.getByRole('radio', { name: 'Salon' }));
  await user.press(screen.getByRole('button', { name: 'Open for business' }));
}

it('asks for a name and an industry', async () => {
  const { user } = await renderSetup();

  await user.press(screen.getByRole('button', { name: 'Open for business' }));

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
  expect(screen.getByText('Choose your industry')).toBeOnTheScreen();
});

it('creates the store with the setup token', async () => {
  const app = await renderSetup();
  app.server.on('POST /stores', { token: 'owner-token', ...buildSession() });

  await submitSalon(app);

  await screen.findByRole('button', { name: 'More' });
  expect(app.server.getRequests('POST /stores')).toMatchObject([
    { token: 'setup-token', body: { name: 'Lotus Hair', industry: 'salon', ownerName: 'Owner' } },
  ]);
});

it('names the owner as typed', async () => {
  const app = await renderSetup();
  await app.user.paste(screen.getByLabelText('Your name'), 'Chen');

  await submitSalon(app);

  expect(app.server.getRequests('POST /stores')).toMatchObject([{ body: { ownerName: 'Chen' } }]);
});

it('keeps the input when the server is unreachable', async () => {
  const app = await renderSetup();
  app.server.on('POST /stores', NO_REPLY);

  await submitSalon(app);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Lotus Hair');
});
