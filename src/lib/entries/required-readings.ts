import type { LogEntryFields } from '../records/log-entry';
import type { Meter } from '../units';

/**
 * Returns the members of `missingMeters` that the owner must enter. An imported completion may lack
 * a reading, and an edit that keeps its date and adds no item does not ask for it.
 */
export function listRequiredMeters(
  missingMeters: Meter[],
  fields: LogEntryFields,
  storedEntry: LogEntryFields | null,
): Meter[] {
  if (storedEntry?.date !== fields.date) return missingMeters;
  const storedItemIds = storedEntry.completedItems.map(({ serviceItemId }) => serviceItemId);
  const hasNewItem = fields.completedItems.some(
    ({ serviceItemId }) => !storedItemIds.includes(serviceItemId),
  );
  return hasNewItem ? missingMeters : missingMeters.filter((meter) => storedEntry[meter] !== null);
}
