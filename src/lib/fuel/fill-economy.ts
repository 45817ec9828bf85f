import type { FuelEconomy } from '../fuel-economy';

/** What a fuel row, or the fuel form, shows about one fill. */
export interface FillEconomy {
  /** Of the segment that the fill closes, in mpg or km/L. Null when it closes none. */
  economy: number | null;
  /** The odometer is not above the start of the segment, so the fill shows "Check odometer". */
  isOdometerOutOfOrder: boolean;
}

export function getFillEconomy(result: FuelEconomy, fillId: string): FillEconomy {
  return {
    economy: result.segments.find((segment) => segment.fillId === fillId)?.economy ?? null,
    isOdometerOutOfOrder: result.outOfOrderFillIds.includes(fillId),
  };
}
