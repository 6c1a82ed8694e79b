import type { BalanceReturnOutput, RefundOutput } from '@/api';

import { buildBalanceReturnReceipt, buildRefundReceipt } from './payoutReceipts';
import { buildOrder } from '../../../dev/testing/orders';
import { buildReceiptContext, joinLines, MEMBER, printText, RULE } from '../../../dev/testing/receipts';
import { buildRefund, buildRefundLine, buildRefundPart } from '../../../dev/testing/refunds';

describe('refund', () => {
  function printRefund(overrides: Partial<RefundOutput>): string {
    return printText(
      buildRefundReceipt(buildReceiptContext(), buildRefund({ amountCents: 2500, ...overrides }), buildOrder())
    );
  }

  it("shows the original order and the refund's own time and lines", () => {
    const lines = [buildRefundLine({ name: 'Strawberries', qty: '2.000', amountCents: 2500 })];

    expect(printRefund({ lines, staffName: 'Chen', createdAt: '2026-03-11T01:00:00Z' })).toContain(
      joinLines('Order no. 7F3A9C21', 'Time 2026-03-11 09:00', 'Handled by Chen', RULE, 'Strawberries x 2 25.00')
    );
  });

  it('shows as cash what exceeds the debt', () => {
    const parts = [buildRefundPart({ method: 'on_account', amountCents: 2500, cashCents: 1000 })];

    expect(printRefund({ parts })).toContain(joinLines('Refund ￥25.00', 'On account 15.00', 'Cash 10.00'));
  });

  it('marks a part that the provider has not confirmed', () => {
    const parts = [buildRefundPart({ method: 'wechat', status: 'pending', amountCents: 2500, cashCents: 0 })];

    expect(printRefund({ parts })).toContain('WeChat Pay (pending) 25.00');
  });

  it.each<[Partial<RefundOutput>, string]>([
    [{ member: MEMBER, pointsDelta: -25 }, 'Points taken back -25'],
    [{ balanceRemovedCents: 12_000 }, 'Taken from balance 120.00'],
    [{ debtRestoredCents: 2500 }, 'Added back to debt 25.00'],
    [{ visitCount: 2 }, 'Visits returned 2'],
    [{ cardCancelled: true }, 'The card is cancelled.'],
    [{ couponReturned: true }, 'The coupon can be used again.'],
  ])('shows the effect %j', (effect, expected) => {
    expect(printRefund(effect)).toContain(expected);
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

  expect(printText(buildBalanceReturnReceipt(buildReceiptContext(), balanceReturn))).toContain(
    joinLines(
      ...['Balance 900.00', 'Less bonus part -150.00', 'Returnable 750.00', 'Other deduction -50.00', RULE],
      ...['Returned ￥700.00', 'Paid by Cash', 'New balance 0.00']
    )
  );
});
