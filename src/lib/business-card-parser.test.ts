import fc from 'fast-check';

import { ADDITIONAL_CARDS } from '@test/business-cards/additional-cards';
import { scoreCardSamples } from '@test/business-cards/card-sample';
import { INTERNATIONAL_CARDS } from '@test/business-cards/international-cards';
import { MIXED_CARDS } from '@test/business-cards/mixed-cards';
import { TRADE_CARDS } from '@test/business-cards/trade-cards';
import { TRAVELLER_CARDS } from '@test/business-cards/traveller-cards';

import { parseBusinessCard } from './business-card-parser';
import { contactFieldsSchema } from './records/contact';

const SAMPLES = [
  ...TRADE_CARDS,
  ...TRAVELLER_CARDS,
  ...INTERNATIONAL_CARDS,
  ...MIXED_CARDS,
  ...ADDITIONAL_CARDS,
];

describe('the sample cards', () => {
  it('number at least 30', () => {
    expect(SAMPLES.length).toBeGreaterThanOrEqual(30);
  });

  it('have at least 95% of their fields parsed correctly', () => {
    expect(scoreCardSamples(SAMPLES).accuracy).toBeGreaterThanOrEqual(0.95);
  });

  it('get no incorrect value, only an empty one', () => {
    const { mismatches } = scoreCardSamples(SAMPLES);
    expect(mismatches.filter(({ actual }) => actual !== null)).toEqual([]);
  });
});

describe('phone', () => {
  it.each([
    'Office 520-555-0101\nCell 520-555-0102',
    'O: 520-555-0101 M: 520-555-0102',
    '520-555-0101 office 520-555-0102 mobile',
    'Office\n520-555-0101\nMobile\n520-555-0102',
    '520-555-0101\nOffice\n520-555-0102\nMobile',
  ])('prefers the mobile in %j', (text) => {
    expect(parseBusinessCard(text).phone).toBe('520-555-0102');
  });

  it.each([
    'Fax: 520-555-0101',
    'F 520-555-0101',
    '520-555-0101 (fax)',
    'Office fax 520-555-0101',
    'Fax\n520-555-0101',
    'Fax Number:\n520-555-0101',
    'Office fax\n520-555-0101',
    'Toll-free fax: 800-555-0101',
  ])('never returns the fax in %j', (text) => {
    expect(parseBusinessCard(text).phone).toBeNull();
  });

  it.each([
    'Tucson, AZ 85701-1234',
    'Portland, ME 04101-2207',
    'Lic. 5205550101',
    '12500 W 120th Ave',
  ])('finds none in %j', (text) => {
    expect(parseBusinessCard(text).phone).toBeNull();
  });
});

describe('name', () => {
  it.each([
    ["PAT O'BRIEN-MCCOY", "Pat O'Brien-McCoy"],
    ['Thaddeus Okonkwo\n(415) 555-0119', 'Thaddeus Okonkwo'],
    ['Okoro Cabinetry\nChidi Okoro\nchidi@okoro.example', 'Chidi Okoro'],
    ['Dennis & Carol Ann\nVandenberg\nCamp Hosts', 'Dennis & Carol Ann Vandenberg'],
  ])('finds the person in %j', (text, expectedName) => {
    expect(parseBusinessCard(text).name).toBe(expectedName);
  });

  it.each(['Rose Valley\n360-555-0106', 'Virginia Beach KOA\n757-555-0125'])(
    'does not take the place in %j for a person',
    (text) => {
      expect(parseBusinessCard(text).name).toBeNull();
    },
  );
});

it('derives no website from an email address', () => {
  expect(parseBusinessCard('ana@desertsky.example').website).toBeNull();
});

it('leaves every field empty for blank text', () => {
  expect(parseBusinessCard(' \n')).toEqual({
    name: null,
    company: null,
    phone: null,
    email: null,
    website: null,
  });
});

it('proposes only values that the contact form accepts', () => {
  const sampleLine = fc.constantFrom(...SAMPLES.flatMap(({ text }) => text.split('\n')));
  const proposalSchema = contactFieldsSchema.pick({
    company: true,
    phone: true,
    email: true,
    website: true,
  });
  fc.assert(
    fc.property(fc.array(fc.oneof(sampleLine, fc.string({ unit: 'binary' }))), (lines) => {
      proposalSchema.parse(parseBusinessCard(lines.join('\n')));
    }),
    { seed: 1 },
  );
});
