const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A repeatable (Lehmer) generator, so that generated libraries are the same on every run. */
export function createRandom(seed: number) {
  let state = seed;

  /** Returns an integer from 0 to `limit - 1`. */
  function drawInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  }

  function drawItem<Item>(items: readonly Item[]): Item {
    const item = items[drawInteger(items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return { drawInteger, drawItem };
}
