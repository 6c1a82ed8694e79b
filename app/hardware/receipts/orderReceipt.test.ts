import type { OrderOutput } from '@/api';

import { buildOrderReceipt } from './orderReceipt';
import { parseEscPos } from '../../../dev/bluetooth/parseEscPos';
import { buildOrder, buildOrderLine, buildPayment } from '../../../dev/testing/orders';
import { buildReceiptContext, joinLines, MEMBER, printText, RULE, STORE } from '../../../dev/testing/receipts';
import { encodeDocument } from '../escpos/encoder';

function printOrder(overrides: Partial<OrderOutput>, context = buildReceiptContext()): string {
  return printText(buildOrderReceipt(context, buildOrder(overrides)));
}

describe('sale', () => {
  it.each([
    ['on_account', true],
    ['cash', false],
  ] as const)('paid by %s, asks for a signature: %s', (method, expected) => {
    expect(printOrder({ payments: [buildPayment({ method })] }).includes('Signature')).toBe(expected);
  });

  it('lays out a cash sale in Chinese on 58 mm paper', () => {
    const context = buildReceiptContext({ store: { ...STORE, name: '鲜果小店' } }, 'zh-CN');
    const order = buildOrder({
      clerkName: '小林',
      lines: [buildOrderLine({ name: '丹东草莓' })],
      payments: [buildPayment({ receivedCents: 2000 })],
    });

    const { lines } = parseEscPos(encodeDocument(buildOrderReceipt(context, order), { paperWidthMm: 58 }));

    expect(lines.map((line) => line.text)).toEqual([
      '鲜果小店',
      '销售小票',
      RULE,
      '单号                    7F3A9C21',
      '时间            2026-03-10 11:42',
      '收银员                      小林',
      RULE,
      '丹东草莓      1 x 12.50    12.50',
      RULE,
      '合计                     ￥12.50',
      '现金                       20.00',
      '找零                        7.50',
      RULE,
      '谢谢惠顾，欢迎再来！',
    ]);
  });

  it.each([false, true])('shows 19.50 for 3 at 6.50 when isCopy is %s', (isCopy) => {
    const order = buildOrder({ lines: [buildOrderLine({ qty: '3', unitPriceCents: 650, lineCents: 1950 })] });

    expect(printText(buildOrderReceipt(buildReceiptContext(), order, { isCopy }))).toContain('3 x 6.50 19.50');
  });

  it('shows a weight with three decimals and its unit', () => {
    const line = buildOrderLine({ qty: '1.5', unit: '斤', weighed: true, unitPriceCents: 600, lineCents: 900 });

    expect(printOrder({ lines: [line] })).toContain('1.500斤 x 6.00 9.00');
  });

  it('lists the discounts in the order of their stages', () => {
    const text = printOrder({
      subtotalCents: 10_000,
      memberDiscountPct: 5,
      memberDiscountCents: 500,
      campaignDiscountCents: 950,
      couponName: 'Spring',
      couponDiscountCents: 1000,
      manualReductionCents: 50,
      totalCents: 7500,
    });

    expect(text).toContain(
      joinLines(
        'Subtotal 100.00',
        'Member 5% off -5.00',
        'Campaign -9.50',
        'Coupon Spring -10.00',
        'Reduction -0.50',
        'Total ￥75.00'
      )
    );
  });

  it('lists both parts of a split payment and no failed attempt', () => {
    const payments = [
      buildPayment({ method: 'stored_value', amountCents: 3000 }),
      buildPayment({ method: 'wechat', amountCents: 1500, status: 'failed', succeededAt: null }),
      buildPayment({ amountCents: 1500, receivedCents: 1500 }),
    ];

    expect(printOrder({ totalCents: 4500, payments })).toContain(
      joinLines('Total ￥45.00', 'Stored value 30.00', 'Cash 15.00', RULE)
    );
  });

  it("shows the member's balance, debt and points", () => {
    expect(printOrder({ member: { ...MEMBER, debtCents: 800 }, pointsEarned: 12 })).toContain(
      joinLines('Member Wang 138****8000', 'Balance 30.00', 'Debt 8.00', 'Points earned +12', 'Total points 120')
    );
  });

  it('shows the remaining visits once per card', () => {
    const line = buildOrderLine({ memberCardId: 'card-1', cardName: 'Haircuts', remainingVisits: 0, lineCents: 0 });

    expect(printOrder({ member: MEMBER, lines: [line, line] })).toContain(
      joinLines('Total points 120', 'Haircuts 0 visits left', RULE)
    );
  });

  it('separates labor from parts', () => {
    const lines = [
      buildOrderLine({ name: 'Oil', qty: '2', unitPriceCents: 9000, lineCents: 18_000 }),
      buildOrderLine({ name: 'Oil change', isService: true, staffName: 'Zhao', unitPriceCents: 6000, lineCents: 6000 }),
    ];

    expect(printOrder({ lines, licencePlate: '京A12345' }, buildReceiptContext({ separatesLabor: true }))).toContain(
      joinLines(
        ...['Plate 京A12345', RULE, 'Labor', 'Oil change 1 x 60.00 60.00', 'By Zhao', 'Labor total 60.00', RULE],
        ...['Parts', 'Oil 2 x 90.00 180.00', 'Parts total 180.00']
      )
    );
  });

  it("prints the store's header and footer", () => {
    const store = { ...STORE, receiptHeader: '12 Market Street', receiptFooter: 'Keep this receipt' };

    expect(printOrder({}, buildReceiptContext({ store }))).toMatch(
      /^Sunrise Fruit\n12 Market Street\n[^]*\nKeep this receipt$/
    );
  });

  it('marks a copy', () => {
    expect(printText(buildOrderReceipt(buildReceiptContext(), buildOrder(), { isCopy: true }))).toContain(
      '*** COPY ***'
    );
  });

  it.each(['pending', 'failed'] as const)('marks a %s order as not paid', (status) => {
    expect(printOrder({ status, payments: [] })).toContain('*** NOT PAID ***');
  });

  it('shows what has been refunded since', () => {
    expect(printOrder({ status: 'partially_refunded', refundedCents: 500 })).toContain('Refunded 5.00');
  });
});

describe('member orders', () => {
  it('shows the amount and bonus of a top-up', () => {
    expect(printOrder({ kind: 'topup', lines: [], totalCents: 10_000, topupBonusCents: 2000 })).toContain(
      joinLines('Top-up 100.00', 'Bonus 20.00', 'Added to balance 120.00')
    );
  });

  it('shows the terms of a visit card', () => {
    const cardTerms = { type: 'visit' as const, discountPct: null, visits: 10, serviceProductIds: [], validDays: 365 };

    expect(printOrder({ kind: 'card', lines: [], planName: 'Haircuts', cardTerms })).toContain(
      joinLines('Card Haircuts', 'Visits 10', 'Valid for 365 days')
    );
  });

  it('shows that a settlement leaves no debt', () => {
    expect(printOrder({ kind: 'debt_settlement', lines: [], member: MEMBER })).toContain('\nDebt 0.00\n');
  });

  it.each([
    ['topup', true],
    ['card', true],
    ['sale', false],
    ['debt_settlement', false],
  ] as const)('for kind %s, prints the prepayment terms: %s', (kind, expected) => {
    expect(printOrder({ kind }).includes('Prepayment terms\nRefundable for 7 days.')).toBe(expected);
  });
});
