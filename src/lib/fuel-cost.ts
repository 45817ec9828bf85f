import { scaleToInteger } from './decimal';
import { getCurrencyExponent } from './money';

interface FuelPurchase {
  fuelVolume: number;
  fuelUnitPriceMilli: number;
  currency: string;
}

/** Multiplies volume and price as integer thousandths, then rounds half up once. */
export function calculateFuelCostMinor({ fuelVolume, fuelUnitPriceMilli, currency }: FuelPurchase) {
  const costMillionths = scaleToInteger(fuelVolume, 3) * fuelUnitPriceMilli;
  const millionthsPerMinorUnit = 10 ** (6 - getCurrencyExponent(currency));
  return Math.floor((costMillionths + millionthsPerMinorUnit / 2) / millionthsPerMinorUnit);
}
