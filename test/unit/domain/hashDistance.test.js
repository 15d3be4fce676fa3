import fc from 'fast-check';
import { getHammingDistance } from '../../../src/domain/hashDistance.js';

const formatHash = value => value.toString(16).padStart(16, '0');

test('complementary hashes differ in all 64 bits', () => {
  expect(getHammingDistance('0'.repeat(16), 'f'.repeat(16))).toBe(64);
});

test('the distance is the number of flipped bits', () => {
  fc.assert(
    fc.property(
      fc.bigInt(0n, 2n ** 64n - 1n),
      fc.uniqueArray(fc.bigInt(0n, 63n)),
      (value, bitIndexes) => {
        const flipped = bitIndexes.reduce(
          (result, index) => result ^ (1n << index),
          value,
        );
        expect(getHammingDistance(formatHash(value), formatHash(flipped))).toBe(
          bitIndexes.length,
        );
      },
    ),
    { seed: 1 },
  );
});

test.each(['', 'abc', 'g'.repeat(16), undefined])(
  'the malformed hash %p is rejected',
  hash => {
    expect(() => getHammingDistance(hash, '0'.repeat(16))).toThrow(
      'hash must be 16 hexadecimal digits',
    );
  },
);
