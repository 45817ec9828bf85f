import { parseBusinessCard, type BusinessCard } from '@/lib/business-card-parser';
import { CARD_FIELDS } from '@/lib/contacts/contact-form';

/** The texts and their expected fields are model-written, in the form that recognition returns. */
export interface CardSample {
  text: string;
  expected: BusinessCard;
}

/** A field that `expected` omits must be parsed as null. */
export function createCardSample(lines: string[], expected: Partial<BusinessCard>): CardSample {
  const emptyCard = { name: null, company: null, phone: null, email: null, website: null };
  return { text: lines.join('\n'), expected: { ...emptyCard, ...expected } };
}

/** Returns each field that the parser gets incorrect, and the share of fields that are correct. */
export function scoreCardSamples(samples: CardSample[]) {
  const mismatches = samples.flatMap(({ text, expected }) => {
    const card = parseBusinessCard(text);
    return CARD_FIELDS.filter((field) => card[field] !== expected[field]).map((field) => ({
      field,
      expected: expected[field],
      actual: card[field],
    }));
  });
  return { mismatches, accuracy: 1 - mismatches.length / (samples.length * CARD_FIELDS.length) };
}
