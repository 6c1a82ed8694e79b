import { formatDiscountInput, parseDiscount } from './schemas';

describe('parseDiscount', () => {
  it.each([
    ['9.5', 5],
    ['９。５', 5],
    ['9', 10],
    ['88', 12],
    ['0.1', 99],
    ['10', null],
    ['0', null],
    ['9.55', null],
    ['12.5', null],
    ['100', null],
    ['', null],
  ])('reads %p折 as %p percent off', (text, discountPct) => {
    expect(parseDiscount(text, 'zh-CN')).toBe(discountPct);
  });

  it.each([
    ['5', 5],
    ['99', 99],
    ['0', null],
    ['100', null],
    ['9.5', null],
  ])('reads %p in English as %p percent off', (text, discountPct) => {
    expect(parseDiscount(text, 'en')).toBe(discountPct);
  });

  it.each(['zh-CN', 'en'])('reads back every formatted percentage in %s', (language) => {
    const percentages = Array.from({ length: 99 }, (_value, index) => index + 1);

    expect(percentages.map((pct) => parseDiscount(formatDiscountInput(pct, language), language))).toEqual(percentages);
  });
});
