/**
 * Builds the only links that the app opens: `tel:`, `sms:`, `mailto:` and `http(s):`. Each function
 * returns null for text that is not a value of its kind, so stored text never selects the scheme.
 */

const EXTENSION_PATTERN = /[\s,]*(?:ext\.?|[x,;])\s*(\d{1,6})$/i;
const PHONE_PATTERN = /^\+?\d{3,15}$/;
/** Letters are accepted only in a toll-free number. Elsewhere they are a remark, such as `cell`. */
const VANITY_PHONE_PATTERN = /^(?:\+?1[ .-]?)?\(?8\d\d\)?[ .-]?[a-z\d][a-z\d.-]{6,}$/i;
const KEYPAD_LETTERS = ['', '', 'abc', 'def', 'ghi', 'jkl', 'mno', 'pqrs', 'tuv', 'wxyz'];

const HOST = String.raw`(?:[a-z\d\u00c0-\u024f-]+\.)+[a-z]{2,}`;
const EMAIL_PATTERN = new RegExp(String.raw`^([\w\u00c0-\u024f.+'&=-]+)@(${HOST})$`, 'i');
const WEBSITE_PATTERN = new RegExp(String.raw`^(https?://)?(${HOST}(?::\d+)?(?:[/?#]\S*)?)$`, 'i');

function toKeypadDigit(letter: string): string {
  return String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter.toLowerCase())));
}

function parsePhone(text: string): { digits: string; extension: string | undefined } | null {
  const number = text.replace(EXTENSION_PATTERN, '');
  const dialable = VANITY_PHONE_PATTERN.test(number)
    ? number.replace(/[a-z]/gi, toKeypadDigit)
    : number;
  // The trunk prefix in `+44 (0)20 …` is not dialled. Pasted numbers carry direction marks.
  const digits = dialable
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/[\s()./\u2010-\u2015\u202a-\u202e-]/g, '');
  if (!PHONE_PATTERN.test(digits)) return null;
  return { digits, extension: EXTENSION_PATTERN.exec(text)?.[1] };
}

/** An extension follows a comma, which makes the dialler pause. */
export function toCallUrl(text: string): string | null {
  const phone = parsePhone(text);
  return phone && `tel:${[phone.digits, phone.extension].filter(Boolean).join()}`;
}

export function toTextMessageUrl(text: string): string | null {
  const phone = parsePhone(text);
  return phone && `sms:${phone.digits}`;
}

export function toEmailUrl(text: string): string | null {
  const [, localPart, host] = EMAIL_PATTERN.exec(text) ?? [];
  return localPart ? `mailto:${encodeURIComponent(localPart)}@${host}` : null;
}

export function toWebsiteUrl(text: string): string | null {
  const [, scheme = 'https://', address] = WEBSITE_PATTERN.exec(text) ?? [];
  // Android matches schemes in lowercase only.
  return address ? scheme.toLowerCase() + address : null;
}
