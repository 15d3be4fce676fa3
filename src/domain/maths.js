function pickInteger(random, min, max) {
  return min + Math.floor(random() * (max - min + 1));
}

// Multiples of ten can be solved half asleep.
function pickTwoDigits(random, minTens, maxTens) {
  return 10 * pickInteger(random, minTens, maxTens) + pickInteger(random, 2, 9);
}

function createEasyProblem(random) {
  const first = pickTwoDigits(random, 1, 3);
  const second = pickInteger(random, 3, 9);
  return random() < 0.5
    ? { terms: [first, '+', second], answer: first + second }
    : { terms: [first, '−', second], answer: first - second };
}

function createMediumProblem(random) {
  const first = pickTwoDigits(random, 1, 1);
  const second = pickInteger(random, 3, 9);
  return { terms: [first, '×', second], answer: first * second };
}

function createHardProblem(random) {
  const first = pickTwoDigits(random, 2, 5);
  const second = pickInteger(random, 4, 9);
  const third = pickTwoDigits(random, 1, 8);
  return {
    terms: [first, '×', second, '+', third],
    answer: first * second + third,
  };
}

const PROBLEM_FACTORIES = {
  1: createEasyProblem,
  2: createMediumProblem,
  3: createHardProblem,
};

export const MATHS_LEVELS = Object.keys(PROBLEM_FACTORIES).map(Number);
export const MAX_ANSWER_DIGITS = 3;

/**
 * @param {() => number} random Returns a number in [0, 1).
 * @returns {{terms: Array<number | string>, answer: number}}
 */
export function createProblem(level, random) {
  return PROBLEM_FACTORIES[level](random);
}
