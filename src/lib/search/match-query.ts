/**
 * Converts typed text to an FTS5 query that requires every word as a prefix, or returns null for
 * blank text. Each word is quoted, so operators and punctuation are text and never syntax.
 */
export function toMatchQuery(text: string): string | null {
  // FTS5 reads a NUL character as the end of the query.
  const words = text.split(/[\s\0]+/).filter((word) => word !== '');
  if (words.length === 0) return null;
  return words.map((word) => `"${word.replaceAll('"', '""')}"*`).join(' ');
}
