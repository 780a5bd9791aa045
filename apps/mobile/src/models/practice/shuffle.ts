/** Returns a number from 0 up to, but not including, 1, as `Math.random` does. */
export type RandomSource = () => number;

/** Yields `items` in random order. Taking three of 10,000 items draws three random numbers. */
export function* iterateShuffled<Item>(items: readonly Item[], random: RandomSource) {
  const remainingItems = [...items];
  while (remainingItems.length > 0) {
    yield* remainingItems.splice(Math.floor(random() * remainingItems.length), 1);
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return [...iterateShuffled(items, random)];
}
