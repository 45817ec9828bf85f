import { formatEconomy } from './fuel/economy-format';
import { calculateFuelEconomy, type Fill } from './fuel-economy';

type FillRow = [odometer: number | null, fuelVolume: number | null, overrides?: Partial<Fill>];

const PARTIAL = { isPartialFill: true };
const MISSED = { hasMissedFill: true };
const GAS = { fuelKind: 'gas' } as const;

/** Full fills of diesel in gallons, on consecutive days. The ids are `fill-1`, `fill-2` and so on. */
function buildFills(...rows: FillRow[]): Fill[] {
  return rows.map(([odometer, fuelVolume, overrides], index) => ({
    id: `fill-${index + 1}`,
    date: `2026-03-0${index + 1}`,
    odometer,
    fuelVolume,
    fuelVolumeUnit: 'gal',
    fuelKind: 'diesel',
    isPartialFill: false,
    hasMissedFill: false,
    ...overrides,
  }));
}

describe('calculateFuelEconomy', () => {
  it.each<[string, Fill[], string | undefined]>([
    [
      'counts a partial fill',
      buildFills([10_000, 50], [10_400, 20, PARTIAL], [10_800, 80]),
      '8.00',
    ],
    [
      'has no average before a second full fill',
      buildFills([10_000, 50], [10_400, 2, PARTIAL]),
      undefined,
    ],
    ['counts a fill without an odometer', buildFills([1_000, 50], [null, 30], [1_800, 70]), '8.00'],
    [
      'drops the segment before a missed fill',
      buildFills([1_000, 50], [1_400, 50], [2_300, 50, MISSED], [2_700, 50]),
      '8.00',
    ],
    ['divides total distance by total volume', buildFills([0, 50], [400, 40], [900, 70]), '8.18'],
    [
      'ignores propane',
      buildFills([2_000, 50], [2_500, 10, { fuelKind: 'propane' }], [2_500, 50]),
      '10.00',
    ],
    ['converts litres', buildFills([0, 50], [250, 100, { fuelVolumeUnit: 'L' }]), '9.46'],
    [
      'drops the segment at a fill without a volume',
      buildFills([0, 50], [900, null], [1_300, 50]),
      '8.00',
    ],
    [
      'keeps a towed car out of the average',
      buildFills([0, 50], [90_000, 10, GAS], [400, 50], [90_300, 10, GAS]),
      '8.00',
    ],
    [
      'never substitutes the towed car for the coach',
      buildFills([0, 100], [90_000, 10, GAS], [90_300, 10, GAS]),
      undefined,
    ],
    [
      'counts the fuel of an out-of-order fill',
      buildFills([1_000, 50], [900, 30], [1_800, 70]),
      '8.00',
    ],
    ['has no average without fills', [], undefined],
  ])('%s', (_name, fills, expectedAverage) => {
    expect(calculateFuelEconomy(fills, 'gal').averageEconomy?.toFixed(2)).toBe(expectedAverage);
  });

  it('takes fills in any order', () => {
    const fills = buildFills([0, 50], [400, 40], [900, 50]).reverse();
    expect(calculateFuelEconomy(fills, 'gal').segments).toMatchObject([
      { fillId: 'fill-2', distance: 400, volume: 40, economy: 10 },
      { fillId: 'fill-3', distance: 500, volume: 50, economy: 10 },
    ]);
  });

  it('flags a fill whose odometer equals the start of its segment', () => {
    const fills = buildFills([1_000, 50], [1_000, 30]);
    expect(calculateFuelEconomy(fills, 'gal').outOfOrderFillIds).toEqual(['fill-2']);
  });

  it('counts a partial fill and its top-up at one stop as one tank', () => {
    const fills = buildFills([0, 50], [800, 20], [800, 80, { ...PARTIAL, date: '2026-03-02' }]);
    expect(calculateFuelEconomy(fills, 'gal').averageEconomy).toBe(8);
  });

  it('closes a segment with the larger of two full fills at one stop', () => {
    const stop = { date: '2026-03-02' };
    const fills = buildFills([1_000, 50], [1_400, 2, stop], [1_400, 50, stop]);
    expect(calculateFuelEconomy(fills, 'gal').averageEconomy).toBe(8);
  });

  it('reports a segment that opens before fromDate', () => {
    const fills = buildFills([0, 50], [400, 40], [800, 50]);
    expect(calculateFuelEconomy(fills, 'gal', '2026-03-03').averageEconomy).toBe(8);
  });
});

describe('formatEconomy', () => {
  it.each([
    [8.44, 'mi', '8.4 mpg'],
    [4, 'km', '4.0 km/L (25.0 L/100 km)'],
  ] as const)('formats %d for a coach in %s', (economy, unit, expectedText) => {
    expect(formatEconomy(economy, unit, 'en-US')).toBe(expectedText);
  });
});
