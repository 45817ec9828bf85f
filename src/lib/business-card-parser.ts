import { findCompany } from './business-cards/card-company';
import { findEmail, findWebsite, getDomainName } from './business-cards/card-links';
import { findName } from './business-cards/card-name';
import { findPhone } from './business-cards/card-phone';
import { splitLines, splitPhrases } from './business-cards/card-text';

export interface BusinessCard {
  name: string | null;
  company: string | null;
  phone: string | null;
  email: string | null;
  website: string | null;
}

/** Proposes contact fields from the recognized text of a card. A field without evidence is null. */
export function parseBusinessCard(text: string): BusinessCard {
  const lines = splitLines(text);
  const email = findEmail(lines);
  const website = findWebsite(lines);
  const domainNames = [email, website].flatMap((address) =>
    address ? getDomainName(address) : [],
  );

  const phrases = splitPhrases(lines);
  const person = findName(phrases, email, domainNames);
  const company = findCompany(phrases, person, domainNames);
  return { name: person?.name ?? null, company, phone: findPhone(lines), email, website };
}
