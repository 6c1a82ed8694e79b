import fc from 'fast-check';

import {
  formatDiscount,
  formatMoney,
  formatShortMoney,
  formatSignedMoney,
  formatYuan,
  listRoundDownReductions,
  MAX_AMOUNT_CENTS,
  parseMoney,
} from './money';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };

describe('money formats', () => {
  it.each([
    [0, '0.00', '¥0.00', '¥0.00', '¥0'],
    [5, '0.05', '¥0.05', '+¥0.05', '¥0.05'],
    [1250, '12.50', '¥12.50', '+¥12.50', '¥12.50'],
    [-470, '-4.70', '−¥4.70', '−¥4.70', '−¥4.70'],
    [10_000, '100.00', '¥100.00', '+¥100.00', '¥100'],
    [100_000_000, '1000000.00', '¥1,000,000.00', '+¥1,000,000.00', '¥1,000,000'],
  ])('formats %i fen', (cents, ...expected) => {
    expect([formatYuan, formatMoney, formatSignedMoney, formatShortMoney].map((format) => format(cents))).toEqual(
      expected
    );
  });

  it.each([
    [5, 'zh-CN', '9.5折'],
    [20, 'zh-CN', '8折'],
    [99, 'zh-CN', '0.1折'],
    [5, 'en', '5% off'],
  ])('formats %i percent off in %s as %s', (discountPct, language, expected) => {
    expect(formatDiscount(discountPct, language)).toBe(expected);
  });
});

describe('listRoundDownReductions', () => {
  it.each([
    [8925, [5, 25]],
    [8920, [20]],
    [8905, [5]],
    [8900, []],
    [85, [5]],
  ])('offers for %i fen the reductions %j', (dueCents, expected) => {
    expect(listRoundDownReductions(dueCents)).toEqual(expected);
  });
});

describe('parseMoney', () => {
  it.each([
    ['12.5', 1250],
    ['0', 0],
    ['.5', 50],
    ['7.', 700],
    ['19.99', 1999],
    [' ￥１２。５０ ', 1250],
    ['1,234.50', 123_450],
    ['1000000', 100_000_000],
  ])('parses "%s" as %i fen', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  it.each(['', '.', '-1', '1.234', '1e3', '12,50', '1.2.3', 'abc', '1000000.01', '9'.repeat(400)])(
    'rejects "%s"',
    (text) => {
      expect(parseMoney(text)).toBeNull();
    }
  );

  it('reverses formatMoney', () => {
    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_CENTS), (cents) => parseMoney(formatMoney(cents)) === cents),
      PROPERTY_OPTIONS
    );
  });

  it('returns null or an integer within the limit for any text', () => {
    const texts = fc.oneof(fc.fullUnicodeString(), fc.stringOf(fc.constantFrom(...'0159.,。￥-e ９')));

    fc.assert(
      fc.property(texts, (text) => {
        const cents = parseMoney(text);
        return cents === null || (Number.isInteger(cents) && cents >= 0 && cents <= MAX_AMOUNT_CENTS);
      }),
      PROPERTY_OPTIONS
    );
  });
});
