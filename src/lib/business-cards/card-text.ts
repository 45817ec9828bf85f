import { MAX_NAME_LENGTH } from '@/constants/limits';

import { foldText } from '../contacts/contact-name';
import { EMAIL_PATTERN, WEBSITE_PATTERN } from './card-links';
import { PHONE_PATTERN } from './card-phone';
import { JOB_TITLE_WORDS } from './card-vocabulary';

/** Bounds the work on a photo of something else, such as a page of text. */
const MAX_LINE_COUNT = 60;
const MAX_LINE_LENGTH = 200;

/** Returns the trimmed lines, with the usual recognition errors in addresses and numbers repaired. */
export function splitLines(text: string): string[] {
  return text
    .normalize('NFC')
    .split(/[\r\n]+/)
    .slice(0, MAX_LINE_COUNT)
    .map((line) =>
      line
        .slice(0, MAX_LINE_LENGTH)
        .replace(/[\u2010-\u2015]/g, '-')
        .replace(/[‘’]/g, "'")
        .replaceAll('\t', '  ')
        .replace(/(\d{3}) ?[•·-] ?(\d{3}) ?[•·-] ?(\d{4})/g, '$1-$2-$3')
        .replace(/(\w) ?@ (?=[\w-]+\.\w)/g, '$1@')
        .replace(/(\w) @(?=[\w-]+\.(?:com|net|org|example)\b)/gi, '$1@')
        .replace(/\bwww[.,]? /gi, 'www.')
        .replace(/([a-z\d])(?: \.|\. |,)(com|net|org)$/, '$1.$2')
        .replace(/ ?[|•·] ?/g, '  ')
        .trim(),
    )
    .filter((line) => line !== '');
}

/** Returns the lowercase words of `text`, without accents, apostrophes or other punctuation. */
export function splitWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/['.]/g, '')
      .match(/[a-z\d]+/g) ?? []
  );
}

export function hasWordIn(text: string, vocabulary: ReadonlySet<string>): boolean {
  return splitWords(text).some((word) => vocabulary.has(word));
}

export function isJobTitle(phrase: string): boolean {
  return hasWordIn(phrase, JOB_TITLE_WORDS);
}

/** Splits `Ana Ruiz, Owner` and `Ana Ruiz - Owner`, and keeps `Desert Sky, LLC` whole. */
function splitJobTitle(phrase: string): string[] {
  const parts = phrase.split(/, | - | \/ |: /);
  return parts.some(isJobTitle) ? parts : [phrase];
}

const LINK_MARKER = '\0';

/** Returns the columns of each line that could be a name, a job title or a company, in order. */
export function splitPhrases(lines: string[]): string[] {
  return lines
    .map((line) =>
      line
        .replace(EMAIL_PATTERN, LINK_MARKER)
        .replace(WEBSITE_PATTERN, LINK_MARKER)
        .replace(PHONE_PATTERN, LINK_MARKER),
    )
    .flatMap((line) => line.split(/ {2,}/))
    .filter((column) => !column.includes(LINK_MARKER) && !column.includes('@'))
    .flatMap(splitJobTitle)
    .map((phrase) => phrase.replace(/^[^\w\u00c0-\u024f"“]+|[\s*~=_®™©,-]+$/g, ''))
    .filter((phrase) => phrase.length > 1 && phrase.length <= MAX_NAME_LENGTH);
}

const ADDRESS_PATTERNS = [
  /^\d+[a-z]?,? .*\b(?:st|street|ave|avenue|rd|road|dr|drive|blvd|boulevard|hwy|highway|ln|lane|way|loop|trail|pkwy|parkway|ct|court|rue|route|chemin)\b/i,
  /\b(?:box|pmb|suite|ste|unit|site|lot|exit|hwy|highway|lic|license)\b\W*\d/i,
  /\d{4,}/,
  /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/,
  /, [A-Z]{2}\.?$/,
];

/** Also true for a licence or membership number. */
export function isAddress(phrase: string): boolean {
  return ADDRESS_PATTERNS.some((pattern) => pattern.test(phrase));
}

/** Whether a domain name spells out `phrase`, starts with its first words, or is its initials. */
export function matchesDomain(phrase: string, domainNames: string[]): boolean {
  const words = splitWords(phrase).filter((word) => word !== 'the' && word !== 'and');
  const compactPhrase = words.join('');
  const initials = words.map((word) => word.charAt(0)).join('');
  return domainNames.some(
    (domainName) =>
      (domainName.length >= 4 && compactPhrase.includes(domainName)) ||
      (compactPhrase.length >= 4 && domainName.includes(compactPhrase)) ||
      (words.length >= 2 && domainName.includes(words.slice(0, 2).join(''))) ||
      (initials.length >= 3 && domainName === initials),
  );
}
