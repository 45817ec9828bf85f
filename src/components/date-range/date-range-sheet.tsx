import { Sheet } from '@/components/ui/sheet';
import type { DateRange } from '@/lib/dates/calendar-date';
import { formatDateRange } from '@/lib/dates/date-range';

import { DateRangePicker } from './date-range-picker';

interface DateRangeSheetProps {
  isOpen: boolean;
  range: DateRange;
  /** Called after `onClose`. */
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ isOpen, range, onSelect, onClose }: DateRangeSheetProps) {
  function selectRange(selectedRange: DateRange) {
    onClose();
    onSelect(selectedRange);
  }
  return (
    <Sheet isOpen={isOpen} title="Date range" subtitle={formatDateRange(range)} onClose={onClose}>
      <DateRangePicker range={range} onSelect={selectRange} />
    </Sheet>
  );
}
