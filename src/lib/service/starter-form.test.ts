import { TODAY } from '@test/builders';
import { buildCurrentReadings, buildStoredCoach } from '@test/service-builders';

import { serviceItemFieldsSchema } from '../records/service-item';
import {
  createStarterSchema,
  createStarterValues,
  type StarterContext,
  type StarterValues,
} from './starter-form';

/** Chooses a gas motorhome with a gas generator, applies `changes` and validates the form. */
function submitForm(changes: Partial<StarterValues> = {}, overrides: Partial<StarterContext> = {}) {
  const context: StarterContext = {
    coach: buildStoredCoach({ year: 2021 }),
    readings: buildCurrentReadings(),
    existingNames: [],
    today: TODAY,
    locale: 'en-US',
    ...overrides,
  };
  const { data, error } = createStarterSchema(context).safeParse({
    ...createStarterValues(context),
    coachKind: 'gasMotorhome',
    generatorKind: 'gas',
    ...changes,
  });
  const items = data?.items ?? [];
  return {
    items,
    firstReadings: data?.firstReadings,
    errorFields: error?.issues.map(({ path }) => path[0]),
    findItem: (name: string) => items.find((item) => item.name === name),
  };
}

it.each([
  ['gasMotorhome', 'gas', 18],
  ['dieselMotorhome', 'diesel', 21],
  ['towable', 'none', 13],
] as const)('builds valid items for %s with generator %s', (coachKind, generatorKind, count) => {
  const { items } = submitForm({ coachKind, generatorKind });

  expect(items.filter((item) => serviceItemFieldsSchema.safeParse(item).success)).toHaveLength(
    count,
  );
});

it("estimates the baseline from today's readings", () => {
  expect(submitForm().findItem('Engine oil and filter')).toMatchObject({
    lastDoneDate: '2027-01-10',
    lastDoneOdometer: 14_000,
    isBaselineEstimated: true,
  });
});

it('gives a monthly item a threshold of 15 days', () => {
  expect(submitForm().findItem('Cycle slides')?.soonDays).toBe(15);
});

it.each([
  ['gasMotorhome', 'Engine oil and filter', 8_000],
  ['gasMotorhome', 'Engine spark plugs', 96_000],
  ['towable', 'Adjust brakes', 5_000],
] as const)('rounds kilometers for %s: %s', (coachKind, name, expectedDistance) => {
  const { findItem } = submitForm({ coachKind }, { coach: buildStoredCoach({ unit: 'km' }) });

  expect(findItem(name)?.intervalDistance).toBe(expectedDistance);
});

it('leaves out a deselected item', () => {
  const { findItem } = submitForm({ selection: { 'Brake fluid': false } });

  expect(findItem('Brake fluid')).toBeUndefined();
});

it.each(['Engine oil and filter', 'ENGINE OIL & FILTER', 'Oil change'])(
  'does not offer engine oil beside "%s"',
  (existingName) => {
    const { findItem } = submitForm({}, { existingNames: [existingName] });

    expect(findItem('Engine oil and filter')).toBeUndefined();
  },
);

describe('an item that ages from manufacture', () => {
  const TIRES = 'Replace tires by age';

  it('is estimated from the model year', () => {
    expect(submitForm().findItem(TIRES)).toMatchObject({
      lastDoneDate: '2021-01-01',
      isBaselineEstimated: true,
    });
  });

  it('has a real baseline once the owner picks the date', () => {
    expect(submitForm({ tireDate: '2023-05-15' }).findItem(TIRES)).toMatchObject({
      lastDoneDate: '2023-05-15',
      isBaselineEstimated: false,
    });
  });

  it.each([null, 2028])('starts deselected for model year %s', (year) => {
    expect(submitForm({}, { coach: buildStoredCoach({ year }) }).findItem(TIRES)).toBeUndefined();
  });

  it('requires a date when it is selected', () => {
    const { errorFields } = submitForm(
      { selection: { [TIRES]: true } },
      { coach: buildStoredCoach() },
    );

    expect(errorFields).toEqual(['tireDate']);
  });
});

describe('on a coach without an odometer reading', () => {
  const context = { readings: buildCurrentReadings({ odometer: null }) };

  it('requires the reading', () => {
    expect(submitForm({}, context).errorFields).toEqual(['odometer']);
  });

  it('counts from the typed reading', () => {
    const { findItem } = submitForm({ odometer: '48,260' }, context);

    expect(findItem('Engine air filter')?.lastDoneOdometer).toBe(48_260);
  });

  it('returns the typed reading to be recorded', () => {
    expect(submitForm({ odometer: '48,260' }, context).firstReadings).toEqual({ odometer: 48_260 });
  });
});
