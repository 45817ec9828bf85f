import { buildEntry } from '@test/builders';
import { changeFields, fillNewForm, FORM_CONTEXT } from '@test/entry-form';

import { prefillType } from './entry-form-prefill';
import { applyReceiptProposal, listLockedFields } from './entry-form-receipt';
import { toFormValues } from './entry-form-values';

const FUEL_FIELDS = ['fuelKind', 'fuelVolumeUnit', 'fuelVolume', 'fuelUnitPriceMilli'];

describe('locked fields', () => {
  it('locks nothing in a new fuel form', () => {
    expect(listLockedFields(fillNewForm('fuel'))).toEqual([]);
  });

  it('locks what the owner typed or chose', () => {
    const values = fillNewForm('fuel', { date: '2027-01-02', place: 'Mesa', fuelKind: 'gas' });
    expect(listLockedFields(values)).toEqual(['date', 'vendor', 'fuelKind']);
  });

  it('leaves a calculated cost open', () => {
    const values = fillNewForm('fuel', { fuelVolume: '40', fuelUnitPriceMilli: '4.25' });
    expect(listLockedFields(values)).not.toContain('costMinor');
  });

  it('leaves the fuel fields of a scan open', () => {
    expect(listLockedFields(prefillType(fillNewForm('expense')))).toEqual([]);
  });

  it('locks the fuel fields once the owner chooses another type', () => {
    const values = changeFields(prefillType(fillNewForm('expense')), { type: 'restaurant' });
    expect(listLockedFields(values)).toEqual(FUEL_FIELDS);
  });

  it('locks the date and cost of a stored entry', () => {
    const values = toFormValues(buildEntry('expense', { costMinor: 100 }), 'gal', FORM_CONTEXT);
    expect(listLockedFields(values)).toEqual(['date', 'costMinor', ...FUEL_FIELDS]);
  });
});

describe('an applied proposal', () => {
  it('turns a scanned pump receipt into a fill', () => {
    const proposal = { vendor: 'Mesa', fuelVolume: 40, fuelUnitPriceMilli: 4_250 };
    expect(
      applyReceiptProposal(prefillType(fillNewForm('expense')), proposal, FORM_CONTEXT),
    ).toMatchObject({
      type: 'fuel',
      category: 'Fuel',
      place: 'Mesa',
      costMinor: '170.00',
    });
  });

  it("prefers the receipt's total to volume × price", () => {
    const proposal = { costMinor: 16_500, fuelVolume: 40, fuelUnitPriceMilli: 4_250 };
    expect(applyReceiptProposal(fillNewForm('fuel'), proposal, FORM_CONTEXT).costMinor).toBe(
      '165.00',
    );
  });

  it("clears today's prefilled readings for an earlier date", () => {
    const values = {
      ...fillNewForm('maintenance'),
      odometer: '15,200',
      prefilledFields: ['odometer' as const],
    };
    expect(applyReceiptProposal(values, { date: '2026-03-02' }, FORM_CONTEXT).odometer).toBe('');
  });
});
