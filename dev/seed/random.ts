export interface Random {
  /** Uniform in [0, 1). */
  nextFloat(): number;
  /** Uniform between `min` and `max`, both included. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  nextUuid(): string;
  pickUniform<Item>(items: readonly Item[]): Item;
  /** Picks the item of rank `n` with a probability of about `1 / n`, as in Zipf's law. */
  pickByRank<Item>(items: readonly Item[]): Item;
}

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside ${items.length} items`);
  return item;
}

/** A deterministic generator: a counter passed through a 32-bit integer hash. */
export function createRandom(seed: number): Random {
  let counter = seed;

  function nextUint32(): number {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return (hash ^ (hash >>> 16)) >>> 0;
  }

  function nextFloat(): number {
    return nextUint32() / 2 ** 32;
  }

  function nextHex(length: number): string {
    return nextUint32().toString(16).padStart(8, '0').slice(0, length);
  }

  return {
    nextFloat,
    nextInteger: (min, max) => min + Math.floor(nextFloat() * (max - min + 1)),
    nextBoolean: (probability) => nextFloat() < probability,
    nextUuid: () =>
      `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(8)}${nextHex(4)}`,
    pickUniform: (items) => getItem(items, Math.floor(nextFloat() * items.length)),
    pickByRank: (items) => getItem(items, Math.floor((items.length + 1) ** nextFloat()) - 1),
  };
}
