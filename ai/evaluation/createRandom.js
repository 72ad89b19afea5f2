import { hashToFraction } from '@tsugimeshi/core';

/** Returns a random generator whose results depend only on the string `seed` and the order of calls. */
export function createRandom(seed) {
  let callCount = 0;
  const getNumber = (min = 0, max = 1) =>
    min + (max - min) * hashToFraction(`${seed}:${callCount++}`);
  return {
    getNumber,
    pickOne: (values) => values[Math.floor(getNumber(0, values.length))],
    pickSeveral: (values, count) =>
      values
        .map((value) => ({ value, rank: getNumber() }))
        .sort((first, second) => first.rank - second.rank)
        .slice(0, count)
        .map(({ value }) => value),
  };
}
