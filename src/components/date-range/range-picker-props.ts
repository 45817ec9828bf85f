import type { DateRange } from '@/lib/dates/calendar-date';

export interface RangePickerProps {
  range: DateRange;
  onSelect: (range: DateRange) => void;
}
