import { act, screen } from '@testing-library/react-native';

import { queueCashSale } from '@/store/orderQueue';

import { pairFakeDevices } from '../../../dev/bluetooth';
import { createFakeServices, renderApp, type RenderedApp, replyWithError, StandInServer } from '../../../dev/testing';
import { fillCart } from '../../../dev/testing/sales';

const TAKINGS = [{ method: 'cash', paidCents: 4000, refundedCents: 1500, payoutCents: 0, netCents: 2500 }];
const OPEN_SHIFT = {
  startedAt: '2026-03-10T00:00:00Z',
  takings: TAKINGS,
  netCashCents: 2500,
  suggestedOpeningCashCents: 20000,
};
const SHIFT = {
  id: 'shift-1',
  staffId: 'staff-1',
  staffName: 'Lin',
  startedAt: '2026-03-10T00:00:00Z',
  endedAt: '2026-03-10T04:00:00Z',
  takings: TAKINGS,
  openingCashCents: 20000,
  expectedCashCents: 22500,
  countedCashCents: 22450,
  differenceCents: -50,
  note: '',
};

async function renderShift(services = createFakeServices()) {
  const server = new StandInServer().on('GET /shifts/current', OPEN_SHIFT).on('POST /shifts', SHIFT);
  const app = await renderApp({ server, services, route: { name: 'Shift' } });
  await screen.findByText('Expected cash');
  return { ...app, server };
}

async function handOver(user: RenderedApp['user']) {
  await user.paste(screen.getByLabelText('Counted cash'), '224.5');
  await user.press(screen.getByRole('button', { name: 'Hand over' }));
}

it('shows the shortage while the cash is counted', async () => {
  const { user } = await renderShift();

  await user.paste(screen.getByLabelText('Counted cash'), '224.5');

  expect(screen.getByText('Short ¥0.50')).toBeOnTheScreen();
});

it('requires the counted cash', async () => {
  const { user, server } = await renderShift();

  await user.press(screen.getByRole('button', { name: 'Hand over' }));

  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  expect(server.getRequests('POST /shifts')).toEqual([]);
});

it('waits for queued sales to upload', async () => {
  const { store, server } = await renderShift();
  server.on('POST /orders', replyWithError(503, 'service_unavailable'));

  await act(async () => {
    fillCart(store, 1250);
    await store.dispatch(queueCashSale({ clientRef: 'sale-1', payments: [{ method: 'cash', amountCents: 1250 }] }));
  });

  expect(screen.getByRole('button', { name: /Waiting for 1 sale to upload|Needs a connection/ })).toBeDisabled();
});

it('repeats a failed handover with the same clientRef', async () => {
  const { user, server } = await renderShift();
  server.on('POST /shifts', replyWithError(500, 'internal_server_error'));

  await handOver(user);
  await handOver(user);

  const [first, second] = server.getRequests('POST /shifts');
  expect(second.body).toEqual(first.body);
});

it('prints the handover on a paired printer', async () => {
  const services = createFakeServices();
  await pairFakeDevices(services, ['printer']);
  const { user } = await renderShift(services);

  await handOver(user);
  await screen.findByText('Sent to the printer');

  expect(services.bluetooth.printer.getPrintedTexts()[0]).toMatch(/Difference\s+Short ￥0\.50/);
});
