const MAX_HEADER_LINE_COUNT = 5;
const MAX_VENDOR_LENGTH = 48;

const GREETING_PATTERN =
  /^(welcome( to)?|bienvenue( chez| [aà])?|thanks?( you)? for (shopping|choosing|staying|dining|visiting)( at| with us)?)(\s+|\W*$)/i;
const HEADING_PATTERN =
  /^((sales?|customer|merchant|guest|service|repair|work|tax|fuel|reservation|camping|transaction|duplicate|your) )*(receipt|invoice|copy|order|confirmation|record|folio|facture|re[cç]u|thank you)\b/i;
const SLOGAN_PATTERN = / [a-z]+\.$/;
/** An address, a phone number, a date or an amount. The vendor's name is printed above these. */
const DETAILS_PATTERN = /^\d+ \S+ |\d[.,/:-]\d|\d{5}|www\.|\.com\b|^(sub ?)?total\b|:$/i;
const STORE_NUMBER_PATTERN = /\s*(\b(store|no\.?) ?#?|#) ?\d+$/i;
const ACRONYM_PATTERN = /^(RV|KOA|BP|TA|NAPA|BBQ|USA|LLC|LP|IGA|CVS|REI|AAA|[A-Z]&[A-Z])$/;

/** `MESA RV ELECTRIC` becomes `Mesa RV Electric`. A name in mixed case stays as printed. */
function toTitleCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[^\s-]+/g, (word) =>
    ACRONYM_PATTERN.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** Rejects the fragments that a logo or a paper edge is recognized as. */
function isPlausibleName(name: string): boolean {
  const hasWord = /[A-Za-zÀ-ÿ]{3}/.test(name) || ACRONYM_PATTERN.test(name);
  return hasWord && name.length <= MAX_VENDOR_LENGTH && /^[A-Za-zÀ-ÿ\d '’&.,+-]+$/.test(name);
}

/** Returns the first line of the header that is a name, or null. */
export function findReceiptVendor(text: string): string | null {
  const lines = text.split('\n').filter((line) => /[A-Za-z\d]/.test(line));
  for (const line of lines.slice(0, MAX_HEADER_LINE_COUNT)) {
    const [firstColumn = ''] = line.replace(/^[\s*=~_|-]+|[\s*=~_|!<>®™-]+$/g, '').split(/\s{2,}/);
    const name = firstColumn.replace(GREETING_PATTERN, '').replace(STORE_NUMBER_PATTERN, '');
    if (HEADING_PATTERN.test(name) || SLOGAN_PATTERN.test(name)) continue;
    if (DETAILS_PATTERN.test(name)) return null;
    if (isPlausibleName(name)) return toTitleCase(name);
  }
  return null;
}
