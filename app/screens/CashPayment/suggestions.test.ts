import { suggestReceivedAmounts } from './suggestions';

describe('suggestReceivedAmounts', () => {
  it.each([
    [1250, [1500, 2000, 10_000]],
    [7925, [8000, 10_000]],
    [2000, [5000, 10_000]],
    [9950, [10_000]],
    [13_600, [14_000, 15_000, 20_000]],
    [20_000, []],
    [99_999_999, [100_000_000]],
  ])('for %d fen suggests %j', (dueCents, expectedAmounts) => {
    expect(suggestReceivedAmounts(dueCents)).toEqual(expectedAmounts);
  });
});
