/** One run of inserted or removed items. */
export interface ListChange {
  index: number;
  /** Positive for an insertion, negative for a removal. */
  countChange: number;
}

/** A row, and the heading that comes or goes with it. */
const MAX_CHANGED_ITEM_COUNT = 2;

/** Returns null unless `nextKeys` is `previousKeys` with one short run inserted or removed. */
export function findListChange(previousKeys: string[], nextKeys: string[]): ListChange | null {
  const index = previousKeys.findIndex((key, keyIndex) => key !== nextKeys[keyIndex]);
  if (index === -1) return null;

  // The lengths cannot tell: a paged list refills its last page after a removal.
  for (let itemCount = 1; itemCount <= MAX_CHANGED_ITEM_COUNT; itemCount++) {
    if (nextKeys[index + itemCount] === previousKeys[index])
      return { index, countChange: itemCount };
    if (previousKeys[index + itemCount] === nextKeys[index])
      return { index, countChange: -itemCount };
  }
  return null;
}
