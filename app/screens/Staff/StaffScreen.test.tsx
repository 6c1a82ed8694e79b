import { act, screen } from '@testing-library/react-native';

import type { StaffOutput } from '@/api';

import {
  buildClerkSession,
  buildSession,
  renderApp,
  type RenderedApp,
  replyWithError,
  StandInServer,
} from '../../../dev/testing';

const owner = buildSession().staff;
const clerk = buildClerkSession(['refund', 'viewReports']).staff;

function renderStaff(clerks: StaffOutput[] = [clerk]): Promise<RenderedApp> {
  const server = new StandInServer()
    .on('GET /staff', { items: [owner, ...clerks], nextCursor: null })
    .on('POST /staff', clerk)
    .on('PATCH /staff/:id', clerk);
  return renderApp({ server, route: { name: 'Staff' } });
}

async function addClerk({ user }: RenderedApp): Promise<void> {
  await user.press(screen.getByRole('button', { name: 'Add a clerk' }));
  await user.paste(await screen.findByLabelText('Name'), 'Wang');
  await user.paste(screen.getByLabelText('Mobile number'), '137 0013 7000');
  await user.press(screen.getByRole('switch', { name: 'Change prices' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

it('invites an owner without clerks to add one', async () => {
  await renderStaff([]);

  expect(await screen.findByText('No clerks yet')).toBeOnTheScreen();
});

it("lists a clerk's masked number and permissions", async () => {
  await renderStaff();

  expect(await screen.findByText('139****9000 · Refunds, View reports')).toBeOnTheScreen();
});

it('adds a clerk with the chosen permissions', async () => {
  const app = await renderStaff();

  await addClerk(app);

  await screen.findByText('Wang can sign in now');
  expect(app.server.getRequests('POST /staff')[0].body).toEqual({
    name: 'Wang',
    phone: '13700137000',
    permissions: ['editPrice'],
  });
});

it('explains that a number works in another store', async () => {
  const app = await renderStaff();
  app.server.on('POST /staff', replyWithError(409, 'phone_active_elsewhere'));

  await addClerk(app);

  expect(await screen.findByText(/^This number already works in a store/)).toBeOnTheScreen();
});

it('removes a permission', async () => {
  const { server, user } = await renderStaff();

  await user.press(await screen.findByText('Lin'));
  await user.press(await screen.findByRole('switch', { name: 'Refunds' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  expect(server.getRequests('PATCH /staff/staff-clerk')[0].body).toEqual({ name: 'Lin', permissions: ['viewReports'] });
});

it('deactivates a clerk after a confirmation', async () => {
  const { server, user } = await renderStaff();

  await user.press(await screen.findByText('Lin'));
  await user.press(await screen.findByRole('button', { name: 'Deactivate' }));
  await screen.findByText('Deactivate Lin?');
  await user.press(screen.getByRole('button', { name: 'Deactivate' }));

  await screen.findByText('Lin is deactivated');
  expect(server.getRequests('PATCH /staff/staff-clerk')[0].body).toEqual({ active: false });
});

it('reactivates a clerk', async () => {
  const { server, user } = await renderStaff([{ ...clerk, active: false }]);

  await user.press(await screen.findByText('Lin'));
  await user.press(await screen.findByRole('button', { name: 'Reactivate' }));

  await screen.findByText('Lin can sign in again');
  expect(server.getRequests('PATCH /staff/staff-clerk')[0].body).toEqual({ active: true });
});

it('offers no deactivation of the owner', async () => {
  const { user } = await renderStaff();

  await user.press(await screen.findByText('Chen'));

  await screen.findByLabelText('Name');
  expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
});

it('returns to the sign-in when the session ends under an open sheet', async () => {
  const { server, services, user } = await renderStaff();
  await user.press(await screen.findByText('Lin'));
  server.on('GET /auth/session', replyWithError(401, 'not_signed_in'));

  await act(async () => services.notifier.emitTopic('staff'));

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
});
