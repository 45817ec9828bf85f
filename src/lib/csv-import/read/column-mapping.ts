import type { ColumnMapping, ImportField } from '../types';

export function findMappedField(columns: ColumnMapping, columnIndex: number): ImportField | null {
  const [field] = Object.entries(columns).find(([, index]) => index === columnIndex) ?? [];
  return (field as ImportField | undefined) ?? null;
}

/** A column has one field and a field has one column, so earlier matches of either are released. */
export function assignColumn(
  columns: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherColumns = Object.fromEntries(
    Object.entries(columns).filter(([, index]) => index !== columnIndex),
  );
  return field ? { ...otherColumns, [field]: columnIndex } : otherColumns;
}
