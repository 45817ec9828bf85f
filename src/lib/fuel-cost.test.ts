import { calculateFuelCostMinor } from './fuel-cost';

it.each([
  [40, 4_250, 'USD', 17_000],
  [15, 3_139, 'USD', 4_709],
  [75.125, 3_459, 'USD', 25_986],
  [50.5, 1_799, 'EUR', 9_085],
  [30.5, 171_000, 'JPY', 5_216],
  [10.5, 105, 'KWD', 1_103],
])(
  'prices %d units at %d thousandths of %s as %d minor units',
  (fuelVolume, fuelUnitPriceMilli, currency, expected) => {
    expect(calculateFuelCostMinor({ fuelVolume, fuelUnitPriceMilli, currency })).toBe(expected);
  },
);
