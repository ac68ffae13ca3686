const ABSENCE_MS = 3000;

/**
 * Returns a predicate that is true once for each showing of a marker. A marker
 * counts again only after another one has, and after it was out of view.
 */
export function createMarkerDebouncer(): (
  lotNumber: string,
  timeMs: number,
) => boolean {
  const lastSeenTimes = new Map<string, number>();
  let lastAcceptedNumber: string | undefined;

  return (lotNumber, timeMs) => {
    const lastSeenMs = lastSeenTimes.get(lotNumber) ?? Number.NEGATIVE_INFINITY;
    lastSeenTimes.set(lotNumber, timeMs);
    if (lotNumber === lastAcceptedNumber || timeMs - lastSeenMs < ABSENCE_MS)
      return false;
    lastAcceptedNumber = lotNumber;
    return true;
  };
}
