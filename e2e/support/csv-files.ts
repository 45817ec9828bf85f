export function createCsvFile(name: string, text: string) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** A Drivvo export, which leaves nothing to ask. Every row has `costText` as its cost. */
export function createLongCsvFile(rowCount: number, costText = '2.50') {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `${index + 1},2020-01-15,${costText},Tolls,Bridge ${index + 1}`,
  );
  const header = 'Odometer (km),Date,Total cost,Type of expense,Expense location';
  return createCsvFile('tolls.csv', ['##Expense', header, ...rows].join('\n'));
}
