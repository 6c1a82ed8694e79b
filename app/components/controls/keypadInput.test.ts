import { applyKey } from './keypadInput';

describe('applyKey', () => {
  it.each([
    ['', '.', '0.'],
    ['0', '0', '0'],
    ['0', '5', '5'],
    ['1.5', '.', '1.5'],
    ['1.50', '1', '1.50'],
    ['999', '9', '999'],
    ['999', '.', '999.'],
    ['12', 'backspace', '1'],
    ['', 'backspace', ''],
  ])('turns "%s" and key "%s" into "%s"', (text, key, expectedText) => {
    expect(applyKey(text, key, { decimalPlaces: 2, maxIntegerDigits: 3 })).toBe(expectedText);
  });
});
