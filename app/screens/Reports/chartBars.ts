import type { ReportOutput } from '@/api';
import type { StoreDate } from '@/utils/dates';

export interface ChartBar {
  label: string;
  amountCents: number;
}

type RevenueSeries = Pick<ReportOutput, 'dailyRevenue' | 'hourlyRevenue'>;

/** Longer ranges are drawn by month, so that each bar stays wide enough to tap. */
const MAX_DAILY_BARS = 62;
const OPENING_HOUR = 8;
const CLOSING_HOUR = 21;
const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

export function buildChartBars({ dailyRevenue, hourlyRevenue }: RevenueSeries): ChartBar[] {
  if (dailyRevenue.length === 1) {
    return buildHourlyBars(hourlyRevenue);
  }
  if (dailyRevenue.length > MAX_DAILY_BARS) {
    return buildMonthlyBars(dailyRevenue);
  }
  return dailyRevenue.map(({ date, amountCents }) => ({ label: formatDayLabel(date), amountCents }));
}

/** Covers usual opening hours, and any hour outside them that has revenue. */
function buildHourlyBars(hourlyRevenue: RevenueSeries['hourlyRevenue']): ChartBar[] {
  const activeHours = hourlyRevenue.filter(({ amountCents }) => amountCents !== 0).map(({ hour }) => hour);
  const firstHour = Math.min(OPENING_HOUR, ...activeHours);
  const lastHour = Math.max(CLOSING_HOUR, ...activeHours);
  return hourlyRevenue
    .filter(({ hour }) => hour >= firstHour && hour <= lastHour)
    .map(({ hour, amountCents }) => ({ label: `${hour}:00`, amountCents }));
}

function buildMonthlyBars(dailyRevenue: RevenueSeries['dailyRevenue']): ChartBar[] {
  const centsByMonth = new Map<string, number>();
  for (const { date, amountCents } of dailyRevenue) {
    const month = date.slice(0, 'YYYY-MM'.length);
    centsByMonth.set(month, (centsByMonth.get(month) ?? 0) + amountCents);
  }
  return Array.from(centsByMonth, ([label, amountCents]) => ({ label, amountCents }));
}

function formatDayLabel(date: StoreDate): string {
  const [, month, day] = date.split('-').map(Number);
  return `${month}/${day}`;
}

/** Rounds a positive amount up to a round figure of at least ¥10, for the end of the axis. */
export function roundUpAxisCents(cents: number): number {
  const magnitude = 10 ** Math.max(3, String(cents).length - 1);
  return magnitude * (ROUND_STEPS.find((step) => step * magnitude >= cents) ?? 10);
}

/** 250000 fen becomes `2.5k`. */
export function formatAxisLabel(cents: number): string {
  const yuan = cents / 100;
  if (Math.abs(yuan) >= 1_000_000) {
    return `${yuan / 1_000_000}M`;
  }
  return Math.abs(yuan) >= 1000 ? `${yuan / 1000}k` : String(yuan);
}
