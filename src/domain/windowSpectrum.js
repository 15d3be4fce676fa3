export const WINDOW_CELLS = 14;

const FREQUENCIES = [0, 1, 2, 3, 4];
// The orthonormal transform's factor for a term that is constant along one axis.
const AXIS_TERM_WEIGHT = Math.SQRT1_2;

const COSINES = FREQUENCIES.map(frequency =>
  Array.from({ length: WINDOW_CELLS }, (_, cell) =>
    Math.cos((Math.PI * frequency * (cell + 0.5)) / WINDOW_CELLS),
  ),
);

// The discrete cosine transform's terms, lowest first, without the constant one.
const TERMS = FREQUENCIES.flatMap(frequencyX =>
  FREQUENCIES.map(frequencyY => createTerm(frequencyX, frequencyY)),
)
  .sort(
    (first, second) =>
      first.frequency - second.frequency ||
      first.frequencyX - second.frequencyX,
  )
  .slice(1);

/** Amplitudes in photos fall as 1 / frequency, so `weight` equalizes the terms. */
function createTerm(frequencyX, frequencyY) {
  const frequency = Math.sqrt(frequencyX ** 2 + frequencyY ** 2);
  const isOnAxis = frequencyX === 0 || frequencyY === 0;
  const weight = isOnAxis ? AXIS_TERM_WEIGHT * frequency : frequency;
  return { frequencyX, frequencyY, frequency, weight };
}

/** Each cosine is symmetric or antisymmetric, so cells are summed in mirrored pairs. */
function correlateCosine(frequency, values, offset) {
  const cosines = COSINES[frequency];
  const mirrorSign = frequency % 2 === 0 ? 1 : -1;
  let sum = 0;
  for (
    let cell = 0, mirror = WINDOW_CELLS - 1;
    cell < mirror;
    cell++, mirror--
  ) {
    sum +=
      cosines[cell] *
      (values[offset + cell] + mirrorSign * values[offset + mirror]);
  }
  return sum;
}

/**
 * The transform's horizontal pass over the strip of a feature map that starts
 * at column `left`. All windows in that strip share the result.
 */
export function transformRows(
  { width, height, values, termCount, influence },
  left,
) {
  const terms = TERMS.slice(0, termCount);
  const maxFrequencyX = Math.max(...terms.map(term => term.frequencyX));
  const rowOffsets = Array.from(
    { length: height },
    (_, row) => row * width + left,
  );
  const columnsByFrequency = FREQUENCIES.slice(0, maxFrequencyX + 1).map(
    frequency =>
      rowOffsets.map(offset => correlateCosine(frequency, values, offset)),
  );
  return { terms, influence, columnsByFrequency };
}

/**
 * The vertical pass over the window that starts at row `top`. The coefficients
 * have a root mean square of `influence`, whatever the map's unit and contrast.
 */
export function transformColumns(
  { terms, influence, columnsByFrequency },
  top,
) {
  const coefficients = terms.map(
    ({ frequencyX, frequencyY, weight }) =>
      weight * correlateCosine(frequencyY, columnsByFrequency[frequencyX], top),
  );
  const rootMeanSquare =
    Math.hypot(...coefficients) / Math.sqrt(terms.length) || 1;
  return coefficients.map(
    coefficient => (influence * coefficient) / rootMeanSquare,
  );
}
