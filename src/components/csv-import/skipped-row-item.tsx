import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { SkippedRow } from '@/lib/csv-import/convert/convert-rows';

export function SkippedRowItem({ row, reason }: SkippedRow) {
  return (
    <ListRow
      title={`Line ${row.lineNumber}`}
      subtitle={
        <>
          <Text variant="caption">{reason}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {row.cells.filter((cell) => cell.trim() !== '').join(' · ')}
          </Text>
        </>
      }
    />
  );
}
