import { screen } from '@testing-library/react-native';

import { advanceTime, buildSession, renderApp, replyWithError, StandInServer } from '../../../dev/testing';
import { buildProduct, serveCatalog } from '../../../dev/testing/catalog';
import { buildCardPlan, buildCoupon, buildPage, buildTopUpCampaign } from '../../../dev/testing/marketing';
import { buildMember } from '../../../dev/testing/members';

function getBodies(server: StandInServer, route: string): unknown[] {
  return server.getRequests(route).map(({ body }) => body);
}

async function renderScreen(options: Parameters<typeof renderApp>[0]) {
  const { user } = await renderApp(options);
  async function pressControl(role: 'button' | 'checkbox' | 'switch', name: string | RegExp) {
    await user.press(await screen.findByRole(role, { name }));
    await advanceTime(50);
  }
  return { pressControl, fillField: (label: string, text: string) => user.paste(screen.getByLabelText(label), text) };
}

describe('the Marketing tab', () => {
  const route = { name: 'Tabs', params: { screen: 'Marketing' } } as const;
  const ended = buildTopUpCampaign({ id: 'ended', name: 'Lantern', endsAt: '2026-03-04T00:00:00+08:00' });
  const serveMarketing = () =>
    new StandInServer()
      .on('GET /coupon-sales', { monthSalesCents: 842000 })
      .on('GET /card-plans', buildPage([buildCardPlan(), buildCardPlan({ id: 'retired', retired: true })]))
      .on('GET /coupons', buildPage([buildCoupon({ issuedCount: 320, redeemedCount: 118 })]))
      .on('GET /campaigns', buildPage([buildTopUpCampaign(), ended]));

  it.each(['Coupons brought ¥8,420.00 this month', '1 plan', '1 running', '320 issued · 118 used'])(
    'shows "%s"',
    async (text) => {
      await renderScreen({ server: serveMarketing(), route });

      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  );

  it('disables the switch of an ended campaign', async () => {
    await renderScreen({ server: serveMarketing(), route });

    expect(await screen.findByRole('switch', { name: 'Lantern' })).toBeDisabled();
  });
});

describe('card plans', () => {
  it('previews the price per visit', async () => {
    const { fillField, pressControl } = await renderScreen({ route: { name: 'CardPlanEdit' } });
    await pressControl('button', 'Visit card');

    await fillField('Price', '300');
    await fillField('Visits', '10');

    expect(screen.getByText('10 visits at ¥30 each')).toBeOnTheScreen();
  });

  it('saves a visit card with its covered items', async () => {
    const server = serveCatalog({ products: [buildProduct({ name: 'Haircut', isService: true })] });
    server.on('POST /card-plans', buildCardPlan());
    const { fillField, pressControl } = await renderScreen({ server, route: { name: 'CardPlanEdit' } });
    await pressControl('button', 'Visit card');
    await fillField('Name', 'Ten cuts');
    await fillField('Price', '300');
    await fillField('Visits', '10');

    await pressControl('button', 'Covered items');
    await pressControl('checkbox', 'Haircut');
    await pressControl('button', 'Done');
    await pressControl('button', 'Save');

    expect(getBodies(server, 'POST /card-plans')).toMatchObject([
      { type: 'visit', priceCents: 30000, visits: 10, serviceProductIds: ['haircut'], validDays: null },
    ]);
  });

  it('names the missing terms of a visit card', async () => {
    const { pressControl } = await renderScreen({ route: { name: 'CardPlanEdit' } });

    await pressControl('button', 'Visit card');
    await pressControl('button', 'Save');

    expect(screen.getByText('Enter 1 to 9,999 visits')).toBeOnTheScreen();
    expect(screen.getByText('Select at least one item')).toBeOnTheScreen();
  });

  it('retires a plan', async () => {
    const plan = buildCardPlan();
    const server = new StandInServer().on('PATCH /card-plans/:id', plan);
    const { pressControl } = await renderScreen({ server, route: { name: 'CardPlanEdit', params: { plan } } });

    await pressControl('switch', 'On sale');
    await pressControl('button', 'Save');

    expect(getBodies(server, 'PATCH /card-plans/plan-1')).toMatchObject([{ retired: true, priceCents: 10000 }]);
  });
});

describe('coupons', () => {
  const params = { couponId: 'coupon-1' };

  it('creates a percentage coupon that is valid for 30 days', async () => {
    const server = new StandInServer().on('POST /coupons', buildCoupon());
    const { fillField, pressControl } = await renderScreen({ server, route: { name: 'CouponCreate' } });

    await pressControl('button', 'Percent off');
    await fillField('Name', 'Welcome back');
    await fillField('Discount', '12');
    await pressControl('button', 'Save');

    expect(getBodies(server, 'POST /coupons')).toMatchObject([
      { kind: 'percent_off', value: 12, minSpendCents: 0, validFrom: '2026-03-10', validTo: '2026-04-08' },
    ]);
  });

  it('stops issuing', async () => {
    const server = new StandInServer()
      .on('GET /coupons/:id', buildCoupon())
      .on('GET /coupons/:id/issues', buildPage([]))
      .on('PATCH /coupons/:id', buildCoupon());
    const { pressControl } = await renderScreen({ server, route: { name: 'CouponDetail', params } });

    await pressControl('switch', 'Issuing');

    expect(getBodies(server, 'PATCH /coupons/coupon-1')).toEqual([{ stopped: true }]);
  });

  it('keeps the chosen members and says why when too few coupons remain', async () => {
    const server = new StandInServer()
      .on('GET /members', buildPage([buildMember(), buildMember({ id: 'member-2', name: 'Li Jianguo' })]))
      .on(
        'POST /coupons/:id/issues',
        replyWithError(409, 'coupon_quantity_exceeded', { remainingCount: 0, requestedCount: 1 })
      );
    const { pressControl } = await renderScreen({ server, route: { name: 'CouponIssue', params } });

    await pressControl('checkbox', /Li Jianguo/);
    await pressControl('button', 'Issue to 1 member');

    expect(getBodies(server, 'POST /coupons/:id/issues')).toMatchObject([{ memberIds: ['member-2'] }]);
    expect(screen.getByText(/Too few coupons: 0 left, 1 needed/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Li Jianguo/ })).toBeChecked();
  });
});

it('previews the points of a rate', async () => {
  const { fillField } = await renderScreen({ route: { name: 'PointsRules' } });

  await fillField('Points per ¥1', '0.125');

  expect(screen.getByText('12 points')).toBeOnTheScreen();
});

it('saves a points rate', async () => {
  const server = new StandInServer().on('PATCH /stores/current', buildSession().store);
  const { fillField, pressControl } = await renderScreen({ server, route: { name: 'PointsRules' } });

  await fillField('Points per ¥1', '0.125');
  await pressControl('button', 'Save');

  expect(getBodies(server, 'PATCH /stores/current')).toEqual([{ pointsPerYuan: '0.125' }]);
});
