/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_PART_CODE_POINTS = 40;

/** Control characters, and those that a file system or a `file://` URI reserves. */
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|#%^`{}[\]]/g;

function sanitizePart(part: string): string {
  const text = part.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  // A leading period would hide the file.
  return [...text.replace(/^[. ]+/, '')].slice(0, MAX_PART_CODE_POINTS).join('').trim();
}

/** `buildFileName(['Juniper', 'log', '2027-01-10'], 'csv')` is `Juniper log 2027-01-10.csv`. */
export function buildFileName(parts: string[], extension: string): string {
  return `${parts.map(sanitizePart).filter(Boolean).join(' ')}.${extension}`;
}
