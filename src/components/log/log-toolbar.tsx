import { ChipRow } from '@/components/ui/chip-row';
import { ALL_TIME, formatDateRange } from '@/lib/dates/date-range';
import { isRangeBounded, type LogFilter } from '@/lib/log/log-filter';
import { updateLogFilter } from '@/stores/log-filter';

import { FilterTag } from './filter-tag';
import { LogTextFilter } from './log-text-filter';
import { LogTypeChips } from './log-type-chips';

export function LogToolbar({ filter: { type, range, category } }: { filter: LogFilter }) {
  const hasRange = isRangeBounded(range);
  return (
    <>
      <LogTextFilter />
      <LogTypeChips selectedType={type} />
      {(hasRange || category !== null) && (
        <ChipRow>
          {category !== null && (
            <FilterTag
              icon="pricetag-outline"
              text={category}
              onRemove={() => updateLogFilter({ category: null })}
            />
          )}
          {hasRange && (
            <FilterTag
              icon="calendar-outline"
              text={formatDateRange(range)}
              onRemove={() => updateLogFilter({ range: ALL_TIME })}
            />
          )}
        </ChipRow>
      )}
    </>
  );
}
