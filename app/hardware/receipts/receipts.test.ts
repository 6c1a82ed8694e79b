import type { BalanceReturnOutput, OrderOutput } from '@/api';
import { createI18n, type Language } from '@/lang';

import { getPrintedText, parseEscPos } from '../../../dev/bluetooth/parseEscPos';
import { buildOrder, buildOrderLine, buildPayment } from '../../../dev/testing/orders';
import type { PrintBlock } from '../escpos/document';
import { encodeDocument } from '../escpos/encoder';
import { buildOrderReceipt } from './orderReceipt';
import { buildBalanceReturnReceipt, buildRefundReceipt } from './payoutReceipts';
import { buildKitchenTicket, buildSummary } from './staffPrintouts';
import type { PrintableRefund, ReceiptContext } from './types';

const RULE = '-'.repeat(32);
const MEMBER = {
  id: 'member-1',
  name: 'Wang',
  maskedPhone: '138****8000',
  balanceCents: 3000,
  debtCents: 0,
  points: 120,
};
const STORE = {
  name: 'Sunrise Fruit',
  receiptHeader: '',
  receiptFooter: '',
  prepaymentTerms: 'Refundable for 7 days.',
};

function buildContext(overrides: Partial<ReceiptContext> = {}, language: Language = 'en'): ReceiptContext {
  const printedAtMs = Date.parse('2026-03-10T12:00:00+08:00');
  return { t: createI18n(language).t, language, store: STORE, separatesLabor: false, printedAtMs, ...overrides };
}

function printText(blocks: PrintBlock[]): string {
  return getPrintedText(encodeDocument(blocks, { paperWidthMm: 58 }));
}

function printOrder(overrides: Partial<OrderOutput>, context = buildContext()): string {
  return printText(buildOrderReceipt(context, buildOrder(overrides)));
}

function joinLines(...lines: string[]): string {
  return lines.join('\n');
}

describe('sale', () => {
  it('lays out a cash sale in Chinese on 58 mm paper', () => {
    const context = buildContext({ store: { ...STORE, name: '鲜果小店' } }, 'zh-CN');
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

    expect(printText(buildOrderReceipt(buildContext(), order, { isCopy }))).toContain('3 x 6.50 19.50');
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
        'Promotion -9.50',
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

    expect(printOrder({ lines, licencePlate: '京A12345' }, buildContext({ separatesLabor: true }))).toContain(
      joinLines(
        ...['Plate 京A12345', RULE, 'Labor', 'Oil change 1 x 60.00 60.00', 'By Zhao', 'Labor total 60.00', RULE],
        ...['Parts', 'Oil 2 x 90.00 180.00', 'Parts total 180.00']
      )
    );
  });

  it("prints the store's header and footer", () => {
    const store = { ...STORE, receiptHeader: '12 Market Street', receiptFooter: 'Keep this receipt' };

    expect(printOrder({}, buildContext({ store }))).toMatch(
      /^Sunrise Fruit\n12 Market Street\n[^]*\nKeep this receipt$/
    );
  });

  it('marks a copy', () => {
    expect(printText(buildOrderReceipt(buildContext(), buildOrder(), { isCopy: true }))).toContain('*** COPY ***');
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

describe('refund', () => {
  function printRefund(overrides: Partial<PrintableRefund>): string {
    const refund = {
      amountCents: 2500,
      pointsDelta: 0,
      staffName: 'Chen',
      createdAt: '2026-03-11T01:00:00Z',
      lines: [],
      parts: [],
    };
    return printText(buildRefundReceipt(buildContext(), { ...refund, ...overrides }, buildOrder()));
  }

  it("shows the original order and the refund's own time and lines", () => {
    expect(printRefund({ lines: [{ name: 'Strawberries', qty: '2.000', amountCents: 2500 }] })).toContain(
      joinLines('Order no. 7F3A9C21', 'Time 2026-03-11 09:00', 'Handled by Chen', RULE, 'Strawberries x 2 25.00')
    );
  });

  it('shows as cash what exceeds the debt', () => {
    const parts = [{ method: 'on_account', status: 'succeeded', amountCents: 2500, cashCents: 1000 } as const];

    expect(printRefund({ parts })).toContain(joinLines('Refund ￥25.00', 'On account 15.00', 'Cash 10.00'));
  });

  it('marks a part that the provider has not confirmed', () => {
    const parts = [{ method: 'wechat', status: 'pending', amountCents: 2500, cashCents: 0 } as const];

    expect(printRefund({ parts })).toContain('WeChat Pay (pending) 25.00');
  });

  it('shows the deducted points', () => {
    expect(printRefund({ member: MEMBER, pointsDelta: -25 })).toContain(
      joinLines('Points deducted -25', 'Total points 120')
    );
  });
});

it('shows the calculation of a balance return', () => {
  const balanceReturn: BalanceReturnOutput = {
    id: 'return-1',
    number: '1A2B3C4D',
    memberId: 'member-1',
    memberName: 'Wang',
    maskedPhone: null,
    staffName: 'Chen',
    balanceCents: 90_000,
    bonusCents: 15_000,
    refundableCents: 75_000,
    payoutCents: 70_000,
    method: 'cash',
    createdAt: '2026-03-10T04:00:00Z',
  };

  expect(printText(buildBalanceReturnReceipt(buildContext(), balanceReturn))).toContain(
    joinLines(
      ...['Balance 900.00', 'Less bonus part -150.00', 'Refundable 750.00', 'Other deduction -50.00', RULE],
      ...['Returned ￥700.00', 'Paid by Cash', 'New balance 0.00']
    )
  );
});

it('prints the table, dishes and notes on a kitchen ticket, without prices', () => {
  const order = buildOrder({ tableNo: 'A8', lines: [buildOrderLine({ name: 'Noodles', qty: '2', note: 'No chili' })] });

  expect(printText(buildKitchenTicket(buildContext(), order))).toBe(
    joinLines(
      'Kitchen ticket',
      'Table A8',
      RULE,
      'Noodles x 2',
      '* No chili',
      RULE,
      'No. 7F3A9C21',
      'Printed 2026-03-10 12:00'
    )
  );
});

it('prints the sections of a summary and omits an empty one', () => {
  const sections = [
    { rows: [{ label: 'Revenue', value: '¥60.00' }] },
    { rows: [] },
    { title: 'Methods', rows: [{ label: 'Cash', value: '¥30.00' }] },
  ];

  expect(printText(buildSummary(buildContext(), { title: 'Report', sections }))).toContain(
    joinLines('Report', RULE, 'Revenue ￥60.00', RULE, 'Methods', 'Cash ￥30.00', RULE)
  );
});
