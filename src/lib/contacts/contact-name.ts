const UNACCENTED_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', ß: 'ss' };

/** Lowercases `text` and removes its accents. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđæß]/g, (letter) => UNACCENTED_LETTERS[letter] ?? letter);
}

/** Names that do not start with a Latin letter get the prefix `#`, and so sort together, first. */
export function toSortName(name: string): string {
  const foldedName = foldText(name);
  return /^[a-z]/.test(foldedName) ? foldedName : `#${foldedName}`;
}

/** The first letters of the first and last word: `BH` for `Bob & Linda Henderson`. */
export function getInitials(name: string): string {
  const [firstLetter = '#', ...otherLetters] = name
    .split(/\s+/)
    .map((word) => word.charAt(0))
    .filter((letter) => letter.toLowerCase() !== letter.toUpperCase());
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}
