import { changeFields, fillNewForm, FORM_CONTEXT } from '@test/entry-form';
import { addCoach, addServiceItem, loadSchedule, openTestLogbook } from '@test/test-logbook';

import { prefillCompletion } from './entry-form-prefill';

describe('the cost of a fill', () => {
  it.each([
    ['40', '4.25', '170.00'],
    ['15', '3.139', '47.09'],
    ['75.125', '3.459', '259.86'],
    ['50.5', '1.799', '90.85'],
  ])('%s units at %s cost %s', (fuelVolume, fuelUnitPriceMilli, expectedCost) => {
    expect(fillNewForm('fuel', { fuelVolume, fuelUnitPriceMilli }).costMinor).toBe(expectedCost);
  });

  it("follows the phone's locale", () => {
    const context = { ...FORM_CONTEXT, locale: 'de-DE', currency: 'EUR' };
    expect(
      fillNewForm('fuel', { fuelVolume: '50,5', fuelUnitPriceMilli: '1,799' }, context).costMinor,
    ).toBe('90,85');
  });

  it("has the currency's own decimals", () => {
    const context = { ...FORM_CONTEXT, currency: 'JPY' };
    expect(
      fillNewForm('fuel', { fuelVolume: '30.5', fuelUnitPriceMilli: '171' }, context).costMinor,
    ).toBe('5,216');
  });

  it('follows a later change of the volume', () => {
    const values = fillNewForm('fuel', { fuelVolume: '40', fuelUnitPriceMilli: '4.25' });
    expect(changeFields(values, { fuelVolume: '10' }).costMinor).toBe('42.50');
  });

  it('is cleared with the price', () => {
    const values = fillNewForm('fuel', { fuelVolume: '40', fuelUnitPriceMilli: '4.25' });
    expect(changeFields(values, { fuelUnitPriceMilli: '' }).costMinor).toBe('');
  });

  it('is kept when it was typed first', () => {
    const values = fillNewForm('fuel', {
      costMinor: '165',
      fuelVolume: '40',
      fuelUnitPriceMilli: '4.25',
    });
    expect(values.costMinor).toBe('165');
  });

  it('is kept when it was typed over the calculated one', () => {
    const values = fillNewForm('fuel', {
      fuelVolume: '40',
      fuelUnitPriceMilli: '4.25',
      costMinor: '170.00',
    });
    expect(changeFields(values, { fuelVolume: '41' }).costMinor).toBe('170.00');
  });

  it('is calculated again once the typed one is cleared', () => {
    const values = fillNewForm('fuel', { costMinor: '165', fuelUnitPriceMilli: '4.25' });
    expect(changeFields(values, { costMinor: '', fuelVolume: '40' }).costMinor).toBe('170.00');
  });
});

describe('Mark done', () => {
  async function openMarkDone(coachOverrides: Parameters<typeof addCoach>[1] = {}) {
    const context = await openTestLogbook();
    const coachId = await addCoach(context, {
      odometer: 15_200,
      genHours: 100.4,
      ...coachOverrides,
    });
    const itemId = await addServiceItem(context, coachId);
    const schedule = await loadSchedule(context, coachId);
    return prefillCompletion(fillNewForm('maintenance'), schedule, itemId, FORM_CONTEXT);
  }

  it("prefills the item and today's readings", async () => {
    expect(await openMarkDone()).toMatchObject({
      completedItems: [{ name: 'Engine oil' }],
      odometer: '15,200',
      genHours: '100.4',
    });
  });

  it('prefills no hours without a generator', async () => {
    expect((await openMarkDone({ hasGenerator: false })).genHours).toBe('');
  });

  it('leaves a reading blank, and never 0, for a meter without one', async () => {
    expect((await openMarkDone({ genHours: null })).genHours).toBe('');
  });

  it('clears the prefilled readings when the date moves to the past', async () => {
    expect(changeFields(await openMarkDone(), { date: '2027-01-09' })).toMatchObject({
      odometer: '',
      genHours: '',
    });
  });

  it('keeps a typed reading when the date moves to the past', async () => {
    const values = changeFields(await openMarkDone(), { odometer: '14,800', date: '2027-01-09' });
    expect(values.odometer).toBe('14,800');
  });

  it('keeps the prefilled readings when today is picked again', async () => {
    expect(changeFields(await openMarkDone(), { date: '2027-01-10' }).odometer).toBe('15,200');
  });
});

describe('a change of type', () => {
  it('replaces the default category', () => {
    expect(fillNewForm('expense', { type: 'restaurant' }).category).toBe('Dining');
  });

  it('keeps a chosen category', () => {
    expect(fillNewForm('expense', { category: 'Tolls', type: 'restaurant' }).category).toBe(
      'Tolls',
    );
  });
});
