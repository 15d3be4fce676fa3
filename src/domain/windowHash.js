export const WINDOW_CELLS = 16;

const HASH_BITS = 64;
const FREQUENCY_COUNT = 7;

const COSINES = Array.from({ length: FREQUENCY_COUNT }, (_, frequency) =>
  Float64Array.from({ length: WINDOW_CELLS }, (__, cell) =>
    Math.cos((Math.PI * frequency * (cell + 0.5)) / WINDOW_CELLS),
  ),
);

function project(cosines, values, start, stride) {
  let sum = 0;
  for (let cell = 0; cell < WINDOW_CELLS; cell++) {
    sum += cosines[cell] * values[start + cell * stride];
  }
  return sum;
}

function applyWalshHadamard(values) {
  for (let span = 1; span < HASH_BITS; span *= 2) {
    for (let start = 0; start < HASH_BITS; start += 2 * span) {
      for (let index = start; index < start + span; index++) {
        const first = values[index];
        const second = values[index + span];
        values[index] = first + second;
        values[index + span] = first - second;
      }
    }
  }
}

export function hashWindows({ width, height, values }) {
  const hashes = [];
  for (let left = 0; left + WINDOW_CELLS <= width; left++) {
    const rowTerms = COSINES.map(cosines =>
      Float64Array.from({ length: height }, (_, row) =>
        project(cosines, values, row * width + left, 1),
      ),
    );
    for (let top = 0; top + WINDOW_CELLS <= height; top++) {
      const terms = new Float64Array(HASH_BITS);
      for (let index = 1; index < FREQUENCY_COUNT ** 2; index++) {
        const u = index % FREQUENCY_COUNT;
        const v = Math.floor(index / FREQUENCY_COUNT);
        terms[index] =
          Math.hypot(u, v) *
          (u * v === 0 ? 0.5 : 1) *
          project(COSINES[v], rowTerms[u], top, 1);
      }
      applyWalshHadamard(terms);
      const bits = Array.from(terms, term => (term > 0 ? 1 : 0)).join('');
      hashes.push(BigInt(`0b${bits}`).toString(16).padStart(16, '0'));
    }
  }
  return hashes;
}
