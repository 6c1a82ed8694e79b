const SUGGESTION_COUNT = 3;
const HUNDRED_YUAN_CENTS = 10_000;
const SMALL_NOTES_CENTS = [500, 1_000, 2_000, 5_000];

/** Returns the amounts above `dueCents` that a customer is likely to hand over, in ascending order. */
export function suggestReceivedAmounts(dueCents: number): number[] {
  const roundUp = (noteCents: number) => (Math.floor(dueCents / noteCents) + 1) * noteCents;
  // The largest note is always offered, unless the amount is already a whole number of them.
  if (dueCents % HUNDRED_YUAN_CENTS === 0) {
    return [];
  }
  const hundredsCents = roundUp(HUNDRED_YUAN_CENTS);
  const smallerAmounts = SMALL_NOTES_CENTS.filter((noteCents) => dueCents % noteCents !== 0)
    .map(roundUp)
    .filter((cents) => cents < hundredsCents)
    .sort((first, second) => first - second);
  return [...[...new Set(smallerAmounts)].slice(0, SUGGESTION_COUNT - 1), hundredsCents];
}
