const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a pseudorandom generator that gives the same sequence for the same `seed` string. */
export const createRandom = (seed) => {
  let state = [...seed].reduce(
    (hash, character) => ((hash + character.codePointAt(0)) * MULTIPLIER) % MODULUS,
    1,
  );
  const getFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const getNumber = (min, max) => min + getFraction() * (max - min);
  const getInteger = (min, max) => Math.floor(getNumber(min, max + 1));
  const pickItem = (items) => items[getInteger(0, items.length - 1)];

  return { getFraction, getNumber, getInteger, pickItem };
};
