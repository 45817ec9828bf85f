const VISIBLE_CHARACTER_COUNT = 4;
const MASK = '••••';

function removeSeparators(text: string): string {
  return text.replace(/[\s./-]/g, '');
}

/** Returns the last four characters, or `''` where they would be the whole number. */
function getVisibleSuffix(number: string): string {
  const characters = [...removeSeparators(number)];
  if (characters.length <= VISIBLE_CHARACTER_COUNT) return '';
  return characters.slice(-VISIBLE_CHARACTER_COUNT).join('');
}

/** `•••• 4821` */
export function maskNumber(number: string): string {
  return `${MASK} ${getVisibleSuffix(number)}`.trim();
}

/** The text that screen readers get in place of `maskNumber`. */
export function describeMaskedNumber(number: string): string {
  const suffix = getVisibleSuffix(number);
  return suffix === '' ? 'Number hidden' : `Number ending in ${suffix}`;
}

/** Splits a long run of digits into fours. A number with its own separators stays as typed. */
export function groupDigits(number: string): string {
  return /^\d{9,}$/.test(number) ? number.replace(/\d{4}(?=\d)/g, '$& ') : number;
}

/** A number of four characters or fewer is not compared, since a year in `text` could equal it. */
export function containsNumber(text: string, number: string): boolean {
  if (getVisibleSuffix(number) === '') return false;
  return removeSeparators(text).toLowerCase().includes(removeSeparators(number).toLowerCase());
}
