// The report as rows of text, from which the screen, the printout and the shared text are all made.
import type { TFunction } from 'i18next';

import type { ListOrdersApiArg, MethodAmountOutput, ReportOutput } from '@/api';
import { formatMoney } from '@/utils/money';

type OrderFilters = { [Name in keyof ListOrdersApiArg]?: NonNullable<ListOrdersApiArg[Name]> };

/** The list behind a figure. Orders and new members are limited to the report's dates. */
export type ReportLink =
  | { orders: OrderFilters & { subjectName?: string } }
  | { members: 'new' | 'has_debt' | 'has_balance' };

export interface ReportRow {
  label: string;
  value: string;
  detail?: string;
  link?: ReportLink;
}

export interface ReportSection {
  title?: string;
  hint?: string;
  rows: ReportRow[];
}

function buildAmountRow(label: string, cents: number, link?: ReportLink, detail?: string): ReportRow {
  return { label, value: formatMoney(cents), link, detail };
}

function buildMethodRows(amounts: MethodAmountOutput[], t: TFunction): ReportRow[] {
  return amounts.map(({ method, amountCents }) =>
    buildAmountRow(t(`common.methods.${method}`), amountCents, { orders: { method } })
  );
}

export function buildKeyFigures(report: ReportOutput, t: TFunction): ReportRow[] {
  return [
    { label: t('reports.orderCount'), value: String(report.orderCount), link: { orders: {} } },
    buildAmountRow(t('reports.averageTicket'), report.averageTicketCents, { orders: {} }),
    { label: t('reports.newMembers'), value: String(report.newMemberCount), link: { members: 'new' } },
  ];
}

function buildMemberRows(report: ReportOutput, t: TFunction): ReportRow[] {
  const describeBonus = (key: 'bonusGiven' | 'bonusIncluded', cents: number) =>
    cents === 0 ? undefined : t(`reports.${key}`, { amount: formatMoney(cents) });
  const bonusGiven = describeBonus('bonusGiven', report.topupBonusCents);
  const bonusSpent = describeBonus('bonusIncluded', report.storedValueBonusSpendCents);
  const debtors = `${t('reports.asOfNow')} · ${t('reports.debtorCount', { count: report.debtorCount })}`;
  const storedValueOrders = { orders: { method: 'stored_value' } } as const;
  return [
    buildAmountRow(t('reports.topups'), report.topupCents, { orders: { kind: 'topup' } }, bonusGiven),
    buildAmountRow(t('reports.storedValueSpend'), report.storedValueSpendCents, storedValueOrders, bonusSpent),
    buildAmountRow(t('reports.settlements'), report.settlementCents, { orders: { kind: 'debt_settlement' } }),
    ...(report.balancePayoutCents ? [buildAmountRow(t('reports.balancePayouts'), report.balancePayoutCents)] : []),
    buildAmountRow(t('reports.outstandingDebt'), report.outstandingDebtCents, { members: 'has_debt' }, debtors),
    buildAmountRow(
      t('reports.outstandingBalance'),
      report.outstandingBalanceCents,
      { members: 'has_balance' },
      t('reports.asOfNow')
    ),
  ];
}

export function buildMemberSection(report: ReportOutput, t: TFunction): ReportSection {
  return { title: t('reports.members'), rows: buildMemberRows(report, t) };
}

function buildReductionRows(report: ReportOutput, t: TFunction): ReportRow[] {
  const couponCount = t('reports.couponCount', { count: report.couponCount });
  return [
    buildAmountRow(t('reports.discounts'), report.discountCents, { orders: { hasDiscount: true } }),
    buildAmountRow(t('reports.coupons'), report.couponDiscountCents, { orders: { hasCoupon: true } }, couponCount),
    buildAmountRow(t('reports.refunds'), report.refundCents, { orders: { hasRefund: true } }, t('reports.refundsHint')),
  ];
}

function buildProfitRows({ grossProfit }: ReportOutput, t: TFunction): ReportRow[] {
  if (!grossProfit) {
    return [];
  }
  const count = grossProfit.uncostedLineCount;
  const warning = count > 0 ? t('reports.missingCosts', { count }) : undefined;
  return [
    buildAmountRow(t('reports.grossProfit'), grossProfit.amountCents, undefined, warning),
    buildAmountRow(t('reports.cost'), grossProfit.costCents),
  ];
}

function buildClerkRows(report: ReportOutput, t: TFunction): ReportRow[] {
  return report.takingsByClerk.map(({ staffId, name, revenueCents, orderCount, externalCents }) => {
    const orders = t('reports.clerkOrders', { count: orderCount });
    const external = externalCents ? ` · ${t('reports.clerkExternal', { amount: formatMoney(externalCents) })}` : '';
    return buildAmountRow(name, revenueCents, { orders: { clerkId: staffId, subjectName: name } }, orders + external);
  });
}

/** Everything below the chart, the key figures and the methods. */
export function buildDetailSections(report: ReportOutput, t: TFunction): ReportSection[] {
  const receivedRows = buildMethodRows(report.receivedByMethod, t);
  const productRows = report.topProducts.map(({ productId, name, qty, unit, amountCents }) =>
    buildAmountRow(name, amountCents, { orders: { productId, subjectName: name } }, `${qty} ${unit}`)
  );
  const serviceRows = report.servicesByStaff.map(({ staffId, name, qty, amountCents }) =>
    buildAmountRow(
      name,
      amountCents,
      { orders: { serviceStaffId: staffId, subjectName: name } },
      t('reports.serviceCount', { qty })
    )
  );
  const sections: ReportSection[] = [
    {
      title: t('reports.received'),
      hint: t('reports.receivedHint'),
      rows: [...receivedRows, buildAmountRow(t('reports.total'), report.receivedCents, { orders: {} })],
    },
    { title: t('reports.topProducts'), rows: productRows },
    buildMemberSection(report, t),
    { title: t('reports.reductions'), rows: buildReductionRows(report, t) },
    { title: t('reports.profit'), rows: buildProfitRows(report, t) },
    { title: t('reports.byClerk'), rows: buildClerkRows(report, t) },
    { title: t('reports.byStaff'), rows: serviceRows },
  ];
  return sections.filter((section) => section.rows.length > 0);
}

export function buildAllSections(report: ReportOutput, t: TFunction): ReportSection[] {
  return [
    { rows: [buildAmountRow(t('reports.revenue'), report.revenueCents), ...buildKeyFigures(report, t)] },
    { title: t('reports.byMethod'), rows: buildMethodRows(report.revenueByMethod, t) },
    ...buildDetailSections(report, t),
  ].filter((section) => section.rows.length > 0);
}

/** False when no order, refund or payout falls in the report's dates. */
export function hasActivity(report: ReportOutput): boolean {
  return report.orderCount > 0 || report.refundCents > 0 || report.receivedByMethod.length > 0;
}
