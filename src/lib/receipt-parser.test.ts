import fc from 'fast-check';

import { TODAY } from '@test/builders';
import { CAMPGROUND_RECEIPTS } from '@test/receipts/campground-receipts';
import { PUMP_RECEIPTS } from '@test/receipts/pump-receipts';
import { CANADA, type ReceiptSample } from '@test/receipts/receipt-sample';
import { RESTAURANT_RECEIPTS } from '@test/receipts/restaurant-receipts';
import { SERVICE_RECEIPTS } from '@test/receipts/service-receipts';
import { SHOP_RECEIPTS } from '@test/receipts/shop-receipts';
import { TRAVEL_RECEIPTS } from '@test/receipts/travel-receipts';

import { parseReceipt } from './receipt-parser';

const SAMPLES = [
  ...PUMP_RECEIPTS,
  ...CAMPGROUND_RECEIPTS,
  ...SHOP_RECEIPTS,
  ...RESTAURANT_RECEIPTS,
  ...TRAVEL_RECEIPTS,
  ...SERVICE_RECEIPTS,
];

function parseText(
  text: string,
  region: ReceiptSample['region'] = { locale: 'en-US', currency: 'USD' },
) {
  return parseReceipt(text, { ...region, today: TODAY });
}

describe('sample receipts', () => {
  it.each(['costMinor', 'date', 'vendor'] as const)(
    'finds at least 90%% of the values of %s',
    (field) => {
      const correctSamples = SAMPLES.filter(
        ({ text, region, expected }) => parseText(text, region)[field] === expected[field],
      );
      expect(correctSamples.length / SAMPLES.length).toBeGreaterThanOrEqual(0.9);
    },
  );

  it.each(SAMPLES)(
    'proposes no wrong total, date or vendor: $name',
    ({ text, region, expected }) => {
      const { costMinor, date, vendor } = parseText(text, region);
      expect([expected.costMinor, null]).toContain(costMinor);
      expect([expected.date, null]).toContain(date);
      expect([expected.vendor, null]).toContain(vendor);
    },
  );

  it.each(SAMPLES)(
    'finds the volume and price of fuel only: $name',
    ({ text, region, expected }) => {
      expect(parseText(text, region)).toMatchObject({
        fuelVolume: expected.fuelVolume ?? null,
        fuelUnitPriceMilli: expected.fuelUnitPriceMilli ?? null,
      });
    },
  );
});

describe('total', () => {
  it.each([
    ['only a subtotal', 'SUBTOTAL 45.00\nTAX 3.60'],
    ['only cash and change', 'CASH 50.00\nCHANGE 1.40'],
    ['only savings', 'TOTAL SAVINGS 6.30'],
    ['two unrelated totals', 'TOTAL 45.00\nTOTAL 80.00'],
    ['a total that contradicts its subtotal', 'SUBTOTAL 45.00\nTAX 3.60\nTOTAL 43.60'],
    ['a total split by a space', 'TOTAL 1 7.50'],
    ['a total with a misread digit', 'TOTAL 4B.20'],
    ['a blank tip line', 'AMOUNT 48.20\nTIP ______\nTOTAL ______'],
    ['a negative total', 'TOTAL -24.98'],
    ['a refund', '*** REFUND ***\nTOTAL 24.98'],
    ['another currency', 'TOTAL CAD $90.85'],
    ['a column that does not add up', 'TOTAL\nCASH\n48.60\n50.00'],
  ])('is null for %s', (_, text) => {
    expect(parseText(text).costMinor).toBeNull();
  });

  it.each([
    ['below the purchase', 'TOTAL PURCHASE 24.50\nCASH BACK 40.00\nTOTAL 64.50'],
    ['below the total', 'TOTAL 24.50\nDEBIT 64.50\nCASH BACK 40.00'],
  ])('leaves out cash back %s', (_, text) => {
    expect(parseText(text).costMinor).toBe(2_450);
  });

  it('reads a label in spaced letters', () => {
    expect(parseText('T O T A L  $ 79.09').costMinor).toBe(7_909);
  });

  it('uses the exponent of the currency', () => {
    expect(parseText('TOTAL ¥5,000', { locale: 'ja-JP', currency: 'JPY' }).costMinor).toBe(5_000);
  });

  it('reads a decimal comma', () => {
    expect(parseText('TOTAL 1.234,56 €', { locale: 'de-DE', currency: 'EUR' }).costMinor).toBe(
      123_456,
    );
  });
});

describe('date', () => {
  it.each([
    ['en-US', '2026-03-04'],
    ['en-GB', '2026-04-03'],
    ['en-CA', null],
  ])('reads 03/04/2026 in %s as %s', (locale, expectedDate) => {
    expect(parseText('03/04/2026', { locale, currency: 'USD' }).date).toBe(expectedDate);
  });

  it('reads the month first on a receipt with a US address, whatever the locale', () => {
    expect(parseText('Yuma, AZ 85365\n03/04/2026', CANADA).date).toBe('2026-03-04');
  });

  it('takes the date that has a time over that of a coupon', () => {
    expect(parseText('04-03-26 5:12 PM\nSave $5 on 04/11/2026').date).toBe('2026-04-03');
  });

  it('takes the start of a stay over its order date', () => {
    const text = 'Order Date: Feb 4, 2026\nStart Date: Aug 4, 2026\nEnd Date: Aug 6, 2026';
    expect(parseText(text).date).toBe('2026-08-04');
  });

  it.each([
    ['a future date', '02/12/2027'],
    ['a day that does not exist', '02/30/2026'],
    ['an expiry date', 'Expires 12/31/2026'],
    ['two different dates', '11/02/2026\n11/07/2026'],
  ])('is null for %s', (_, text) => {
    expect(parseText(text).date).toBeNull();
  });
});

describe('fuel', () => {
  it('reports the unit and the kind', () => {
    expect(parseText('DIESEL\n50.500 L @ $1.799/L\nTOTAL 90.85', CANADA)).toMatchObject({
      fuelVolumeUnit: 'L',
      fuelKind: 'diesel',
    });
  });

  it('proposes no figures whose product is not on the receipt', () => {
    const text = 'DIESEL\nGALLONS 48.000\nPRICE/GAL 4.250\nTOTAL 170.00';
    expect(parseText(text)).toMatchObject({ fuelVolume: null, fuelUnitPriceMilli: null });
  });

  it('does not take bottles of additive for fuel', () => {
    expect(parseText('DIESEL KLEEN 1 GAL  2.000  17.99  35.98').fuelVolume).toBeNull();
  });

  it('does not take exhaust fluid for fuel', () => {
    const text = 'PUMP 9 DIESEL EXHAUST FLUID\nGALLONS 5.522\nPRICE/GAL 4.299\nTOTAL 23.74';
    expect(parseText(text).fuelVolume).toBeNull();
  });
});

it('drops the marks of a logo from the vendor', () => {
  expect(parseText('Walmart >|<\nTOTAL 87.34').vendor).toBe('Walmart');
});

it('proposes nothing for a photo that is not a receipt', () => {
  expect(Object.values(parseText('Scenic overlook\nElevation 7,200 ft'))).toEqual(
    Array(7).fill(null),
  );
});

it('accepts any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (text) => void parseText(text)),
    { seed: 1 },
  );
});
