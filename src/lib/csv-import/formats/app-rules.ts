/** Rules that the exports of several apps share. */
import type { RowValues } from '../types';

export function isZero(text: string | undefined): boolean {
  return /^0+([.,]0+)?$/.test(text ?? '');
}

/** These apps write 0 where no odometer was entered. */
export function omitZeroOdometer(values: RowValues): RowValues {
  return isZero(values.odometer) ? { ...values, odometer: undefined } : values;
}

/** For gas sold by weight and for charging, which have no volume. */
export function toFuelExpense(values: RowValues): RowValues {
  return {
    ...values,
    type: 'expense',
    category: 'Fuel',
    fuelVolume: undefined,
    fuelUnitPrice: undefined,
    notice: "Fuel that isn't sold by volume is imported as an expense.",
  };
}
