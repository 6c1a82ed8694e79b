import { topicsChanged } from '@/api';

import {
  amountAdded,
  cartEdited,
  lineEdited,
  memberAttached,
  pricingTimeChanged,
  selectCart,
  selectCartPricing,
  selectChargedLines,
  selectChosenCoupon,
  selectExceededLimit,
  selectOrderRequest,
} from '.';
import { buildSession, startAppStore } from '../../../dev/testing';
import { addProductLine, grapes, juice, listLines } from '../../../dev/testing/cart';
import { buildDiscountCampaign, serveCatalog } from '../../../dev/testing/catalog';
import { buildMember, buildMemberCoupon } from '../../../dev/testing/members';
import type { AppStore } from '../createAppStore';

const getTotalCents = (store: AppStore) => selectCartPricing(store.getState()).totalCents;

describe('cart lines', () => {
  it('merges repeated units of a counted product', async () => {
    const { store } = await startAppStore();

    addProductLine(store);
    addProductLine(store);

    expect(listLines(store)).toEqual(['Juice × 2']);
  });

  it('keeps each weighing as its own line', async () => {
    const { store } = await startAppStore();

    addProductLine(store, grapes, 285);
    addProductLine(store, grapes, 500);

    expect(listLines(store)).toEqual(['Grapes × 0.285', 'Grapes × 0.5']);
  });

  it.each([{ customPriceCents: 500 }, { note: 'No ice' }, { staffId: 'staff-clerk' }])(
    'does not merge into a line edited with %j',
    async (edit) => {
      const { store } = await startAppStore();
      addProductLine(store);
      store.dispatch(lineEdited({ lineId: 1, edit }));

      addProductLine(store);

      expect(listLines(store)).toEqual(['Juice × 1', 'Juice × 1']);
    }
  );

  it('follows a changed list price, except on a line with an edited price', async () => {
    const { store, server } = await startAppStore({ server: serveCatalog({ products: [juice] }) });
    addProductLine(store);
    store.dispatch(lineEdited({ lineId: 1, edit: { customPriceCents: 500 } }));
    addProductLine(store);

    serveCatalog({ version: 2, products: [{ ...juice, priceCents: 800 }] }, server);
    store.dispatch(topicsChanged(['catalog']));
    await jest.advanceTimersByTimeAsync(0);

    expect(selectCartPricing(store.getState()).lineCents).toEqual([500, 800]);
  });

  it.each([
    [1, 100_000_000, null],
    [2, 50_000_001, 'amount'],
    [501, 1, 'lineCount'],
  ])('reports for %i lines of %i fen the exceeded limit %s', async (lineCount, amountCents, expected) => {
    const { store } = await startAppStore();

    Array.from({ length: lineCount }).forEach(() => store.dispatch(amountAdded({ name: 'Other', amountCents })));

    expect(selectExceededLimit(store.getState())).toBe(expected);
  });
});

describe('order request', () => {
  it('sends a unit price only for an edited price or a typed amount', async () => {
    const { store } = await startAppStore();
    addProductLine(store);
    addProductLine(store, grapes, 285);
    store.dispatch(lineEdited({ lineId: 2, edit: { customPriceCents: 600 } }));
    store.dispatch(amountAdded({ name: 'Bag', amountCents: 50 }));

    expect(selectOrderRequest(store.getState())).toEqual({
      kind: 'sale',
      lines: [
        { productId: 'juice', name: 'Juice', qty: '1' },
        { productId: 'grapes', name: 'Grapes', qty: '0.285', unitPriceCents: 600 },
        { name: 'Bag', qty: '1', unitPriceCents: 50 },
      ],
      applyMemberDiscount: true,
      manualReductionCents: 0,
      totalCents: 871,
    });
  });

  it('gives each charged line its share of the discounts', async () => {
    const { store } = await startAppStore();
    store.dispatch(amountAdded({ name: 'A', amountCents: 4000 }));
    store.dispatch(amountAdded({ name: 'B', amountCents: 2000 }));

    store.dispatch(cartEdited({ manualReductionCents: 1000 }));

    expect(selectChargedLines(store.getState()).map(({ netCents }) => netCents)).toEqual([3333, 1667]);
  });

  it.each([
    ['industry', '沪A12345'],
    ['standard', undefined],
  ] as const)(
    'in the %s edition of an auto shop, sends the member’s licence plate as %s',
    async (edition, expected) => {
      const { store } = await startAppStore({ session: buildSession({ store: { industry: 'auto', edition } }) });

      store.dispatch(memberAttached(buildMember({ licencePlate: '沪A12345' })));

      expect(selectOrderRequest(store.getState()).licencePlate).toBe(expected);
    }
  );
});

describe('campaigns and coupons', () => {
  it.each([
    ['2026-03-10T17:59:59+08:00', 650],
    ['2026-03-10T18:00:00+08:00', 585],
    ['2026-03-10T20:00:00+08:00', 650],
  ])('at %s, prices a cached 18:00–20:00 campaign offline at %i fen', async (time, expected) => {
    const campaigns = [buildDiscountCampaign({ startsAt: '2026-03-10T10:00:00Z', endsAt: '2026-03-10T12:00:00Z' })];
    const { services } = await startAppStore({ server: serveCatalog({ products: [juice], campaigns }) });
    services.network.isConnected.set(false);
    const { store } = await startAppStore({ services, now: new Date(time) });

    addProductLine(store);

    expect(getTotalCents(store)).toBe(expected);
  });

  it('ignores a campaign that is switched off', async () => {
    const campaigns = [buildDiscountCampaign({ active: false })];
    const { store } = await startAppStore({ server: serveCatalog({ campaigns }) });

    addProductLine(store);

    expect(getTotalCents(store)).toBe(650);
  });

  it.each([
    ['2027-01-31T23:59:00+08:00', null, 5000],
    ['2027-02-01T00:01:00+08:00', 'expired', 6000],
  ])('at %s, gives a coupon valid to 31 January the problem %s', async (time, problem, totalCents) => {
    const { store } = await startAppStore();
    store.dispatch(amountAdded({ name: 'Other', amountCents: 6000 }));
    store.dispatch(memberAttached(buildMember({ coupons: [buildMemberCoupon({ validTo: '2027-01-31' })] })));
    store.dispatch(cartEdited({ memberCouponId: 'member-coupon-1' }));

    store.dispatch(pricingTimeChanged(Date.parse(time)));

    expect([selectChosenCoupon(store.getState())?.problem, getTotalCents(store)]).toEqual([problem, totalCents]);
  });

  it('resets the coupon and the discount switch for another member', async () => {
    const { store } = await startAppStore();
    store.dispatch(memberAttached(buildMember()));
    store.dispatch(cartEdited({ memberCouponId: 'member-coupon-1', applyMemberDiscount: false }));

    store.dispatch(memberAttached(buildMember({ id: 'member-2' })));

    expect(selectCart(store.getState())).toMatchObject({ memberCouponId: null, applyMemberDiscount: true });
  });
});
