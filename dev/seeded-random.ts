export interface SeededRandom {
  /** A number from 0 up to but excluding 1. */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  pickOne<Value>(values: readonly Value[]): Value;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` always gives the same data. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = (seed % (MODULUS - 1)) + 1;
  const getFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const getInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  return {
    getFraction,
    getInteger,
    pickOne: <Value>(values: readonly Value[]) => values[getInteger(0, values.length - 1)] as Value,
  };
}
