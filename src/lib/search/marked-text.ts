/** Text in which the index has enclosed each match in `MATCH_START` and `MATCH_END`. */
export type MarkedText = string;

export const MATCH_START = '\u0002';
export const MATCH_END = '\u0003';

const MARKER_PATTERN = new RegExp(`[${MATCH_START}${MATCH_END}]`, 'g');

export function hasMatch(text: MarkedText | null): text is MarkedText {
  return text?.includes(MATCH_START) ?? false;
}

/** Splits `text` at its markers, and joins its lines. */
export function splitMarkedText(text: MarkedText): { text: string; isMatch: boolean }[] {
  return text
    .replace(/\s+/g, ' ')
    .split(MARKER_PATTERN)
    .map((part, index) => ({ text: part, isMatch: index % 2 === 1 }));
}

export function removeMarkers(text: MarkedText): string {
  return text.replace(/\s+/g, ' ').replace(MARKER_PATTERN, '');
}
