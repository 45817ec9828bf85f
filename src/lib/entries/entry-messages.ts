import { ENTRY_NAMES } from '@/constants/entry-labels';

import { formatDate } from '../format/date-format';
import { formatCount } from '../format/number-format';
import { getEntryRowTitle } from '../log/entry-text';
import type { LogEntry, LogEntryFields } from '../records/log-entry';

/** Names the entry, and says what its deletion takes with it. */
export function getDeletionPrompt(entry: LogEntry, locale: string) {
  const sentences = [`${getEntryRowTitle(entry)}, ${formatDate(entry.date)}.`];
  if (entry.attachmentCount > 0) {
    sentences.push(
      `Its ${formatCount(entry.attachmentCount, locale, 'attachment')} will be deleted too.`,
    );
  }
  if (entry.completedItems.some(({ serviceItemId }) => serviceItemId !== null)) {
    sentences.push('It will no longer count as service done.');
  }
  return {
    title: 'Delete this entry?',
    message: [...sentences, "This can't be undone."].join(' '),
  };
}

/** `Fuel stop saved`, `Engine oil marked done`, `2 items marked done` */
export function getCreationMessage({ type, completedItems }: LogEntryFields): string {
  const [firstItem] = completedItems;
  if (!firstItem) return `${ENTRY_NAMES[type]} saved`;
  return `${completedItems.length === 1 ? firstItem.name : `${completedItems.length} items`} marked done`;
}
