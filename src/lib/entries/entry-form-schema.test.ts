import { buildEntry, buildFuelEntry } from '@test/builders';
import { changeFields, fillNewForm, FORM_CONTEXT, submitForm } from '@test/entry-form';

import type { EntryType, LogEntryFields } from '../records/log-entry';
import { toFormValues, type EntryFormValues } from './entry-form-values';

describe('a new entry', () => {
  it.each<[EntryType, Partial<EntryFormValues>, Record<string, string>]>([
    ['expense', { costMinor: '-1' }, { costMinor: 'Enter 0 or more' }],
    ['expense', { costMinor: '12abc' }, { costMinor: 'Enter an amount like 125.00' }],
    ['expense', { costMinor: '12.345' }, { costMinor: 'Enter an amount like 125.00' }],
    ['expense', { odometer: '1.2.3' }, { odometer: 'Enter a number' }],
    ['expense', { odometer: '100.25' }, { odometer: 'Use one decimal at most' }],
    ['expense', { title: 'x'.repeat(121) }, { title: 'Use 120 characters or fewer' }],
    ['expense', { notes: 'x'.repeat(10_001) }, { notes: 'Use 10,000 characters or fewer' }],
    ['fuel', {}, { fuelVolume: 'Enter a volume' }],
    ['fuel', { fuelVolume: '0' }, { fuelVolume: 'Enter a volume above 0' }],
    [
      'fuel',
      { fuelVolume: '9', fuelUnitPriceMilli: '3.7999' },
      { fuelUnitPriceMilli: 'Enter a price like 3.799' },
    ],
    ['campground', { place: ' ' }, { place: 'Enter a name' }],
    [
      'campground',
      { place: 'Mesa', nights: '0' },
      { nights: 'Enter a whole number from 1 to 999' },
    ],
    ['campground', { place: 'Mesa', nights: '' }, { nights: 'Enter a whole number from 1 to 999' }],
    ['restaurant', {}, { place: 'Enter a name' }],
    ['maintenance', { date: '2027-01-11' }, { date: "Maintenance can't be in the future" }],
  ])('rejects invalid input %#, of type %s', (type, changes, expectedErrors) => {
    expect(submitForm(fillNewForm(type, changes)).errors).toEqual(expectedErrors);
  });

  it('reports every invalid field at once', () => {
    const { errors } = submitForm(fillNewForm('campground', { costMinor: 'abc', nights: '0' }));
    expect(Object.keys(errors).sort()).toEqual(['costMinor', 'nights', 'place']);
  });

  it('accepts a stay that is booked for a future date', () => {
    const values = fillNewForm('campground', { place: 'Mesa', date: '2027-06-01' });
    expect(submitForm(values).fields?.date).toBe('2027-06-01');
  });

  it.each([
    ['', 0],
    ['12,50', 1_250],
    ['$1,234.56', 123_456],
  ])('saves the cost "%s" as %d minor units', (costMinor, expectedCostMinor) => {
    expect(submitForm(fillNewForm('expense', { costMinor })).fields?.costMinor).toBe(
      expectedCostMinor,
    );
  });

  it('reads a fill that is typed in de-DE', () => {
    const context = { ...FORM_CONTEXT, locale: 'de-DE', currency: 'EUR' };
    const changes = { fuelVolume: '50,5', fuelUnitPriceMilli: '1,799', odometer: '48.260,5' };
    expect(submitForm(fillNewForm('fuel', changes, context), context).fields).toMatchObject({
      fuelVolume: 50.5,
      fuelUnitPriceMilli: 1_799,
      costMinor: 9_085,
      odometer: 48_260.5,
    });
  });

  it('saves volume × price for a fill whose cost was cleared', () => {
    const values = fillNewForm('fuel', {
      fuelVolume: '40',
      fuelUnitPriceMilli: '4.25',
      costMinor: '',
    });
    expect(submitForm(values).fields?.costMinor).toBe(17_000);
  });

  it.each<[EntryType, Partial<LogEntryFields>]>([
    ['expense', { vendor: 'Mesa', placeName: null }],
    ['restaurant', { vendor: null, placeName: 'Mesa' }],
  ])('stores the place of a %s in its own column', (type, expectedFields) => {
    expect(submitForm(fillNewForm(type, { place: ' Mesa ' })).fields).toMatchObject(expectedFields);
  });

  it("saves none of another type's fields", () => {
    const values = fillNewForm('fuel', { fuelVolume: '40', rating: 4, type: 'expense' });
    expect(submitForm(values).fields).toEqual(buildEntry('expense'));
  });
});

describe('a stored entry', () => {
  function editEntry(
    entry: LogEntryFields,
    changes: Partial<EntryFormValues> = {},
    locale = 'en-US',
  ) {
    const context = { ...FORM_CONTEXT, locale, currency: entry.currency };
    const values = changeFields(toFormValues(entry, 'gal', context), changes, context);
    return submitForm(values, context, entry).fields;
  }

  it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH'])('is unchanged by a save in %s', (locale) => {
    const entry = buildFuelEntry({
      fuelVolume: 1_062.418,
      fuelUnitPriceMilli: 1_799,
      costMinor: 123_456,
      odometer: 48_260.5,
    });
    expect(editEntry(entry, {}, locale)).toEqual(entry);
  });

  it('keeps its own currency', () => {
    expect(
      editEntry(buildEntry('expense', { currency: 'JPY' }), { costMinor: '5000' }),
    ).toMatchObject({ costMinor: 5_000, currency: 'JPY' });
  });

  it('keeps imported fields that its form does not show', () => {
    const entry = buildFuelEntry({ locationText: 'Tucson, AZ', genHours: 412.6 });
    expect(editEntry(entry)).toEqual(entry);
  });

  it.each([
    ['a fill without a volume', buildFuelEntry({ fuelVolume: null })],
    [
      'a stay without a name or nights',
      buildEntry('campground', { placeName: null, nights: null }),
    ],
    ['a meal without a name', buildEntry('restaurant', { placeName: null })],
  ])('saves a note on %s, as an import leaves it', (_, entry) => {
    expect(editEntry(entry, { notes: 'From Fuelly' })).toEqual({ ...entry, notes: 'From Fuelly' });
  });

  it('rejects clearing the volume that it has', () => {
    expect(editEntry(buildFuelEntry(), { fuelVolume: '' })).toBeUndefined();
  });

  it('keeps the cost of a free fill at 0', () => {
    expect(editEntry(buildFuelEntry({ costMinor: 0 }), { fuelVolume: '41' })?.costMinor).toBe(0);
  });

  it('recalculates a cost that was volume × price', () => {
    expect(editEntry(buildFuelEntry(), { fuelVolume: '10' })?.costMinor).toBe(4_250);
  });

  it('keeps a cost that differs from volume × price', () => {
    expect(editEntry(buildFuelEntry({ costMinor: 16_500 }), { fuelVolume: '10' })?.costMinor).toBe(
      16_500,
    );
  });

  it('keeps its readings when its date moves to the past', () => {
    const entry = buildEntry('maintenance', { odometer: 15_200 });
    expect(editEntry(entry, { date: '2026-03-01' })?.odometer).toBe(15_200);
  });
});
