import { createLongTask } from '../../tasks/long-task';
import { readImportSource } from '../read/read-import-source';
import { analyzeSource } from './analyze-source';
import { describeQuestion, listAskedInputs } from './questions';

async function analyzeText(text: string) {
  const task = createLongTask();
  const source = await readImportSource(new TextEncoder().encode(text), task);
  return analyzeSource(
    source,
    { locale: 'en-US', coachName: 'Juniper', distanceUnit: 'mi', fuelKind: 'gas' },
    task,
  );
}

it('shows an ambiguous number as each answer would read it', async () => {
  const analysis = await analyzeText('Date;Cost\n2026-03-04;1,234');

  expect(describeQuestion('decimalSeparator', analysis, 'en-US')).toEqual({
    title: 'Which number is 1,234?',
    options: [
      { value: '.', label: '1234', description: 'The comma groups thousands' },
      { value: ',', label: 'About 1.2', description: 'The comma marks decimals' },
    ],
  });
});

it('prefills the separator in a volume as the decimal one', async () => {
  const analysis = await analyzeText('Date;Litres\n2026-03-04;62,418');

  expect(analysis.prefilledChoices.decimalSeparator).toBe(',');
});

it('asks for the fuel kind once untyped rows are said to be fuel', async () => {
  const analysis = await analyzeText('Date,Cost\n2026-03-04,80');

  const inputs = listAskedInputs(analysis, { ...analysis.prefilledChoices, entryType: 'fuel' });

  expect(inputs).toEqual(['entryType', 'fuelKind']);
});

it("prefills the vehicle that has the coach's name", async () => {
  const analysis = await analyzeText(
    'Date,Vehicle\n2026-03-04,Jeep\n2026-03-05,Jeep\n2026-03-06,juniper',
  );

  expect(analysis.prefilledChoices.vehicle).toBe('juniper');
});
