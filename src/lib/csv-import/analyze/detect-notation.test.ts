import { previewFile } from '@test/csv-preview';

const buildDates = (...dates: string[]) =>
  ['Date,Category,Cost', ...dates.map((date) => `${date},Tolls,1`)].join('\n');

describe('day and month order', () => {
  it('lets one row decide the whole column', async () => {
    const { entries, requiredInputs } = await previewFile(buildDates('03/04/2026', '25/04/2026'));

    expect(entries[0]?.date).toBe('2026-04-03');
    expect(requiredInputs).not.toContain('dateOrder');
  });

  it('asks when no row decides', async () => {
    const { requiredInputs } = await previewFile(buildDates('03/04/2026', '05/04/2026'));

    expect(requiredInputs).toContain('dateOrder');
  });

  it('follows the answer', async () => {
    const choices = { dateOrder: 'dayFirst' } as const;

    expect((await previewFile(buildDates('03/04/2026'), { choices })).firstDate).toBe('2026-04-03');
  });

  it('does not ask when both orders give the same dates', async () => {
    const { requiredInputs } = await previewFile(buildDates('04/04/2026', '2026-03-04'));

    expect(requiredInputs).not.toContain('dateOrder');
  });

  it('offers the year first for a date such as 26-03-04', async () => {
    const choices = { dateOrder: 'yearFirst' } as const;

    expect(await previewFile(buildDates('26-03-04'), { choices })).toMatchObject({
      requiredInputs: ['columns', 'dateOrder'],
      firstDate: '2026-03-04',
    });
  });

  it('prefills day first for dates with full stops', async () => {
    expect((await previewFile(buildDates('04.03.2026'))).firstDate).toBe('2026-03-04');
  });

  it('lists a row that contradicts the chosen order', async () => {
    const { skippedRows } = await previewFile(buildDates('04/25/2026', '26/04/2026'));

    expect(skippedRows).toEqual([
      { lineNumber: 3, reason: expect.stringContaining('the other way round') },
    ]);
  });

  it('asks when rows contradict each other', async () => {
    const { requiredInputs } = await previewFile(buildDates('04/25/2026', '26/04/2026'));

    expect(requiredInputs).toContain('dateOrder');
  });
});

describe('decimal separator', () => {
  it('lets one cell decide its column', async () => {
    const { entries } = await previewFile('Date;Cost\n2026-03-04;1.234\n2026-03-05;12,50');

    expect(entries.map(({ costMinor }) => costMinor)).toEqual([123_400, 1_250]);
  });

  it('lets another column decide a column that cannot', async () => {
    const { entries } = await previewFile('Date;Litres;Cost\n2026-03-04;40,125;72,18');

    expect(entries[0]?.fuelVolume).toBe(40.125);
  });

  it('never reads an odometer as having three decimals', async () => {
    const { entries } = await previewFile('Date;Odometer;Cost\n2026-03-04;48.260;12.50');

    expect(entries[0]?.odometer).toBe(48_260);
  });

  it('asks when no cell decides', async () => {
    const { requiredInputs } = await previewFile('Date;Cost\n2026-03-04;1.234\n2026-03-05;80');

    expect(requiredInputs).toContain('decimalSeparator');
  });

  it('asks when the cells of a column disagree', async () => {
    const file = 'Date;Cost\n2026-03-04;1.234\n2026-03-05;8,50\n2026-03-06;9.50';

    expect((await previewFile(file)).requiredInputs).toContain('decimalSeparator');
  });

  it('follows the answer', async () => {
    const choices = { decimalSeparator: ',' } as const;

    const { totalCostMinor } = await previewFile('Date;Cost\n2026-03-04;1.234', { choices });

    expect(totalCostMinor).toBe(123_400);
  });

  it('ignores a totals row', async () => {
    const { requiredInputs } = await previewFile('Date;Cost\n2026-03-04;8,50\nTotal;1.234');

    expect(requiredInputs).not.toContain('decimalSeparator');
  });
});
