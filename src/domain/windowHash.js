import { transformColumns, transformRows } from './windowSpectrum.js';

const HASH_BITS = 64;
const BITS_PER_DIGIT = 4;
const HEX_DIGITS = '0123456789abcdef';

// Any fixed pseudorandom pattern serves. Without it, the transform's regular
// structure would make the bits depend on each other.
const SIGN_PATTERN = [0x9e3779b9, 0x85ebca6b]
  .flatMap(word => [...word.toString(2)])
  .map(bit => (bit === '1' ? 1 : -1));

function applyWalshHadamardTransform(vector) {
  for (let span = 1; span < HASH_BITS; span *= 2) {
    for (let start = 0; start < HASH_BITS; start += 2 * span) {
      for (let index = start; index < start + span; index++) {
        const first = vector[index];
        const second = vector[index + span];
        vector[index] = first + second;
        vector[index + span] = first - second;
      }
    }
  }
}

function encodeSigns(vector) {
  let hash = '';
  for (let start = 0; start < HASH_BITS; start += BITS_PER_DIGIT) {
    let digit = 0;
    for (let index = start; index < start + BITS_PER_DIGIT; index++) {
      digit = 2 * digit + (vector[index] > 0 ? 1 : 0);
    }
    hash += HEX_DIGITS[digit];
  }
  return hash;
}

/**
 * Each bit is the sign of one orthogonal mix of all the coefficients, so the
 * Hamming distance estimates the angle between two windows' coefficients.
 */
function hashCoefficients(coefficients) {
  const vector = SIGN_PATTERN.map(
    (sign, index) => sign * (coefficients[index] ?? 0),
  );
  applyWalshHadamardTransform(vector);
  return encodeSigns(vector);
}

/**
 * Hashes each window that lies within a radius of `maxShiftCells` from the
 * center of `grids`, whose sides are WINDOW_CELLS + 2 * `maxShiftCells` cells.
 *
 * @returns {string[]} 16 hexadecimal digits for each window.
 */
export function hashWindows(grids, maxShiftCells) {
  const hashes = [];
  for (let shiftX = -maxShiftCells; shiftX <= maxShiftCells; shiftX++) {
    const strips = grids.map(grid =>
      transformRows(grid, maxShiftCells + shiftX),
    );
    for (let shiftY = -maxShiftCells; shiftY <= maxShiftCells; shiftY++) {
      if (Math.round(Math.hypot(shiftX, shiftY)) <= maxShiftCells) {
        const coefficients = strips.flatMap(strip =>
          transformColumns(strip, maxShiftCells + shiftY),
        );
        hashes.push(hashCoefficients(coefficients));
      }
    }
  }
  return hashes;
}
