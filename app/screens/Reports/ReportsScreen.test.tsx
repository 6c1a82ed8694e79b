import { screen } from '@testing-library/react-native';

import { renderApp, replyWithError, StandInServer } from '../../../dev/testing';

const REPORT = {
  revenueCents: 6000,
  previousRevenueCents: 4800,
  orderCount: 3,
  averageTicketCents: 2000,
  revenueByMethod: [{ method: 'cash', amountCents: 6000 }],
  dailyRevenue: [
    { date: '2026-03-09', amountCents: 1500 },
    { date: '2026-03-10', amountCents: 4500 },
  ],
  hourlyRevenue: [],
  refundCents: 0,
  discountCents: 0,
  receivedCents: 6000,
  receivedByMethod: [{ method: 'cash', amountCents: 6000 }],
  topupCents: 0,
  topupBonusCents: 0,
  storedValueSpendCents: 0,
  storedValueBonusSpendCents: 0,
  settlementCents: 0,
  balancePayoutCents: 0,
  couponCount: 0,
  couponDiscountCents: 0,
  newMemberCount: 0,
  outstandingDebtCents: 8600,
  debtorCount: 1,
  outstandingBalanceCents: 0,
  topProducts: [],
  takingsByClerk: [],
  servicesByStaff: [],
  grossProfit: { amountCents: 4000, costCents: 2000, uncostedLineCount: 2 },
};

function renderReports(reply: object = REPORT) {
  const server = new StandInServer().on('GET /reports/summary', reply);
  return renderApp({ server, route: { name: 'Tabs', params: { screen: 'Reports' } } });
}

it('requests the last 7 store days for that preset', async () => {
  const { user, server } = await renderReports();

  await user.press(screen.getByRole('button', { name: '7 days' }));

  expect(server.getRequests('GET /reports/summary').pop()?.query).toEqual({ from: '2026-03-04', to: '2026-03-10' });
});

it('shows the change from the previous period', async () => {
  await renderReports();

  expect(await screen.findByText('↑ 25.0% vs previous 2 days')).toBeOnTheScreen();
});

it('says when costs are missing from the gross profit', async () => {
  await renderReports();

  expect(await screen.findByText('Overstated: 2 lines sold have no cost')).toBeOnTheScreen();
});

it('opens the debtors behind the outstanding debt', async () => {
  const { user, navigation } = await renderReports();

  await user.press(await screen.findByRole('button', { name: /Outstanding debt/ }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'MemberList', params: { filter: 'has_debt' } });
});

it('shares the summary as text', async () => {
  const { user, services } = await renderReports();

  await user.press(await screen.findByRole('button', { name: 'Share' }));

  expect(services.sharing.texts.get()[0]).toContain('Revenue: ¥60.00\nOrders: 3\nAverage: ¥20.00');
});

it('says how to get a printout when no printer is paired', async () => {
  const { user } = await renderReports();

  await user.press(await screen.findByRole('button', { name: 'Print' }));

  expect(await screen.findByText(/Pair one under More/)).toBeOnTheScreen();
});

it('loads the report on Retry after an error', async () => {
  const { user, server } = await renderReports(replyWithError(500, 'internal_server_error'));
  server.on('GET /reports/summary', REPORT);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Revenue by method')).toBeOnTheScreen();
});
