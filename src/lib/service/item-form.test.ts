import { buildServiceItem, TODAY } from '@test/builders';
import { buildCurrentReadings, buildReading, buildStoredCoach } from '@test/service-builders';

import type { ServiceItem, ServiceItemFields } from '../records/service-item';
import {
  createItemFormSchema,
  createItemFormValues,
  toItemFields,
  type ItemFormContext,
  type ItemFormValues,
} from './item-form';

function buildStoredItem(overrides: Partial<ServiceItemFields> = {}): ServiceItem {
  return {
    ...buildServiceItem(overrides),
    id: 'item',
    coachId: 'coach',
    odometerSequence: 0,
    genHoursSequence: 0,
    notifiedStatus: null,
  };
}

/** Opens the form, applies `changes` and validates it. */
function submitForm(changes: Partial<ItemFormValues>, overrides: Partial<ItemFormContext> = {}) {
  const context: ItemFormContext = {
    coach: buildStoredCoach(),
    readings: buildCurrentReadings(),
    events: { odometer: [], genHours: [] },
    item: null,
    today: TODAY,
    locale: 'en-US',
    ...overrides,
  };
  const values = { ...createItemFormValues(context), name: 'Engine oil', ...changes };
  const { data, error } = createItemFormSchema(context).safeParse(toItemFields(values, context));
  const errors = error?.issues.map(({ path, message }) => [path[0], message]) ?? [];
  return { fields: data, errors: Object.fromEntries(errors) };
}

it('uses the default for a blank threshold', () => {
  expect(submitForm({ intervalMonths: '1', soonDays: '' }).fields?.soonDays).toBe(15);
});

describe('an estimate', () => {
  const item = buildStoredItem({ isBaselineEstimated: true });

  it("starts from today's readings", () => {
    expect(
      submitForm({ intervalDistance: '5,000', isBaselineEstimated: true }).fields,
    ).toMatchObject({
      lastDoneDate: '2027-01-10',
      lastDoneOdometer: 14_000,
      lastDoneGenHours: 300,
      isBaselineEstimated: true,
    });
  });

  it('asks for a reading that the coach does not have', () => {
    const { errors } = submitForm(
      { intervalDistance: '5,000', isBaselineEstimated: true },
      { readings: buildCurrentReadings({ odometer: null }) },
    );

    expect(Object.keys(errors)).toEqual(['lastDoneOdometer']);
  });

  it('stays in place when the item is edited', () => {
    expect(submitForm({ intervalDistance: '7,500' }, { item }).fields).toMatchObject({
      lastDoneDate: '2026-01-05',
      lastDoneOdometer: 10_000,
      isBaselineEstimated: true,
    });
  });

  it('does not become a real baseline without an entered date', () => {
    const { errors } = submitForm({ isBaselineEstimated: false }, { item });

    expect(errors.lastDoneDate).toBe('Choose a date');
  });
});

describe('a typed baseline', () => {
  it('may equal the current reading', () => {
    expect(submitForm({ intervalDistance: '5000', lastDoneOdometer: '14,000' }).errors).toEqual({});
  });

  it('may not exceed the current reading', () => {
    expect(submitForm({ intervalDistance: '5000', lastDoneOdometer: '14,000.1' }).errors).toEqual({
      lastDoneOdometer: "Can't be above the current reading, 14,000 mi",
    });
  });

  it('may exceed the current reading when it is from a replaced meter', () => {
    const replacement = buildReading('genHours', 0, {
      source: 'replacement',
      date: '2026-12-20',
      replacedValue: 1_240,
    });
    const genHours = buildReading('genHours', 60, { meterIndex: 1, lifetimeValue: 1_300 });

    const { errors } = submitForm(
      { intervalGenHours: '150', lastDoneDate: '2026-12-01', lastDoneGenHours: '1,200' },
      {
        readings: buildCurrentReadings({ genHours }),
        events: { odometer: [], genHours: [replacement] },
      },
    );

    expect(errors).toEqual({});
  });

  it('does not block other edits after a correction lowered the reading', () => {
    const item = buildStoredItem({ lastDoneOdometer: 140_000 });

    expect(submitForm({ notes: '15W-40' }, { item }).errors).toEqual({});
  });
});

describe('without a generator', () => {
  const context = {
    coach: buildStoredCoach({ hasGenerator: false }),
    item: buildStoredItem({
      intervalGenHours: 150,
      soonGenHours: 10,
      lastDoneGenHours: 100,
      isBaselineEstimated: true,
    }),
  };

  it('keeps the hidden hours fields', () => {
    const changes = { isBaselineEstimated: false, lastDoneDate: TODAY, lastDoneOdometer: '9000' };

    expect(submitForm(changes, context).fields).toMatchObject({
      intervalGenHours: 150,
      soonGenHours: 10,
      lastDoneGenHours: 100,
    });
  });

  it('requires an interval other than the hidden one', () => {
    expect(submitForm({ intervalDistance: '' }, context).errors).toEqual({
      intervalDistance: 'Enter at least one interval',
    });
  });
});
