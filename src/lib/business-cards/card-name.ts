import { hasWordIn, isJobTitle, matchesDomain, splitWords } from './card-text';
import { BUSINESS_WORDS, LEGAL_FORM_WORDS, NON_NAME_WORDS, PLACE_WORDS } from './card-vocabulary';
import { GIVEN_NAMES } from './given-names';

export interface PersonName {
  name: string;
  /** The phrases that the name came from. They cannot be the company. */
  phrases: string[];
  isCouple: boolean;
}

const HONORIFIC_PATTERN = /^(?:dr|mr|mrs|ms|rev|capt|col|ing|lic|dra)\.? /i;
const CREDENTIAL_PATTERN =
  /(?:,? (?:DVM|D\.V\.M\.|MD|M\.D\.|DDS|CPA|Ph\.?D\.?|Esq\.?|RN|FNP|LMT|CFP|CIC|MBA|P\.?E\.?))+$/;
const CONJUNCTION_PATTERN = / (?:&|\+|and|et|y|und) /i;
const FAMILY_PATTERN = /^the (\S+)(?: family)?$/i;
const NAME_WORD_PATTERN = /^["“(]?[A-Z\u00c0-\u00de\u0100-\u024f][A-Za-z\u00c0-\u024f'.-]*["”),]?$/;
const PARTICLE_PATTERN = /^(?:de|del|la|le|da|di|du|dos|van|von|der|den|ten)$/;
const MAX_WORD_COUNT = 5;

function removeAffixes(phrase: string): string {
  return phrase.replace(HONORIFIC_PATTERN, '').replace(CREDENTIAL_PATTERN, '');
}

function hasNameShape(name: string): boolean {
  const words = name.replace(CONJUNCTION_PATTERN, ' ').split(' ');
  return (
    words.length <= MAX_WORD_COUNT &&
    words.every((word) => NAME_WORD_PATTERN.test(word) || PARTICLE_PATTERN.test(word)) &&
    !/'s\b|, [A-Z]{2}$/i.test(name.replace(/, [JS]r\.?$/i, '')) &&
    !hasWordIn(name, LEGAL_FORM_WORDS) &&
    !hasWordIn(name, NON_NAME_WORDS) &&
    !isJobTitle(name)
  );
}

function startsWithGivenName(name: string): boolean {
  return GIVEN_NAMES.has(splitWords(name).find((word) => word.length > 1) ?? '');
}

function matchesMailbox(name: string, email: string | null): boolean {
  const mailbox = splitWords(email?.split('@')[0] ?? '').join('');
  const words = splitWords(name);
  const initials = words.map((word) => word.charAt(0)).join('');
  return words.some((word) => word.length >= 3 && mailbox.includes(word)) || mailbox === initials;
}

/** Sums the evidence that the phrase at `index` names a person. Zero or less is not a name. */
function scoreName(phrases: string[], index: number, email: string | null, domainNames: string[]) {
  const phrase = phrases[index] ?? '';
  const name = removeAffixes(phrase);
  if (!hasNameShape(name)) return 0;

  const hasGivenName = name.split(CONJUNCTION_PATTERN).some(startsWithGivenName);
  const isInMailbox = matchesMailbox(name, email);
  const hasOwnMailbox = email?.startsWith(`${splitWords(name)[0]}@`) ?? false;
  const precedesJobTitle = isJobTitle(phrases[index + 1] ?? '');
  const evidence: [isPresent: boolean, weight: number][] = [
    [hasGivenName, 3],
    [name !== phrase, 3],
    [isInMailbox, 2],
    [precedesJobTitle, 2],
    [isJobTitle(phrases[index - 1] ?? ''), 1],
    [matchesDomain(name, domainNames) && !hasGivenName && !hasOwnMailbox, -2],
    [CONJUNCTION_PATTERN.test(name) && !hasGivenName, -1],
    [phrases.length === 1 && /^\S+ \S+$/.test(name), 1],
    [hasWordIn(name, PLACE_WORDS), -4],
    [name.includes(','), -2],
    [!name.includes(' '), -2],
    [hasWordIn(name, BUSINESS_WORDS), isInMailbox && hasGivenName ? -4 : -5],
  ];
  return evidence.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}

/** `PAT O'BRIEN-MCCOY` becomes `Pat O'Brien-McCoy`. Mixed case stays as printed. */
function restoreCase(name: string): string {
  return name
    .split(' ')
    .map((word) => {
      const isInitialsOrNumeral = /^(?:[B-DF-HJ-NP-TV-XZ]{2}|II|III|IV)$/.test(word);
      if (isInitialsOrNumeral || word.replace(/^Mc/, '') !== word.replace(/^Mc/, '').toUpperCase())
        return word;
      if (CONJUNCTION_PATTERN.test(` ${word} `)) return word.toLowerCase();
      return word
        .toLowerCase()
        .replace(/(?<=^|['"“(.-])[^"“(]/g, (letter) => letter.toUpperCase())
        .replace(/(?<=\bMc)./g, (letter) => letter.toUpperCase());
    })
    .join(' ');
}

/** A couple's surname can be on its own line, as `Bob & Linda` above `Henderson`. */
function findSurname(phrases: string[], index: number): string | undefined {
  const words = splitWords(phrases[index] ?? '');
  const hasFirstNamesOnly =
    phrases[index]?.split(' ').length === 3 || GIVEN_NAMES.has(words.at(-1) ?? '');
  const nextPhrase = phrases[index + 1] ?? '';
  const isSurname =
    !nextPhrase.includes(' ') && hasNameShape(nextPhrase) && !hasWordIn(nextPhrase, BUSINESS_WORDS);
  return hasFirstNamesOnly && isSurname ? nextPhrase : undefined;
}

/** Returns the phrase with the most evidence, and the first of several with the same amount. */
export function findName(
  phrases: string[],
  email: string | null,
  domainNames: string[],
): PersonName | null {
  const scores = phrases.map((_, index) => scoreName(phrases, index, email, domainNames));
  const index = scores.indexOf(Math.max(1, ...scores));
  const phrase = phrases[index];
  if (phrase === undefined) return null;

  const isCouple = CONJUNCTION_PATTERN.test(phrase);
  const surname = isCouple ? findSurname(phrases, index) : undefined;
  const namePhrases = surname ? [phrase, surname] : [phrase];
  const name = restoreCase(namePhrases.join(' ').replace(CREDENTIAL_PATTERN, ''));
  const familyPhrases = phrases.filter((other) => isCouple && FAMILY_PATTERN.test(other));
  return { name, isCouple, phrases: [...namePhrases, ...familyPhrases] };
}
