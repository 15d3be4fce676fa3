import fc from 'fast-check';
import { createProblem, MAX_ANSWER_DIGITS } from '../../../src/domain/maths.js';
import { evaluateTerms } from '../../support/arithmetic.js';

const randomStreams = fc.array(fc.nat(999), { minLength: 8, maxLength: 8 });

describe.each([
  [1, /^\d\d [+−] \d$/],
  [2, /^1\d × \d$/],
  [3, /^[2-5]\d × \d \+ \d\d$/],
])('level %i', (level, expectedForm) => {
  const problems = fc
    .sample(randomStreams, { seed: 1, numRuns: 300 })
    .map(stream => createProblem(level, () => stream.pop() / 1000));

  test(`has the form ${expectedForm}`, () => {
    problems.forEach(({ terms }) =>
      expect(terms.join(' ')).toMatch(expectedForm),
    );
  });

  test('has an answer that matches its terms', () => {
    problems.forEach(({ terms, answer }) =>
      expect(answer).toBe(evaluateTerms(terms)),
    );
  });

  test('has a non-negative integer answer that fits the keypad', () => {
    const pattern = new RegExp(`^\\d{1,${MAX_ANSWER_DIGITS}}$`);
    problems.forEach(({ answer }) => expect(String(answer)).toMatch(pattern));
  });
});
