/** An amount or a date, in which a zero may have been read as O and a dollar sign as S. */
const FIGURE_PATTERN = /\bS?[\dO]+(?:[.,/] ?[\dO]+)+\b/g;

/** Upper-cases recognized lines and repairs the character errors that thermal print causes. */
export function normalizeReceiptLines(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .replace(/T ?[O0] ?T ?A ?[L1I]\b/g, 'TOTAL')
    .replace(FIGURE_PATTERN, (figure) => figure.replaceAll('O', '0'))
    .replace(/(?<=\d)(?: \.|\. )(?=\d{2,3}(?![\d:/]))/g, '.')
    .replace(/(?<![A-Z'’])S(?=\d+[.,]\d)/g, '$')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => /[A-Z\d]/.test(line));
}
