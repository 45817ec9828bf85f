import { z } from 'zod';

import type { ServiceStatus } from '../service-status';
import type { Meter } from '../units';
import { createIntegerField, dateField, nameField, notesField, readingField } from './fields';

const intervalField = readingField.refine((value) => value > 0, 'Enter a number above 0');

export const serviceItemFieldsSchema = z
  .object({
    name: nameField,
    notes: notesField,
    intervalDistance: intervalField.nullable(),
    intervalMonths: createIntegerField(1, 600).nullable(),
    intervalGenHours: intervalField.nullable(),
    soonDistance: readingField,
    soonDays: createIntegerField(0, 3650),
    soonGenHours: readingField,
    /** The typed baseline. `resolveBaseline` combines it with the linked entries. */
    lastDoneDate: dateField,
    lastDoneOdometer: readingField.nullable(),
    lastDoneGenHours: readingField.nullable(),
    /** True for "Not sure, start counting today". Any linked entry replaces an estimate. */
    isBaselineEstimated: z.boolean(),
  })
  .superRefine((item, context) => {
    const addIssue = (field: keyof typeof item, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    if ((item.intervalDistance ?? item.intervalMonths ?? item.intervalGenHours) === null) {
      addIssue('intervalDistance', 'Enter at least one interval');
    }
    if (item.intervalDistance !== null && item.lastDoneOdometer === null) {
      addIssue('lastDoneOdometer', 'Enter the odometer when this was last done');
    }
    if (item.intervalGenHours !== null && item.lastDoneGenHours === null) {
      addIssue('lastDoneGenHours', 'Enter the hours when this was last done');
    }
  });

export type ServiceItemFields = z.infer<typeof serviceItemFieldsSchema>;

/** The field that holds the typed baseline of each meter. */
export const BASELINE_FIELDS = {
  odometer: 'lastDoneOdometer',
  genHours: 'lastDoneGenHours',
} as const;

export interface ServiceItem extends ServiceItemFields {
  id: string;
  coachId: string;
  /** The latest reading sequence when `lastDoneOdometer` was typed. Only later corrections apply. */
  odometerSequence: number;
  /** The same for `lastDoneGenHours`. */
  genHoursSequence: number;
  /** The status at the last reminder sync, or null before the first. */
  notifiedStatus: ServiceStatus | null;
}

/** Returns the typed baseline of `meter`, or null. It is classified like the reading on an entry. */
export function getTypedReading(item: ServiceItem, meter: Meter) {
  const value = item[BASELINE_FIELDS[meter]];
  if (value === null) return null;
  const sequence = meter === 'odometer' ? item.odometerSequence : item.genHoursSequence;
  return { source: 'entry' as const, date: item.lastDoneDate, value, sequence };
}
