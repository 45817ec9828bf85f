import { buildFileName } from './file-name';

it.each([
  ['keeps accents', 'Casa Lucía', 'Casa Lucía log.csv'],
  ['removes path characters', '../My/RV: #1?', 'My RV 1 log.csv'],
  ['omits a part with no usable character', '???', 'log.csv'],
  ['shortens a long part between code points', '🚐'.repeat(60), `${'🚐'.repeat(40)} log.csv`],
])('%s', (_name, coachName, expectedName) => {
  expect(buildFileName([coachName, 'log'], 'csv')).toBe(expectedName);
});
