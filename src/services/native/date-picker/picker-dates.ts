import { type CalendarDate, toLocalInstant } from '@/lib/dates/calendar-date';
import type { DatePickerProps } from '@/services/types';

/** The pickers take instants. Local noon exists on every date, whatever daylight saving does. */
function toLocalNoon(date: CalendarDate): Date {
  return toLocalInstant(date, 12);
}

/** Clamps `value` as the pickers do, since they report no change event for it. */
export function toPickerDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  let clampedValue = value;
  if (minimumDate && value < minimumDate) clampedValue = minimumDate;
  if (maximumDate && value > maximumDate) clampedValue = maximumDate;
  return {
    value: toLocalNoon(clampedValue),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}
