import type { PersonName } from './card-name';
import { hasWordIn, isAddress, isJobTitle, matchesDomain, splitWords } from './card-text';
import {
  BUSINESS_WORDS,
  DESCRIPTIVE_WORDS,
  LEGAL_FORM_WORDS,
  PERSONAL_CARD_WORDS,
  SLOGAN_WORDS,
} from './card-vocabulary';

const MAX_WORD_COUNT = 7;

/** True for a trade without a name, such as `Mobile RV Repair`. */
function isGeneric(phrase: string): boolean {
  return splitWords(phrase).every((word) =>
    [BUSINESS_WORDS, DESCRIPTIVE_WORDS, LEGAL_FORM_WORDS].some((words) => words.has(word)),
  );
}

function isSlogan(phrase: string): boolean {
  const lowercaseWordCount = phrase.match(/(?:^| )[a-z]{4,}/g)?.length ?? 0;
  return (
    /^["“]|[!?]$|,.*,/.test(phrase) || lowercaseWordCount >= 2 || hasWordIn(phrase, SLOGAN_WORDS)
  );
}

function canBeCompany(phrase: string, domainNames: string[]): boolean {
  if (hasWordIn(phrase, LEGAL_FORM_WORDS) && !/\bCO \d{5}|, CO$/.test(phrase)) return true;
  const wordCount = splitWords(phrase).length;
  const hasBusinessDomain = hasWordIn(phrase, BUSINESS_WORDS) && matchesDomain(phrase, domainNames);
  return (
    wordCount > 0 &&
    wordCount <= MAX_WORD_COUNT &&
    !isAddress(phrase) &&
    (!isJobTitle(phrase) || hasBusinessDomain) &&
    !isSlogan(phrase)
  );
}

/** Joins a logo that is set in two lines, as `DESERT SKY` above `RV REPAIR`. */
function joinLogoLines(phrases: (string | null)[]): string[] {
  return phrases.flatMap((phrase, index) => {
    if (phrase === null) return [];
    const nextPhrase = phrases[index + 1];
    const isIncomplete = !hasWordIn(phrase, BUSINESS_WORDS) && !hasWordIn(phrase, LEGAL_FORM_WORDS);
    const isContinued = nextPhrase && isGeneric(nextPhrase) && splitWords(nextPhrase).length <= 3;
    return isIncomplete && isContinued ? `${phrase} ${nextPhrase}` : phrase;
  });
}

/** Sums the evidence that `phrase` names a business. Zero or less is not a company. */
function scoreCompany(phrase: string, domainNames: string[]): number {
  const evidence: [isPresent: boolean, weight: number][] = [
    [matchesDomain(phrase, domainNames), 3],
    [hasWordIn(phrase, LEGAL_FORM_WORDS), 3],
    [hasWordIn(phrase, BUSINESS_WORDS), 2],
    [isGeneric(phrase), -2],
  ];
  return evidence.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}

/** Returns the company as printed. */
export function findCompany(
  phrases: string[],
  person: PersonName | null,
  domainNames: string[],
): string | null {
  // The other lines of a traveller's card are a motto, a rig, a blog or a club.
  const hasJobTitle = phrases.some(isJobTitle);
  const isPersonalCard =
    !hasJobTitle && phrases.some((phrase) => hasWordIn(phrase, PERSONAL_CARD_WORDS));
  const isEligible = (phrase: string) =>
    canBeCompany(phrase, domainNames) &&
    !person?.phrases.includes(phrase) &&
    (!isPersonalCard || hasWordIn(phrase, LEGAL_FORM_WORDS));
  const candidates = joinLogoLines(phrases.map((phrase) => (isEligible(phrase) ? phrase : null)));

  const needsBusinessWord = person?.isCouple && !hasJobTitle;
  const scores = candidates.map((phrase) =>
    needsBusinessWord ? scoreCompany(phrase, []) : scoreCompany(phrase, domainNames),
  );
  const company = candidates[scores.indexOf(Math.max(1, ...scores))];
  if (company !== undefined) return company;

  // Someone with a job title works somewhere, so a single remaining phrase is the employer.
  const [onlyCandidate, otherCandidate] = candidates.filter(
    (phrase) => !isGeneric(phrase) && !phrase.includes(','),
  );
  return person && hasJobTitle && otherCandidate === undefined ? (onlyCandidate ?? null) : null;
}
