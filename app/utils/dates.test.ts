import {
  addDays,
  buildStoreTimestamp,
  countDays,
  formatDate,
  formatDateTime,
  formatMonthDay,
  getStartOfMonth,
  getStoreDate,
  isValidDate,
} from './dates';

describe('store dates', () => {
  it.each([
    ['2027-01-31T15:59:59Z', '2027-01-31'],
    ['2027-01-31T16:00:00Z', '2027-02-01'],
    ['2027-01-09T18:30:00-05:00', '2027-01-10'],
  ])('counts %s on %s', (instant, expected) => {
    expect(getStoreDate(instant)).toBe(expected);
  });

  it('formats a timestamp in Shanghai time', () => {
    expect(formatDateTime('2027-01-09T23:30:00Z')).toBe('2027-01-10 07:30');
  });

  it.each([
    ['2028-02-28', 2, '2028-03-01'],
    ['2027-01-03', -6, '2026-12-28'],
  ])('adds to %s %i days', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it('counts both ends of a range', () => {
    expect(countDays('2027-03-01', '2027-03-31')).toBe(31);
  });

  it('finds the first day of the month', () => {
    expect(getStartOfMonth('2027-02-17')).toBe('2027-02-01');
  });

  it.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-2-1', false],
  ])('tests whether %s is a date', (text, expected) => {
    expect(isValidDate(text)).toBe(expected);
  });

  it.each([
    [undefined, '2027-01-10T00:00:00+08:00'],
    ['18:30', '2027-01-10T18:30:00+08:00'],
    ['23:59:59', '2027-01-10T23:59:59+08:00'],
  ])('builds the timestamp of time %s', (time, expected) => {
    expect(buildStoreTimestamp('2027-01-10', time)).toBe(expected);
  });

  it.each([
    ['zh-CN', '1月5日', '2027年1月5日'],
    ['en', 'Jan 5', 'Jan 5, 2027'],
  ])('formats a date in %s', (language, ...expected) => {
    expect([formatMonthDay('2027-01-05', language), formatDate('2027-01-05', language)]).toEqual(expected);
  });
});
