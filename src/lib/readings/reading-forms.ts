/** The schemas of the forms that change a current reading. Their messages are shown to the owner. */
import { z } from 'zod';

import type { CalendarDate } from '../dates/calendar-date';
import { roundReading } from '../decimal';
import { formatDate } from '../format/date-format';
import { dateField, readingField } from '../records/fields';
import type { Reading } from '../records/reading';
import { isNearerNewMeter } from './meter-history';

export const readingFormSchema = z.object({ value: readingField });

/** The input `value` is the distance to add to `currentValue`, and the output is the new total. */
export function createAddedDistanceSchema(currentValue: number) {
  return z.object({
    value: readingField
      .refine((distance) => distance > 0, 'Enter more than 0')
      .transform((distance) => roundReading(currentValue + distance))
      .pipe(readingField),
  });
}

/** The replacement follows `lastReading` of the old meter, in both date and value. */
export function createReplacementSchema(
  lastReading: Pick<Reading, 'date' | 'value'>,
  today: CalendarDate,
) {
  const earliestDate = lastReading.date < today ? lastReading.date : today;
  return z
    .object({
      date: dateField
        .refine((date) => date <= today, "The date can't be in the future")
        .refine(
          (date) => date >= earliestDate,
          `The old meter was still in use on ${formatDate(earliestDate)}`,
        ),
      oldMeterValue: readingField.min(
        lastReading.value,
        "This can't be less than the last reading you saved",
      ),
      newMeterValue: readingField,
      value: readingField,
    })
    .refine(({ value, newMeterValue }) => value >= newMeterValue, {
      path: ['value'],
      message: "This can't be less than the new meter's first reading",
    })
    .refine(
      // Otherwise an entry with today's reading would be assigned to the old meter.
      ({ date, value, oldMeterValue, newMeterValue }) =>
        date < today ||
        value <= newMeterValue ||
        isNearerNewMeter(value, oldMeterValue, newMeterValue),
      { path: ['date'], message: "That's a lot for one day. Choose the day the new meter went in" },
    );
}
