import type { EntryControl } from '@/hooks/entries/use-entry-form';
import type { EntryFormContext } from '@/lib/entries/entry-form-values';
import type { EntryType, LogEntry } from '@/lib/records/log-entry';
import type { ServiceSchedule } from '@/lib/service/schedule';

/** The props of every group of fields in the entry form. */
export interface EntryFieldsProps {
  control: EntryControl;
  context: EntryFormContext;
  type: EntryType;
  /** Of the entry's coach, which need not be the selected one. */
  schedule: ServiceSchedule;
  /** Null for a new entry. */
  storedEntry: LogEntry | null;
}
