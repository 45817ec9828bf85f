import { createAddedDistanceSchema, createReplacementSchema } from './reading-forms';

describe('createAddedDistanceSchema', () => {
  it('outputs the exact total', () => {
    expect(createAddedDistanceSchema(100.1).parse({ value: 0.2 })).toEqual({ value: 100.3 });
  });

  it.each([
    [0, 'Enter more than 0'],
    [-5, 'Enter 0 or more'],
    [null, 'Enter a number'],
    [9_999_999, 'This number is too large'],
  ])('rejects the distance %s', (value, expected) => {
    const { error } = createAddedDistanceSchema(11_500).safeParse({ value });

    expect(error?.issues[0]?.message).toBe(expected);
  });
});

describe('createReplacementSchema', () => {
  const schema = createReplacementSchema({ date: '2027-01-05', value: 1_240 }, '2027-01-10');
  const replacement = { date: '2027-01-05', oldMeterValue: 1_240, newMeterValue: 0, value: 0 };

  it('accepts a replacement at the last reading', () => {
    expect(schema.safeParse(replacement).success).toBe(true);
  });

  it.each([
    [{ date: '2027-01-04' }, 'date'],
    [{ date: '2027-01-11' }, 'date'],
    [{ date: '2027-01-10', value: 700 }, 'date'],
    [{ oldMeterValue: 1_239.9 }, 'oldMeterValue'],
    [{ newMeterValue: 5 }, 'value'],
  ])('reports %j on the field %s', (overrides, expected) => {
    const { error } = schema.safeParse({ ...replacement, ...overrides });

    expect(error?.issues.map(({ path }) => path)).toEqual([[expected]]);
  });
});
