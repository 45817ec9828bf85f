import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import type { CsvImportFlow } from '@/hooks/csv-import/use-csv-import';
import { assignColumn } from '@/lib/csv-import/read/column-mapping';
import { sampleColumn } from '@/lib/csv-import/read/headers';
import type { ImportField, ImportTable } from '@/lib/csv-import/types';

import { ColumnRow } from '../column-row';
import { StepScreen } from './step-screen';

export function ColumnsStep({ flow, table }: { flow: CsvImportFlow; table: ImportTable }) {
  const hasDateColumn = table.columns.date !== undefined;
  const columnIndexes = table.header.flatMap((name, index) =>
    name.trim() === '' && sampleColumn(table, index).length === 0 ? [] : index,
  );

  function matchColumn(columnIndex: number, field: ImportField | null) {
    const columns = assignColumn(table.columns, columnIndex, field);
    flow.updateStep({ name: 'columns', table: { ...table, columns } });
  }

  return (
    <StepScreen
      flow={flow}
      title="Match columns"
      footer={
        <>
          {!hasDateColumn && <Note icon="calendar" text="Match a column to Date to continue." />}
          <Button
            label="Continue"
            isDisabled={!hasDateColumn}
            onPress={() => void flow.confirmColumns(table)}
          />
        </>
      }
    >
      <SectionHeader title="Tap a column to change it" />
      <RowGroup>
        {columnIndexes.map((index) => (
          <ColumnRow
            key={index}
            table={table}
            columnIndex={index}
            onChange={(field) => matchColumn(index, field)}
          />
        ))}
      </RowGroup>
    </StepScreen>
  );
}
