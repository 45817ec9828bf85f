import type { DateRange } from '@/lib/calendar-date';

export interface RangePickerProps {
  range: DateRange;
  onSelect: (range: DateRange) => void;
}
