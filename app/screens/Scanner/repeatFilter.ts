const OUT_OF_VIEW_MS = 1000;

/**
 * The camera reports a code in every frame. The returned function accepts a code when it enters the view, and again
 * only after it has been absent for OUT_OF_VIEW_MS.
 */
export function createRepeatFilter(): (code: string, nowMs: number) => boolean {
  const lastSeenMsByCode = new Map<string, number>();
  return (code, nowMs) => {
    const lastSeenMs = lastSeenMsByCode.get(code) ?? -Infinity;
    lastSeenMsByCode.set(code, nowMs);
    return nowMs - lastSeenMs >= OUT_OF_VIEW_MS;
  };
}
