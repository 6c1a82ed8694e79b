import { act, screen, waitFor } from '@testing-library/react-native';

import type { StoreOutput } from '@/api';

import {
  buildClerkSession,
  buildSession,
  renderApp,
  type RenderedApp,
  replyWithError,
  StandInServer,
} from '../../../dev/testing';

function renderSettings(settings: Partial<StoreOutput> = {}): Promise<RenderedApp> {
  let session = buildSession({ store: settings });
  const server = new StandInServer()
    .on('GET /auth/session', () => session)
    .on('PATCH /stores/current', ({ body }) => {
      session = buildSession({ store: { ...session.store, ...(body as object) } });
      return session.store;
    });
  return renderApp({ server, session, route: { name: 'Settings' } });
}

async function saveField({ user }: RenderedApp, row: string, label: string, text: string): Promise<void> {
  await user.press(screen.getByText(row));
  await user.paste(await screen.findByLabelText(label), text);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

async function getSavedPatch({ server }: RenderedApp): Promise<unknown> {
  await waitFor(() => expect(server.getRequests('PATCH /stores/current')).toHaveLength(1));
  return server.getRequests('PATCH /stores/current')[0].body;
}

it('shows the new store name after saving it', async () => {
  await saveField(await renderSettings(), 'Name and industry', 'Store name', 'Moonlight Fruit');

  expect(await screen.findByText('Moonlight Fruit · Produce · Industry edition')).toBeOnTheScreen();
});

it.each([
  ['Header and footer', 'At the end', 'Thanks', { receiptHeader: '', receiptFooter: 'Thanks' }],
  ['Prepayment terms', 'Terms', 'Refundable for 7 days', { prepaymentTerms: 'Refundable for 7 days' }],
  ['Daily report email', 'Email address', ' chen＠example.com ', { reportEmail: 'chen@example.com' }],
])('saves %s', async (row, label, text, expectedPatch) => {
  const app = await renderSettings();

  await saveField(app, row, label, text);

  expect(await getSavedPatch(app)).toEqual(expectedPatch);
});

it('stops the report email when the address is emptied', async () => {
  const app = await renderSettings({ reportEmail: 'chen@example.com' });

  await saveField(app, 'Daily report email', 'Email address', '');

  expect(await getSavedPatch(app)).toEqual({ reportEmail: null });
});

it('refuses a malformed email address', async () => {
  await saveField(await renderSettings(), 'Daily report email', 'Email address', 'chen@');

  expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
});

it("shows the server's refusal and keeps the input", async () => {
  const app = await renderSettings();
  app.server.on('PATCH /stores/current', replyWithError(409, 'mail_not_configured'));

  await saveField(app, 'Daily report email', 'Email address', 'chen@example.com');

  expect(await screen.findByText(/^This server cannot send email/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('chen@example.com');
});

it('saves the scale label layout that is chosen by its description', async () => {
  const app = await renderSettings();

  await app.user.press(screen.getByText('Scale labels'));
  await app.user.press(await screen.findByRole('button', { name: 'Barcode layout' }));
  await app.user.press(await screen.findByText('18 digits: 5-digit code + amount + weight'));
  await app.user.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await getSavedPatch(app)).toEqual({ scaleLabelLayout: 'FFWWWWWEEEEENNNNNC', scaleLabelPrefix: '2' });
});

it('saves a switch at once', async () => {
  const app = await renderSettings();

  await app.user.press(screen.getByRole('switch', { name: 'Record other methods' }));

  expect(await getSavedPatch(app)).toEqual({ externalPaymentsEnabled: true });
});

it('moves a switch back when saving fails', async () => {
  const { server, user } = await renderSettings();
  server.on('PATCH /stores/current', replyWithError(503, 'service_unavailable'));

  await user.press(screen.getByRole('switch', { name: 'Print automatically' }));

  await screen.findByText('The server is busy. Please try again in a moment.');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Print automatically' })).toBeChecked());
});

it("disables the store's switches while offline", async () => {
  const { services } = await renderSettings();

  act(() => services.network.isConnected.set(false));

  expect(screen.getByRole('switch', { name: 'Print automatically' })).toBeDisabled();
});

it('switches the language', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByText('Language'));
  await user.press(await screen.findByText('简体中文'));

  expect(await screen.findByRole('heading', { name: '店铺设置' })).toBeOnTheScreen();
});

it("hides the store's settings from a clerk", async () => {
  await renderApp({ session: buildClerkSession(), route: { name: 'Settings' } });

  expect(screen.getByText('Language')).toBeOnTheScreen();
  expect(screen.queryByText('Name and industry')).toBeNull();
});
