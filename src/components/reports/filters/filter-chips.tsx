import { useState } from 'react';

import { DateRangeSheet } from '@/components/date-range/date-range-sheet';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { formatDateRange, isSameRange, listRangePresets } from '@/lib/dates/date-range';
import type { ReportFilter } from '@/lib/reports/report';

interface FilterChipsProps {
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { formatCount } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presets = listRangePresets(useToday());
  const isCustom = !presets.some(({ range }) => isSameRange(range, filter.range));
  const categoryCount = filter.categoryKeys.length;

  return (
    <>
      <ChipRow>
        {categoryCount > 0 && (
          <Chip
            label={formatCount(categoryCount, 'category', 'categories')}
            icon="close"
            isSelected
            onPress={() => onChange({ ...filter, categoryKeys: [] })}
          />
        )}
        <Chip
          label={isCustom ? formatDateRange(filter.range) : 'Dates'}
          icon="calendar-outline"
          isSelected={isCustom}
          onPress={() => setIsSheetOpen(true)}
        />
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isSameRange(range, filter.range)}
            onPress={() => onChange({ ...filter, range })}
          />
        ))}
      </ChipRow>
      <DateRangeSheet
        isOpen={isSheetOpen}
        range={filter.range}
        onSelect={(range) => onChange({ ...filter, range })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
