import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { roundReading } from '@/lib/decimal';
import {
  createBlankEntryFields,
  type EntryType,
  type LogEntryFields,
} from '@/lib/records/log-entry';
import { saveCoach } from '@/operations/coaches/save-coach';
import { getToday, type OperationContext } from '@/operations/context';
import { saveLogEntry } from '@/operations/entries/save-log-entry';

const CURRENT_ODOMETER = 48_260;
const CURRENT_GEN_HOURS = 412.6;
export const MILES_PER_DAY = 46;
const GEN_HOURS_PER_DAY = 0.4;

/** The sample coach's timeline. Every date is given as a number of days before today. */
export interface SampleCoach {
  context: OperationContext;
  coachId: string;
  getDate(daysAgo: number): CalendarDate;
  /** Resolves to the entry's id. */
  addEntry(type: EntryType, daysAgo: number, fields: Partial<LogEntryFields>): Promise<string>;
}

/** The readings were last updated two days ago. */
export function getSampleReadings(daysAgo: number) {
  return {
    odometer: CURRENT_ODOMETER - (daysAgo - 2) * MILES_PER_DAY,
    genHours: roundReading(CURRENT_GEN_HOURS - (daysAgo - 2) * GEN_HOURS_PER_DAY),
  };
}

export async function addSampleCoach(context: OperationContext): Promise<SampleCoach> {
  const coachId = await saveCoach(context, {
    fields: {
      name: 'Juniper',
      make: 'Tiffin',
      model: 'Allegro Red',
      year: 2021,
      vin: '4UZACGFE0MC000000',
      unit: 'mi',
      isTowable: false,
      hasGenerator: true,
    },
  });
  const getDate = (daysAgo: number) => addDays(getToday(context), -daysAgo);
  return {
    context,
    coachId,
    getDate,
    addEntry: (type, daysAgo, fields) =>
      saveLogEntry(context, {
        coachId,
        fields: { ...createBlankEntryFields(type, getDate(daysAgo), 'USD'), ...fields },
        attachments: [],
      }),
  };
}
