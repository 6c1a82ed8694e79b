import { act, screen } from '@testing-library/react-native';

import { pairFakeDevices } from '../../../dev/bluetooth';
import {
  advanceTime,
  buildClerkSession,
  createFakeServices,
  NO_REPLY,
  renderApp,
  type RenderedApp,
  StandInServer,
} from '../../../dev/testing';

function renderMore(options: Parameters<typeof renderApp>[0] = {}): Promise<RenderedApp> {
  return renderApp({ ...options, route: { name: 'Tabs', params: { screen: 'More' } } });
}

async function confirmRow({ user }: RenderedApp, label: string, question: string): Promise<void> {
  await user.press(screen.getByText(label));
  await screen.findByText(question);
  await user.press(screen.getByRole('button', { name: label }));
}

it('shows the store, its edition and the masked number', async () => {
  await renderMore();

  expect(screen.getByText('Produce edition · Chen 138****8000')).toBeOnTheScreen();
});

it.each([
  ['GET /orders', { items: [], days: [{ date: '2026-03-10', orderCount: 128 }] }, '128 orders today'],
  ['GET /orders/attention', { needsReviewCount: 2, pendingCount: 1 }, '2 to review'],
  ['GET /shifts/current', { startedAt: '2026-03-10T00:00:00Z' }, 'Since 08:00 · Chen'],
  ['GET /shifts/current', { startedAt: '2026-03-09T13:30:00Z' }, 'Since Mar 9 21:30 · Chen'],
  ['GET /staff/names', { items: [{}, {}, {}] }, '3 people'],
  [
    'GET /payment-accounts',
    {
      items: [
        { method: 'wechat', status: 'not_configured' },
        { method: 'alipay', status: 'ready' },
      ],
    },
    'Ready: Alipay',
  ],
])('summarizes %s %j as "%s"', async (route, reply, expectedText) => {
  await renderMore({ server: new StandInServer().on(route, reply) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows that the paired printer is connected', async () => {
  const services = createFakeServices();
  await pairFakeDevices(services, ['printer']);

  await renderMore({ services });

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

it('does not refetch its summaries while another screen covers it', async () => {
  const { server, services, user } = await renderMore();
  await user.press(screen.getByText('About'));

  await act(async () => services.notifier.emitTopic('orders'));
  await advanceTime(100);

  expect(server.getRequests('GET /orders/attention')).toHaveLength(1);
});

it.each(['Staff', 'Payment accounts', 'Import data', 'Export data', 'Store settings'])(
  'hides %s from a clerk',
  async (title) => {
    await renderMore({ session: buildClerkSession() });

    expect(screen.queryByText(title)).toBeNull();
  }
);

it('does not offer the owner to leave the store', async () => {
  await renderMore();

  expect(screen.queryByText('Leave this store')).toBeNull();
});

it('signs out after a confirmation', async () => {
  await confirmRow(await renderMore(), 'Sign out', 'Sign out?');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('lets a clerk leave the store', async () => {
  const server = new StandInServer().on('POST /staff/leave', null);

  await confirmRow(
    await renderMore({ server, session: buildClerkSession() }),
    'Leave this store',
    'Leave Sunrise Fruit?'
  );

  expect(await screen.findByText(/^You have left the store/)).toBeOnTheScreen();
});

it('keeps a clerk signed in when leaving gets no answer', async () => {
  const server = new StandInServer().on('POST /staff/leave', NO_REPLY);

  await confirmRow(
    await renderMore({ server, session: buildClerkSession() }),
    'Leave this store',
    'Leave Sunrise Fruit?'
  );

  expect(await screen.findByText(/^Cannot reach the server/)).toBeOnTheScreen();
});
