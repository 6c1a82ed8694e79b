import type { TFunction } from 'i18next';

import type { MethodTakingsOutput, ShiftOutput } from '@/api';
import type { Tone } from '@/config/theme';
import type { ReportRow } from '@/screens/Reports/reportSections';
import type { Summary } from '@/screens/Reports/summaryText';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

export function describeDifference(differenceCents: number, t: TFunction): { label: string; tone: Tone } {
  const amount = formatMoney(Math.abs(differenceCents));
  if (differenceCents === 0) {
    return { label: t('reports.shift.balanced'), tone: 'success' };
  }
  return differenceCents > 0
    ? { label: t('reports.shift.over', { amount }), tone: 'warning' }
    : { label: t('reports.shift.short', { amount }), tone: 'danger' };
}

export function buildTakingsRow(takings: MethodTakingsOutput, t: TFunction): ReportRow {
  const deductions = [
    takings.refundedCents > 0 && t('reports.shift.refunded', { amount: formatMoney(takings.refundedCents) }),
    takings.payoutCents > 0 && t('reports.shift.paidOut', { amount: formatMoney(takings.payoutCents) }),
  ].filter(Boolean);
  const paid = t('reports.shift.paid', { amount: formatMoney(takings.paidCents) });
  return {
    label: t(`common.methods.${takings.method}`),
    value: formatMoney(takings.netCents),
    detail: deductions.length > 0 ? [paid, ...deductions].join(' · ') : undefined,
  };
}

export function buildShiftSummary(shift: ShiftOutput, t: TFunction): Summary {
  const drawerRows = [
    { label: t('reports.shift.openingCash'), value: formatMoney(shift.openingCashCents) },
    { label: t('reports.shift.expectedCash'), value: formatMoney(shift.expectedCashCents) },
    { label: t('reports.shift.countedCash'), value: formatMoney(shift.countedCashCents) },
    {
      label: t('reports.shift.difference'),
      value: describeDifference(shift.differenceCents, t).label,
      detail: shift.note,
    },
  ];
  return {
    title: `${t('reports.shift.title')} · ${shift.staffName}`,
    subtitle: `${formatDateTime(shift.startedAt)} – ${formatDateTime(shift.endedAt)}`,
    sections: [
      { title: t('reports.shift.takings'), rows: shift.takings.map((takings) => buildTakingsRow(takings, t)) },
      { title: t('reports.shift.drawer'), rows: drawerRows },
    ].filter((section) => section.rows.length > 0),
  };
}
