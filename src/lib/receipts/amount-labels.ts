/** What the label beside an amount says that the amount is. */
export type AmountKind =
  | 'grandTotal'
  | 'total'
  | 'amountDue'
  | 'cardPayment'
  | 'subtotal'
  | 'tip'
  | 'cash'
  | 'change'
  | 'cashBack'
  | 'adjustment'
  | 'other';

/** The first match wins. A total must match whole: `TOTAL SAVINGS` and `PARTS TOTAL` are not one. */
const LABEL_PATTERNS: [AmountKind, RegExp][] = [
  [
    'grandTotal',
    /^((GRAND|INVOICE|FINAL|NET) TOTAL|TOTAL (INVOICE|(WITH|INCL|INCLUDING) (TIP|TAX(ES)?)))$/,
  ],
  [
    'total',
    /^((SALES?|ORDER|CHECK|PURCHASE|RESERVATION|STAY|TRANSACTION|YOUR) )?TOTAL( (SALES?|AMOUNT|AMT|PURCHASE|CHARGES?|CHARGED|COST|PRICE|FOR STAY))?$/,
  ],
  [
    'amountDue',
    /^((TOTAL )?(AMOUNT|AMT|BALANCE|BAL|TOTAL) (DUE|PAID|CHARGED|OWING|A PAYER)|(SALE |PURCHASE )?(AMOUNT|AMT)|FUEL (TOTAL|SALE)|TOTAL FUEL|BALANCE|MONTANT|SALE|PURCHASE|PLEASE PAY( THIS AMOUNT)?)$/,
  ],
  ['subtotal', /^(SUB ?TO?TA?L|SOUS TOTAL|TOTAL BEFORE TAX(ES)?)\b/],
  ['tip', /\b(TIP|GRATUITY|POURBOIRE)\b/],
  ['cashBack', /\bCASH ?BACK$/],
  ['change', /\b(CHANGE( DUE)?|MONNAIE)$/],
  ['cash', /^(CASH|COMPTANT)( TEND(ER|ERED)?)?$|\bTENDERED$/],
  ['cardPayment', /^(VISA|MASTER ?CARD|M ?C|AMEX|DISCOVER|DEBIT|CREDIT|INTERAC)\b/],
  [
    'adjustment',
    /\b(TAX(ES)?|[GHPQ]ST|TPS|TVQ|VAT|FEES?|DISCOUNT|SAVINGS?|SAVED|COUPON|DEPOSIT|ROUNDING|TOTAL)\b/,
  ],
];

export const CURRENCY_CODE_PATTERN = /\b(USD|CAD|MXN|EUR|GBP|AUD|NZD)(?![A-Z])/;

export function classifyAmountLabel(label: string): AmountKind {
  const words = label
    .replace(CURRENCY_CODE_PATTERN, '')
    .replace(/\(\d+ ITEMS?\)/, '')
    .replace(/[^A-Z\d%]+/g, ' ')
    .trim();
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'other';
}
