import { screen } from '@testing-library/react-native';

import { buildClerkSession, renderApp, type RenderedApp, replyWithError, StandInServer } from '../../../dev/testing';

const OWNER_PREVIEW = {
  deletesStore: true,
  outstandingBalanceCents: 750_00,
  fundedMemberCount: 3,
  outstandingDebtCents: 48_60,
  remainingVisitCount: 12,
};

function renderOwnerDeletion(): Promise<RenderedApp> {
  const server = new StandInServer().on('GET /account/deletion', OWNER_PREVIEW);
  return renderApp({ server, route: { name: 'DeleteAccount' } });
}

it("shows an owner the members' balances and offers the export", async () => {
  await renderOwnerDeletion();

  expect(await screen.findByText('¥750.00')).toBeOnTheScreen();
  expect(screen.getByText('Export your data first')).toBeOnTheScreen();
});

it('tells a clerk that the sales stay with the store', async () => {
  const server = new StandInServer().on('GET /account/deletion', { deletesStore: false });

  await renderApp({ server, session: buildClerkSession(), route: { name: 'DeleteAccount' } });

  expect(await screen.findByText(/The sales that you made stay with the store/)).toBeOnTheScreen();
  expect(screen.queryByText('Export your data first')).toBeNull();
});

it('cannot continue until the balances have loaded', async () => {
  const server = new StandInServer().on('GET /account/deletion', replyWithError(503, 'service_unavailable'));

  await renderApp({ server, route: { name: 'DeleteAccount' } });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it.each([
  [422, 'wrong_sms_code', 'Wrong code. Please try again.'],
  [409, 'provider_money_unresolved', /^A scan-to-pay payment or refund is still unresolved/],
])('stays signed in and explains a %d %s', async (status, code, expectedMessage) => {
  const { server, user } = await renderOwnerDeletion();
  server.on('POST /account/deletion', replyWithError(status, code));

  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await user.paste(await screen.findByLabelText('Verification code'), '481902');
  await user.press(screen.getByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
