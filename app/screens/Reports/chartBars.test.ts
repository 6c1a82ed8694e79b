import { addDays } from '@/utils/dates';

import { buildChartBars, formatAxisLabel, roundUpAxisCents } from './chartBars';

function buildSeries(dayCount: number, centsByHour: Record<number, number> = {}) {
  return {
    dailyRevenue: Array.from({ length: dayCount }, (_, index) => ({
      date: addDays('2027-01-01', index),
      amountCents: 100,
    })),
    hourlyRevenue: Array.from({ length: 24 }, (_, hour) => ({ hour, amountCents: centsByHour[hour] ?? 0 })),
  };
}

it('draws a single day by hour, extended to an early sale', () => {
  const bars = buildChartBars(buildSeries(1, { 6: 500 }));

  expect([bars[0], bars[bars.length - 1]]).toEqual([
    { label: '6:00', amountCents: 500 },
    { label: '21:00', amountCents: 0 },
  ]);
});

it('draws a short range by day', () => {
  expect(buildChartBars(buildSeries(2)).map((bar) => bar.label)).toEqual(['1/1', '1/2']);
});

it('draws a range of more than 62 days by month', () => {
  expect(buildChartBars(buildSeries(63))).toEqual([
    { label: '2027-01', amountCents: 3100 },
    { label: '2027-02', amountCents: 2800 },
    { label: '2027-03', amountCents: 400 },
  ]);
});

it.each([
  [0, '10'],
  [6000, '60'],
  [6001, '80'],
  [468_000, '5k'],
  [99_999_999, '1M'],
])('ends the axis for %i fen at %s yuan', (cents, expected) => {
  expect(formatAxisLabel(roundUpAxisCents(cents))).toBe(expected);
});
