/** Each sign with the currencies that use it, the most common first. */
const CURRENCIES_BY_SIGN: Record<string, string[]> = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'ARS', 'CLP', 'COP', 'SGD', 'HKD', 'TWD'],
  US$: ['USD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  MX$: ['MXN'],
  R$: ['BRL'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  '₹': ['INR'],
  '₩': ['KRW'],
  KR: ['SEK', 'NOK', 'DKK', 'ISK'],
  ZŁ: ['PLN'],
  KČ: ['CZK'],
};

/** Beside a number, any three letters could be a unit or a typo, so only these count as a code. */
const KNOWN_CODES = new Set([...Object.values(CURRENCIES_BY_SIGN).flat(), 'CHF', 'HUF', 'ZAR']);

export function isCurrencyMark(text: string): boolean {
  const mark = text.toUpperCase();
  return mark in CURRENCIES_BY_SIGN || KNOWN_CODES.has(mark);
}

/** Returns the sign or code in a column name such as `Cost (€)`. */
export function findCurrencyInHeader(name: string): string | undefined {
  return name.split(/[\s()[\]_]+/).find(isCurrencyMark);
}

/** `mark` is a sign or a code. A sign that `defaultCurrency` uses means that currency. */
export function resolveCurrency(mark: string | undefined, defaultCurrency: string): string {
  if (!mark) return defaultCurrency;
  const upperCaseMark = mark.toUpperCase();
  const currencies = CURRENCIES_BY_SIGN[upperCaseMark] ?? [];
  return currencies.includes(defaultCurrency) ? defaultCurrency : (currencies[0] ?? upperCaseMark);
}
