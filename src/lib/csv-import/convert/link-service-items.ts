import { toCategoryKey, type CompletedItem, type LogEntryFields } from '../../records/log-entry';
import type { ServiceItem } from '../../records/service-item';
import type { ImportFormat } from '../types';

/** Returns a function that links an entry's item names to `items` of the same name, in any case. */
export function createServiceItemLinker(
  items: Pick<ServiceItem, 'id' | 'name'>[],
  format: ImportFormat,
): (entry: LogEntryFields) => CompletedItem[] {
  const linksByKey = new Map(
    items.map(({ id, name }) => [toCategoryKey(name), { serviceItemId: id, name }]),
  );
  // Other formats name the work in the title. The app's own export lists every link that existed.
  const linksTitles = format !== 'coachmile-detailed';

  return ({ type, title, completedItems }) => {
    if (completedItems.length > 0) {
      return completedItems.map((item) => linksByKey.get(toCategoryKey(item.name)) ?? item);
    }
    const titleLink = linksByKey.get(toCategoryKey(title ?? ''));
    return linksTitles && type === 'maintenance' && titleLink ? [titleLink] : [];
  };
}
