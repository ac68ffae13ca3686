import type { Snapshot } from "../entities/library";

/**
 * Returns the patch that fills `lot` from `savedLot`. Dimensions and prices are
 * filled only where `lot` has none. Condition is per item, so it is not copied.
 */
export function getSuggestionPatch(
  lot: Snapshot,
  savedLot: Snapshot,
): Partial<Snapshot> {
  const {
    title,
    description,
    dimensions,
    startingBid,
    estimateLow,
    estimateHigh,
  } = savedLot;
  const hasPrices = Boolean(
    lot.startingBid ?? lot.estimateLow ?? lot.estimateHigh,
  );
  return {
    title,
    description,
    ...(lot.dimensions === "" && { dimensions }),
    ...(!hasPrices &&
      lot.quantity === savedLot.quantity && {
        startingBid,
        estimateLow,
        estimateHigh,
        isPricedPerItem: savedLot.isPricedPerItem,
      }),
  };
}
