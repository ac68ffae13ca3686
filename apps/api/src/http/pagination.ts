const PAGE_SIZE = 1000;

/** Returns the page of `sortedItems` that starts at the offset in `cursor`. */
export function paginateItems<Item>(
  sortedItems: Item[],
  cursor = "0",
): { items: Item[]; nextCursor: string | null } {
  const startIndex = Number(cursor);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: sortedItems.slice(startIndex, endIndex),
    nextCursor: endIndex < sortedItems.length ? String(endIndex) : null,
  };
}
