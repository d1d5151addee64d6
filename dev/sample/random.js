/** Seeded choices, from the Park–Miller generator. */
export const createRandom = seed => {
  let state = (seed * 7919 + 104729) % 2147483647;
  const next = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));
  return {
    next,
    between,
    chance: probability => next() < probability,
    pick: options => options[between(0, options.length - 1)],
  };
};
