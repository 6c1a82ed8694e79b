import fc from 'fast-check';

import { normalizeBarcode, parseScaleLabel } from './barcodes';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };
const WEIGHT_FORMAT = { layout: 'FFWWWWWNNNNNC', prefix: '20' };

describe('normalizeBarcode', () => {
  it.each([
    ['050000463916', '0050000463916'],
    ['0050000463916', '0050000463916'],
    ['012345678905', '0012345678905'],
    ['012345678906', '012345678906'],
    ['6901234567892', '6901234567892'],
    [' ６９０１２３４５６７８９２\n', '6901234567892'],
    ['SKU-12', 'SKU-12'],
  ])('gives "%s" the lookup key %s', (text, expected) => {
    expect(normalizeBarcode(text)).toBe(expected);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.oneof(fc.fullUnicodeString(), fc.stringMatching(/^\d{12}$/)), (text) => {
        expect(normalizeBarcode(normalizeBarcode(text))).toBe(normalizeBarcode(text));
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('parseScaleLabel', () => {
  it.each([
    ['2110007035207', 'FFWWWWWEEEEEC', '21', { plu: 10007, weightGrams: null, amountCents: 3520 }],
    ['2000123004563', 'FFWWWWWNNNNNC', '20', { plu: 123, weightGrams: 456, amountCents: null }],
    ['2100123005703', 'FWWWWWWEEEEEC', '2', { plu: 100123, weightGrams: null, amountCents: 570 }],
    ['210012400570004565', 'FFWWWWWEEEEENNNNNC', '21', { plu: 124, weightGrams: 456, amountCents: 570 }],
    ['210012400570004567', 'FFWWWWWEEEEENNNNNC', '21', { plu: 124, weightGrams: 456, amountCents: 570 }],
    ['260012300456005707', 'FFWWWWWNNNNNEEEEEC', '26', { plu: 123, weightGrams: 456, amountCents: 570 }],
  ])('parses %s with layout %s', (code, layout, prefix, expected) => {
    expect(parseScaleLabel(code, { layout, prefix })).toEqual(expected);
  });

  it.each([
    ['a wrong check digit', '2000123004564'],
    ['another prefix', '2110007035207'],
    ['another length', '210012400570004565'],
    ['an ordinary EAN-13 code', '6901234567892'],
  ])('rejects %s', (_description, code) => {
    expect(parseScaleLabel(code, WEIGHT_FORMAT)).toBeNull();
  });

  it('accepts exactly one check digit for a 13-digit label and returns its fields', () => {
    fc.assert(
      fc.property(fc.nat(99_999), fc.nat(99_999), (plu, weightGrams) => {
        const dataDigits = `20${String(plu).padStart(5, '0')}${String(weightGrams).padStart(5, '0')}`;
        const labels = [...'0123456789'].map((digit) => parseScaleLabel(dataDigits + digit, WEIGHT_FORMAT));

        expect(labels.filter(Boolean)).toEqual([{ plu, weightGrams, amountCents: null }]);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('rejects a label with any character that is not a digit', () => {
    const nonDigits = fc.char().filter((character) => !/\d/.test(character));

    fc.assert(
      fc.property(fc.nat(12), nonDigits, (index, character) => {
        const characters = [...'2000123004563'].map((digit, digitIndex) => (digitIndex === index ? character : digit));

        return parseScaleLabel(characters.join(''), WEIGHT_FORMAT) === null;
      }),
      PROPERTY_OPTIONS
    );
  });
});
