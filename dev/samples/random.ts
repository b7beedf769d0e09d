/** A small seeded generator, so that made-up data is the same on every run. */
export function createRandom(seed: number) {
  let state = (seed * 7919 + 1) % 2147483647;
  function below(limit: number): number {
    state = (state * 48271) % 2147483647;
    return Math.floor((state / 2147483647) * limit);
  }
  return {
    below,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}
