/** Upper-cases recognized lines and repairs the character errors that thermal print causes. */
export function normalizeReceiptLines(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .replace(/T[O0] ?TA[L1I]\b/g, 'TOTAL')
    .replace(/(?<=\d[.,/]?)O+(?![A-Z])|(?<![A-Z])O(?=[.,]?\d)/g, (letters) =>
      '0'.repeat(letters.length),
    )
    .replace(/(?<![A-Z'’])S(?=\d+[.,]\d)/g, '$')
    .replace(/(?<=\d)(?: \.|\. )(?=\d{2,3}(?![\d:/]))/g, '.')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => /[A-Z\d]/.test(line));
}
