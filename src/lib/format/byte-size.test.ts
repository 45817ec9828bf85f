import { formatByteSize } from './byte-size';

it.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [348_160, '340 KB'],
  [2_516_582, '2.4 MB'],
  [22_020_096, '21 MB'],
  [1_288_490_189, '1.2 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatByteSize(sizeBytes, 'en-US')).toBe(expectedText);
});
