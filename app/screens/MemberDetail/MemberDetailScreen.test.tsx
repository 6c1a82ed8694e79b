import { act, screen } from '@testing-library/react-native';

import type { BalanceReturnOutput, MemberDetailOutput } from '@/api';

import { pairFakeDevices } from '../../../dev/bluetooth';
import {
  advanceTime,
  buildClerkSession,
  createFakeServices,
  NO_REPLY,
  renderApp,
  StandInServer,
} from '../../../dev/testing';
import { buildCardPlan, buildCoupon, buildPage, buildTopUpCampaign } from '../../../dev/testing/marketing';
import { buildLedgerEntry, buildMember, buildMemberCoupon, buildVisitCard } from '../../../dev/testing/members';

const PLANS = [
  buildCardPlan(),
  buildCardPlan({ id: 'plan-500', priceCents: 50000, bonusCents: 10000 }),
  buildCardPlan({ id: 'retired', priceCents: 70000, retired: true }),
  buildCardPlan({ id: 'gold', type: 'discount', name: 'Gold', priceCents: 9900, discountPct: 5 }),
];

function serveMember(overrides: Partial<MemberDetailOutput> = {}): StandInServer {
  return new StandInServer()
    .on('GET /members/:id', buildMember(overrides))
    .on('GET /members/:id/ledger', buildPage([]))
    .on('GET /card-plans', buildPage(PLANS))
    .on('GET /campaigns', buildPage([buildTopUpCampaign()]));
}

async function renderDetail(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ ...options, route: { name: 'MemberDetail', params: { memberId: 'member-1' } } });
  async function pressButton(name: string | RegExp) {
    await app.user.press(await screen.findByRole('button', { name }));
    await advanceTime(50);
  }
  return { ...app, pressButton };
}

describe('the page', () => {
  it.each([
    [
      { type: 'topup', balanceDeltaCents: 60000, bonusDeltaCents: 10000, paymentMethod: 'wechat' },
      'Top-up ¥500 + ¥100 bonusMar 7 18:20 · WeChat Pay+¥600.00Balance ¥0.00',
    ],
    [{ type: 'debt', debtDeltaCents: 8600, debtCents: 8600 }, 'Charged to accountMar 7 18:20+¥86.00Debt ¥86.00'],
    [{ type: 'points', pointsDelta: -5, points: -2 }, 'Points taken backMar 7 18:20−5 pointsPoints -2'],
  ] as const)('describes the ledger entry %p', async (entry, text) => {
    await renderDetail({ server: serveMember().on('GET /members/:id/ledger', buildPage([buildLedgerEntry(entry)])) });

    expect(await screen.findByRole('button', { name: /Mar 7/ })).toHaveTextContent(text);
  });

  it('shows used cards and coupons only on request', async () => {
    const cards = [buildVisitCard({ status: 'used_up', remainingVisits: 0 })];
    const { pressButton } = await renderDetail({
      server: serveMember({ cards, coupons: [buildMemberCoupon({ status: 'redeemed' })] }),
    });
    expect(screen.queryByText('Ten cuts')).not.toBeOnTheScreen();

    await pressButton('Show 2 used or expired');

    expect(screen.getByText('Used up')).toBeOnTheScreen();
  });

  it('shows a clerk none of the actions that they lack', async () => {
    const server = serveMember({ balanceCents: 100, cards: [buildVisitCard({ expiresAt: '2026-06-30' })] });

    await renderDetail({ server, session: buildClerkSession() });

    expect(await screen.findByRole('button', { name: 'Top up' })).toBeOnTheScreen();
    expect(
      screen.queryByText(/^(Points|Extend|Enter a paper card|Return balance|Erase member)$/)
    ).not.toBeOnTheScreen();
  });

  it('disables a top-up while offline', async () => {
    const { services } = await renderDetail({ server: serveMember() });

    act(() => services.network.isConnected.set(false));

    expect(await screen.findByRole('button', { name: 'Top up' })).toBeDisabled();
  });

  it('says why a member with a debt cannot be erased', async () => {
    await renderDetail({ server: serveMember({ debtCents: 1 }) });

    expect(await screen.findByText('Return the balance and settle the debt first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Erase member/ })).not.toBeOnTheScreen();
  });

  it('offers no sale to an erased member', async () => {
    await renderDetail({ server: serveMember({ name: '', erasedAt: '2026-03-01T00:00:00Z' }) });

    expect(await screen.findByText('Erased member')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Top up|Edit)$/)).not.toBeOnTheScreen();
  });
});

describe('taking money', () => {
  it('adds the plan bonus and the campaign bonus to a top-up', async () => {
    const { pressButton, user } = await renderDetail({ server: serveMember({ balanceCents: 3000 }) });
    await pressButton('Top up');

    await user.press(await screen.findByRole('radio', { name: /¥500/ }));

    expect(screen.getByText('+¥620.00')).toBeOnTheScreen();
    expect(screen.getByText('¥650.00')).toBeOnTheScreen();
    expect(screen.queryByText('¥700')).not.toBeOnTheScreen();
  });

  it('takes a typed top-up to Payment without a plan', async () => {
    const { navigation, pressButton, user } = await renderDetail({ server: serveMember() });
    await pressButton('Top up');

    await user.press(await screen.findByRole('radio', { name: 'Other amount' }));
    await user.paste(screen.getByLabelText('Top-up amount'), '66.6');
    await pressButton('Collect ¥66.60');

    expect(navigation.getCurrentRoute()?.params).toEqual({
      source: { type: 'topup', memberId: 'member-1', amountCents: 6660 },
    });
  });

  it('takes a card to Payment', async () => {
    const { navigation, pressButton } = await renderDetail({ server: serveMember() });

    await pressButton('Sell card');
    await pressButton('Collect ¥99.00');

    expect(navigation.getCurrentRoute()?.params).toMatchObject({ source: { type: 'card', planId: 'gold' } });
  });

  it('refuses a settlement above the debt', async () => {
    const { pressButton, user } = await renderDetail({ server: serveMember({ debtCents: 8600 }) });
    await pressButton('Settle debt');

    await user.paste(screen.getByLabelText('Amount to settle'), '86.01');

    expect(screen.getByText('This is more than the debt')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Collect/ })).toBeDisabled();
  });
});

describe('points and cards', () => {
  it('retries a points deduction with the same clientRef after a lost reply', async () => {
    const route = 'POST /members/:id/points-adjustments';
    const server = serveMember({ points: 100 }).on(route, NO_REPLY);
    const { pressButton, user } = await renderDetail({ server });
    await pressButton('Points');
    await pressButton('Deduct');
    await user.paste(screen.getByLabelText('Points'), '30');
    await user.paste(screen.getByLabelText('Reason'), 'Entered twice');
    await pressButton('Confirm');
    server.on(route, { points: 70 }).on('GET /health', {});
    await advanceTime(30_000);

    await pressButton('Confirm');

    const [first, second] = server.getRequests(route);
    expect(first?.body).toMatchObject({ pointsDelta: -30, reason: 'Entered twice' });
    expect(second?.body).toEqual(first?.body);
  });

  it('shows the points that are missing for a coupon', async () => {
    const server = serveMember({ points: 500 }).on('GET /coupons', buildPage([buildCoupon({ pointsCost: 800 })]));
    const { pressButton } = await renderDetail({ server });

    await pressButton('Exchange points for a coupon');

    expect(await screen.findByText('300 more points needed')).toBeOnTheScreen();
  });

  it('exchanges points for a coupon that the member can afford', async () => {
    const coupons = [buildCoupon({ pointsCost: 300 }), buildCoupon({ id: 'large', name: 'Large', pointsCost: 800 })];
    const route = 'POST /members/:id/coupon-exchanges';
    const server = serveMember({ points: 500 }).on('GET /coupons', buildPage(coupons)).on(route, { points: 200 });
    const { pressButton, user } = await renderDetail({ server });
    await pressButton('Exchange points for a coupon');

    await user.press(await screen.findByRole('radio', { name: /10 off 50/ }));
    await pressButton('Exchange');

    expect(server.getRequests(route)).toMatchObject([{ body: { couponId: 'coupon-1' } }]);
  });

  it('proposes to extend a card by 30 days', async () => {
    const card = buildVisitCard({ expiresAt: '2026-06-30' });
    const server = serveMember({ cards: [card] }).on('PATCH /member-cards/:id', card);
    const { pressButton } = await renderDetail({ server });

    await pressButton('Extend');
    await pressButton('Save');

    expect(server.getRequests('PATCH /member-cards/visit-card')).toMatchObject([{ body: { expiresAt: '2026-07-30' } }]);
  });

  it('asks before discarding a changed expiry', async () => {
    const card = buildVisitCard({ expiresAt: '2026-06-30' });
    const { pressButton } = await renderDetail({ server: serveMember({ cards: [card] }) });
    await pressButton('Extend');
    await pressButton(/^New last day/);
    await pressButton('Clear');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('returning a balance', () => {
  const route = 'POST /members/:id/balance-returns';
  const totals = { balanceCents: 90000, bonusCents: 15000 };
  const balanceReturn: BalanceReturnOutput = {
    ...totals,
    id: 'return-1',
    number: '7F3A91C2',
    memberId: 'member-1',
    memberName: 'Wang Fang',
    maskedPhone: '138****6621',
    staffName: 'Chen',
    refundableCents: 75000,
    payoutCents: 75000,
    method: 'cash',
    createdAt: '2026-03-10T12:00:00+08:00',
  };

  it('refuses a payout that includes the bonus', async () => {
    const { pressButton, user } = await renderDetail({ server: serveMember(totals) });
    await pressButton('Return balance');

    await user.paste(screen.getByLabelText('Amount to pay out'), '750.01');

    expect(screen.getByRole('button', { name: 'Return ¥750.01' })).toBeDisabled();
  });

  it('prints one receipt', async () => {
    const services = createFakeServices();
    await pairFakeDevices(services, ['printer']);
    const { pressButton } = await renderDetail({ server: serveMember(totals).on(route, balanceReturn), services });

    await pressButton('Return balance');
    await pressButton('Return ¥750.00');
    await advanceTime(5000);

    expect(services.bluetooth.printer.getPrintedTexts()).toEqual([expect.stringContaining('750.00')]);
  });

  it('repeats the request after a lost reply, although the balance now shows 0', async () => {
    const server = serveMember(totals).on(route, NO_REPLY);
    const { pressButton, services } = await renderDetail({ server });
    await pressButton('Return balance');
    await pressButton('Return ¥750.00');
    server.on(route, balanceReturn).on('GET /members/:id', buildMember()).on('GET /health', {});
    act(() => services.notifier.emitTopic('members'));
    await advanceTime(30_000);

    await pressButton('Return ¥750.00');

    const [first, second] = server.getRequests(route);
    expect(second?.body).toEqual(first?.body);
    expect(await screen.findByText(/^Paid out · Cash/)).toBeOnTheScreen();
  });
});
