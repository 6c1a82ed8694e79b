import { addDays, formatDate, formatMonthDay, getStartOfMonth, type StoreDate } from '@/utils/dates';

/** Includes both days. */
export interface DateRange {
  from: StoreDate;
  to: StoreDate;
}

export type DatePreset = 'today' | 'yesterday' | 'last7Days' | 'last30Days' | 'thisMonth';

export function getPresetRange(preset: DatePreset, today: StoreDate): DateRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addDays(today, -1), to: addDays(today, -1) };
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'last30Days':
      return { from: addDays(today, -29), to: today };
    case 'thisMonth':
      return { from: getStartOfMonth(today), to: today };
  }
}

export function matchesPreset(range: DateRange, preset: DatePreset, today: StoreDate): boolean {
  const presetRange = getPresetRange(preset, today);
  return presetRange.from === range.from && presetRange.to === range.to;
}

/** `1月4日 – 1月10日`, or one date for a single day. */
export function formatDateRange({ from, to }: DateRange, language: string): string {
  const format = from.slice(0, 4) === to.slice(0, 4) ? formatMonthDay : formatDate;
  return from === to ? format(from, language) : `${format(from, language)} – ${format(to, language)}`;
}
