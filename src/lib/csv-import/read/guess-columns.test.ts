import { assignColumn } from './column-mapping';
import { guessColumns } from './guess-columns';

describe('guessColumns', () => {
  it.each([
    ['Purchase Date', 'date'],
    ['Amount', 'cost'],
    ['TOTAL', 'cost'],
    ['Cost (USD)', 'cost'],
    ['Mileage', 'odometer'],
    ['odometer_reading', 'odometer'],
    ['Gallons', 'fuelVolume'],
    ['Total gal', 'fuelVolume'],
    ['Price/Gal', 'fuelUnitPrice'],
    ['$/gal', 'fuelUnitPrice'],
    ['Gen Hours', 'genHours'],
    [' Payee ', 'place'],
    ['Memo', 'notes'],
  ])('matches %s to %s', (name, expectedField) => {
    expect(guessColumns([name])).toEqual({ [expectedField]: 0 });
  });

  it.each(['MPG', 'Trip miles', 'Cost per mile', 'Next due date', 'Miles driven', 'Running total'])(
    'leaves %s unmatched',
    (name) => {
      expect(guessColumns([name])).toEqual({});
    },
  );

  it('takes Price as the unit price beside a total', () => {
    expect(guessColumns(['Price', 'Total'])).toEqual({ fuelUnitPrice: 0, cost: 1 });
  });

  it('prefers Odometer to Miles', () => {
    expect(guessColumns(['Miles', 'Odometer'])).toEqual({ odometer: 1 });
  });
});

describe('assignColumn', () => {
  it('moves a field from its earlier column', () => {
    expect(assignColumn({ date: 0, cost: 1 }, 2, 'cost')).toEqual({ date: 0, cost: 2 });
  });

  it('releases the earlier field of the column', () => {
    expect(assignColumn({ date: 0, cost: 1 }, 1, 'odometer')).toEqual({ date: 0, odometer: 1 });
  });
});
