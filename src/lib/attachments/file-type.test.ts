import { detectFileKind } from './file-type';

it.each([
  ['JPEG', '\xff\xd8\xff\xe1', 'image'],
  ['PNG', '\x89PNG\r\n', 'image'],
  ['HEIC', '\0\0\0\x18ftypheic', 'image'],
  ['WebP', 'RIFF\n\0\0\0WEBP', 'image'],
  ['PDF', '%PDF-1.7', 'pdf'],
  ['PDF after a byte order mark', '\xef\xbb\xbf%PDF-1.4', 'pdf'],
  ['MP4', '\0\0\0\x18ftypmp42', null],
  ['text', 'BMW service notes', null],
  ['an empty file', '', null],
])('identifies %s', (_, header, expectedKind) => {
  expect(detectFileKind(Buffer.from(header, 'latin1'))).toBe(expectedKind);
});
