import { findCurrentReading } from '@/db/repos/readings/readings';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { readingField } from '@/lib/records/fields';

import { getToday, type OperationContext } from '../context';
import { recordManualReading, type ReadingUpdate } from './update-reading';
import { appendReadings } from './write-readings';

/** `value` is what the new meter shows today. The other two values are those on `date`. */
export interface MeterReplacement extends ReadingUpdate {
  date: CalendarDate;
  oldMeterValue: number;
  newMeterValue: number;
}

export function replaceMeter(
  context: OperationContext,
  replacement: MeterReplacement,
): Promise<void> {
  const { coachId, meter, date, oldMeterValue, newMeterValue } = replacement;
  return context.db.runTransaction(async (tx) => {
    await appendReadings(tx, coachId, [
      {
        coachId,
        meter,
        source: 'replacement',
        date,
        value: readingField.parse(newMeterValue),
        replacedValue: readingField.parse(oldMeterValue),
        entryId: null,
      },
    ]);
    const current = await findCurrentReading(tx, coachId, meter);
    if (current?.value !== replacement.value) {
      await recordManualReading(tx, replacement, getToday(context));
    }
  });
}
