import fc from 'fast-check';

import { classifyPaymentCode } from './paymentCodes';

describe('classifyPaymentCode', () => {
  it.each([
    ['10', 18, 'wechat'],
    ['15', 18, 'wechat'],
    ['13', 17, undefined],
    ['13', 19, undefined],
    ['16', 18, undefined],
    ['24', 18, undefined],
    ['25', 16, 'alipay'],
    ['30', 24, 'alipay'],
    ['28', 15, undefined],
    ['28', 25, undefined],
    ['31', 18, undefined],
    ['51', 16, 'bestpay'],
    ['51', 30, 'bestpay'],
    ['51', 31, undefined],
    ['69', 13, undefined],
  ])('classifies prefix %s with %i digits as %s', (prefix, digitCount, expected) => {
    expect(classifyPaymentCode(prefix.padEnd(digitCount, '0'))?.method).toBe(expected);
  });

  it('normalizes a typed code', () => {
    expect(classifyPaymentCode('1345 6789 0123 4567 ８９')).toEqual({ method: 'wechat', code: '134567890123456789' });
  });

  it('returns only codes of 16 to 30 digits', () => {
    const texts = fc.oneof(fc.fullUnicodeString(), fc.stringMatching(/^(13|28|51)[0-9a ]{10,32}$/));

    fc.assert(
      fc.property(texts, (text) => {
        const paymentCode = classifyPaymentCode(text);
        return paymentCode === null || /^\d{16,30}$/.test(paymentCode.code);
      }),
      { seed: 20270110, numRuns: 500 }
    );
  });
});
