import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { getColumnName } from '@/lib/csv-import/analyze/map-rows';
import { FIELD_LABELS } from '@/lib/csv-import/labels';
import { findMappedField } from '@/lib/csv-import/read/column-mapping';
import { sampleColumn } from '@/lib/csv-import/read/headers';
import type { ImportField, ImportTable } from '@/lib/csv-import/types';

const EXAMPLE_COUNT = 3;

const FIELD_OPTIONS: SheetOption<ImportField | null>[] = [
  { value: null, label: "Don't import" },
  ...Object.entries(FIELD_LABELS).map(([field, label]) => ({ value: field as ImportField, label })),
];

interface ColumnRowProps {
  table: ImportTable;
  columnIndex: number;
  onChange: (field: ImportField | null) => void;
}

export function ColumnRow({ table, columnIndex, onChange }: ColumnRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = getColumnName(table.header, columnIndex);
  const examples = [...new Set(sampleColumn(table, columnIndex))].slice(0, EXAMPLE_COUNT);
  const field = findMappedField(table.columns, columnIndex);
  const fieldLabel = field ? FIELD_LABELS[field] : 'Not imported';

  return (
    <>
      <ListRow
        title={name}
        subtitle={
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {examples.join(' · ') || 'Empty in the first rows'}
          </Text>
        }
        value={fieldLabel}
        valueTone={field ? 'primary' : 'neutral'}
        accessory={<Icon name="chevron-down" size={18} color="textSecondary" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={name}
        subtitle="What does this column hold?"
        options={FIELD_OPTIONS}
        selectedValue={field}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
