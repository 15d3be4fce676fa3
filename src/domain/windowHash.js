export const WINDOW_CELLS = 16;

const HASH_BITS = 64;
const BITS_PER_DIGIT = 4;
const HEX_DIGITS = '0123456789abcdef';

const FREQUENCIES = [0, 1, 2, 3, 4];
// Three grids give 57 coefficients; the total must not exceed HASH_BITS.
const TERMS_PER_GRID = 19;
// Horizons, shelves and door frames make purely horizontal and vertical terms alike everywhere.
const AXIS_TERM_WEIGHT = 0.6;

const COSINES = FREQUENCIES.map(frequency =>
  Float64Array.from({ length: WINDOW_CELLS }, (_, cell) =>
    Math.cos((Math.PI * frequency * (cell + 0.5)) / WINDOW_CELLS),
  ),
);

// The lowest DCT terms after the constant one.
const TERMS = FREQUENCIES.flatMap(frequencyX =>
  FREQUENCIES.map(frequencyY => createTerm(frequencyX, frequencyY)),
)
  .sort(
    (first, second) =>
      first.frequency - second.frequency ||
      first.frequencyX - second.frequencyX,
  )
  .slice(1, 1 + TERMS_PER_GRID);

/** Amplitudes in photos fall as 1 / frequency, so `weight` gives each term equal influence. */
function createTerm(frequencyX, frequencyY) {
  const frequency = Math.sqrt(frequencyX ** 2 + frequencyY ** 2);
  const isOnAxis = frequencyX === 0 || frequencyY === 0;
  const weight = isOnAxis ? AXIS_TERM_WEIGHT * frequency : frequency;
  return { frequencyX, frequencyY, frequency, weight };
}

function computeDotProduct(cosines, values, offset) {
  let sum = 0;
  for (let cell = 0; cell < WINDOW_CELLS; cell++) {
    sum += cosines[cell] * values[offset + cell];
  }
  return sum;
}

/** The DCT's horizontal pass, as [frequencyX][row]. Windows with the same `left` share it. */
function transformRows({ width, height, values }, left) {
  return COSINES.map(cosines =>
    new Float64Array(height).map((_, row) =>
      computeDotProduct(cosines, values, row * width + left),
    ),
  );
}

/** The DCT's vertical pass, normalized so that every grid has equal influence. */
function transformColumns(rowSpectra, top) {
  const coefficients = TERMS.map(
    ({ frequencyX, frequencyY, weight }) =>
      weight *
      computeDotProduct(COSINES[frequencyY], rowSpectra[frequencyX], top),
  );
  const norm = Math.hypot(...coefficients) || 1;
  return coefficients.map(coefficient => coefficient / norm);
}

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
function hashWindow(rowSpectraByGrid, top) {
  const vector = new Float64Array(HASH_BITS);
  rowSpectraByGrid.forEach((rowSpectra, gridIndex) => {
    vector.set(transformColumns(rowSpectra, top), gridIndex * TERMS_PER_GRID);
  });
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
    const rowSpectraByGrid = grids.map(grid =>
      transformRows(grid, maxShiftCells + shiftX),
    );
    for (let shiftY = -maxShiftCells; shiftY <= maxShiftCells; shiftY++) {
      if (Math.round(Math.hypot(shiftX, shiftY)) <= maxShiftCells) {
        hashes.push(hashWindow(rowSpectraByGrid, maxShiftCells + shiftY));
      }
    }
  }
  return hashes;
}
