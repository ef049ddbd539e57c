export type Random = ReturnType<typeof createRandom>;

/** The same seed gives the same numbers on every engine. */
export function createRandom(seed: number) {
  let state = Math.imul(seed, 0x2545f491);

  function next() {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  const below = (limit: number) => Math.floor(next() * limit);

  const turns = new Map<unknown, number>();

  return {
    below,
    between: (low: number, high: number) => low + next() * (high - low),
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)]!,
    /** Goes round a list from a random start, so that nothing repeats sooner than it must. */
    deal<Item>(items: readonly Item[]) {
      const turn = turns.get(items) ?? below(items.length);
      turns.set(items, turn + 1);
      return items[turn % items.length]!;
    },
  };
}
