import type { ReceiptValues } from '../receipt-parser';
import { buildReceiptProposal } from './receipt-proposal';

const BLANK_FORM: ReceiptValues = {
  date: '2027-01-10',
  costMinor: null,
  vendor: null,
  fuelVolume: null,
  fuelVolumeUnit: 'gal',
  fuelUnitPriceMilli: null,
  fuelKind: 'diesel',
};
const LITRE_RECEIPT: ReceiptValues = {
  ...BLANK_FORM,
  fuelVolume: 50.5,
  fuelVolumeUnit: 'L',
  fuelUnitPriceMilli: 1_799,
};

it('proposes only the values that differ from the form', () => {
  expect(buildReceiptProposal({ ...BLANK_FORM, costMinor: 4_820 }, BLANK_FORM, [])).toEqual({
    costMinor: 4_820,
  });
});

it('never replaces a typed value', () => {
  const receipt = { ...BLANK_FORM, costMinor: 4_820, vendor: 'Casa Lucía' };
  const form = { ...BLANK_FORM, costMinor: 5_000 };
  expect(buildReceiptProposal(receipt, form, ['costMinor'])).toEqual({ vendor: 'Casa Lucía' });
});

it('never clears a value that the receipt lacks', () => {
  expect(buildReceiptProposal({ ...BLANK_FORM, date: null }, BLANK_FORM, [])).toEqual({});
});

it('proposes the unit together with a volume in litres', () => {
  expect(buildReceiptProposal(LITRE_RECEIPT, BLANK_FORM, [])).toEqual({
    fuelVolume: 50.5,
    fuelVolumeUnit: 'L',
    fuelUnitPriceMilli: 1_799,
  });
});

it('proposes no price per litre for a volume typed in gallons', () => {
  expect(
    buildReceiptProposal(LITRE_RECEIPT, { ...BLANK_FORM, fuelVolume: 13.3 }, ['fuelVolume']),
  ).toEqual({});
});
