import fc from 'fast-check';

import {
  convertGramsToQuantity,
  convertWeighedPrice,
  decodeQuantity,
  formatQuantity,
  formatWeight,
  MAX_QTY_THOUSANDTHS,
  parseQuantity,
} from './quantity';

describe('quantities', () => {
  it.each([
    ['0.456', 456],
    ['２', 2000],
    ['1。25', 1250],
    ['99999.999', 99_999_999],
  ])('parses "%s" as %i thousandths', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each(['', '-1', '0.4567', '100000', '1kg'])('rejects "%s"', (text) => {
    expect(parseQuantity(text)).toBeNull();
  });

  it.each([
    [0, '0', '0.000'],
    [1250, '1.25', '1.250'],
    [10_000, '10', '10.000'],
    [-500, '-0.5', '-0.500'],
  ])('formats %i thousandths as quantity %s and weight %s', (thousandths, quantity, weight) => {
    expect([formatQuantity(thousandths), formatWeight(thousandths)]).toEqual([quantity, weight]);
  });

  it('decodes every quantity that it formats', () => {
    const quantities = fc.integer({ min: -MAX_QTY_THOUSANDTHS, max: MAX_QTY_THOUSANDTHS });

    fc.assert(
      fc.property(quantities, (thousandths) => decodeQuantity(formatQuantity(thousandths)) === thousandths),
      { seed: 20270110, numRuns: 1000 }
    );
  });

  it('throws when an API decimal is malformed', () => {
    expect(() => decodeQuantity('1e3')).toThrow(RangeError);
  });

  it.each([
    ['kg', 456],
    ['斤', 912],
  ])('converts 456 g to thousandths of a %s', (unit, expected) => {
    expect(convertGramsToQuantity(456, unit)).toBe(expected);
  });

  it.each([
    [3980, 'kg', '斤', 1990],
    [999, 'kg', '斤', 500],
    [1990, '斤', 'kg', 3980],
  ])('converts %i fen per %s to a price per %s', (priceCents, fromUnit, toUnit, expected) => {
    expect(convertWeighedPrice(priceCents, fromUnit, toUnit)).toBe(expected);
  });
});
