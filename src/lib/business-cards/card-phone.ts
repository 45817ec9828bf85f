import { foldText } from '../contacts/contact-name';
import { toCallUrl } from '../link-urls';

const INTERNATIONAL_NUMBER = String.raw`\+(?!1)\d{1,3}(?:[ .-]?\(?\d{1,4}\)?){2,6}`;
const NORTH_AMERICAN_NUMBER = String.raw`(?:\+?1[ .-]?)?(?:\(\d{3}\)[ -]?|[2-9]\d\d\)?[ ./-]{0,2})\d{3}[ .-]{0,2}\d{4}`;
const TRUNK_PREFIXED_NUMBER = String.raw`\(?0\d{1,4}\)?(?:[ ./-]?\d){6,8}`;
const LOCAL_NUMBER = String.raw`[2-9]\d\d[.-]\d{4}`;
const EXTENSION = String.raw`,? ?(?:ext\.?|x) ?\d{1,6}`;

/** The lookarounds reject a part of a longer number, such as a ZIP+4 code or a licence. */
export const PHONE_PATTERN = new RegExp(
  String.raw`(?<![\d#-])(?:${INTERNATIONAL_NUMBER}|${NORTH_AMERICAN_NUMBER}|${TRUNK_PREFIXED_NUMBER}|${LOCAL_NUMBER})(?:${EXTENSION})?(?!-?\d)`,
  'gi',
);

/** The first pattern that matches a label gives its kind, so `Tel/Fax` is a voice line. */
const LABEL_PATTERNS = [
  ['mobile', /\b(?:cell\w*|cel|celular|mob|mobile?|movil|handy|portable|text|whatsapp|[cm])\b/],
  ['direct', /\b(?:direct|d)\b/],
  [
    'voice',
    /\b(?:tel|telephone|telefono?|ph|phone|office|ofc|oficina|bureau|main|shop|home|work|call|[topwh])\b/,
  ],
  [
    'excluded',
    /\b(?:e?fax|fx|telefax|telec\w*|facsimile|f|lic\w*|nmls|npn|dre|roc|\w*dot|fmca|skp|member|box|abn)\b/,
  ],
  ['tollFree', /\b(?:toll|free|tf)\b/],
] as const;

/** One word, or two that are a label, such as `Office fax` or `Fax Number:`. */
const LABEL_LINE_PATTERN = /^[a-zé]+(?: (?:fax|line|no|number|phone|#))?[.:]*$/i;
const ZIP_CODE_PATTERN = /^\d{5}-\d{4}$/;

type PhoneKind = (typeof LABEL_PATTERNS)[number][0] | 'unlabelled';

/** Within a group, the first printed number wins. */
const KIND_GROUPS_BY_PREFERENCE: PhoneKind[][] = [
  ['mobile'],
  ['direct'],
  ['voice', 'unlabelled'],
  ['tollFree'],
];

interface PrintedPhone {
  number: string;
  kind: PhoneKind;
}

function classifyLabel(label: string): PhoneKind {
  const text = foldText(label);
  // In `Office fax`, the last word is the kind. In `Tel/Fax`, the line is both.
  if (/(?<![/&] ?)\bfax\W*$/.test(text)) return 'excluded';
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'unlabelled';
}

/** The label is in the words next to the number, and within its column. */
function classifyPrefix(text: string): PhoneKind {
  const column = text.trim().split(/ {2,}/).at(-1) ?? '';
  return classifyLabel(column.split(' ').slice(-3).join(' '));
}

function classifySuffix(text: string): PhoneKind {
  const [column = ''] = text.trim().split(/ {2,}/);
  return classifyLabel(column.split(' ').slice(0, 2).join(' '));
}

/** A line has its labels either all before or all after their numbers. */
function readPhones(line: string): PrintedPhone[] {
  const numbers = line.match(PHONE_PATTERN) ?? [];
  const gaps = line.split(PHONE_PATTERN);
  const hasSuffixLabels =
    classifyPrefix(gaps[0] ?? '') === 'unlabelled' &&
    (classifySuffix(gaps.at(-1) ?? '') !== 'unlabelled' || /^ ?\([a-z]/i.test(gaps[1] ?? ''));
  return numbers.map((number, index) => ({
    number,
    kind: hasSuffixLabels
      ? classifySuffix(gaps[index + 1] ?? '')
      : classifyPrefix(gaps[index] ?? ''),
  }));
}

/** iOS can return labels on lines of their own. They pair with the bare numbers in order. */
function applyDetachedLabels(lines: string[], phones: PrintedPhone[]): PrintedPhone[] {
  const kinds = lines
    .filter((line) => LABEL_LINE_PATTERN.test(line))
    .map(classifyLabel)
    .filter((kind) => kind !== 'unlabelled');
  const barePhones = phones.filter(({ kind }) => kind === 'unlabelled');
  if (kinds.length === barePhones.length) {
    return phones.map((phone) => ({
      ...phone,
      kind: kinds[barePhones.indexOf(phone)] ?? phone.kind,
    }));
  }
  return phones.map((phone) => {
    const previousLine = lines[lines.indexOf(phone.number) - 1] ?? '';
    const isLabelLine = LABEL_LINE_PATTERN.test(previousLine);
    return isLabelLine ? { ...phone, kind: classifyLabel(previousLine) } : phone;
  });
}

/** Returns the number as printed. A mobile is preferred, and a fax is never returned. */
export function findPhone(lines: string[]): string | null {
  const phones = applyDetachedLabels(lines, lines.flatMap(readPhones)).filter(
    ({ number }) => toCallUrl(number) !== null && !ZIP_CODE_PATTERN.test(number),
  );
  const [preferredPhone] = KIND_GROUPS_BY_PREFERENCE.flatMap((kinds) =>
    phones.filter(({ kind }) => kinds.includes(kind)),
  );
  return preferredPhone?.number ?? null;
}
