import { sampleGrids } from './gridSampling.js';
import { getHammingDistance } from './hashDistance.js';
import { computeFeatureMaps } from './photoFeatures.js';
import { hashWindows } from './windowHash.js';
import { WINDOW_CELLS } from './windowSpectrum.js';

export { findSpotDefect } from './photoFeatures.js';

export const MAX_MATCH_DISTANCE = 12;

// A spot is its central crop; the margin leaves room for a retake to be off center.
const CROP_FRACTION = 0.8;
const SPOT_FRAMING = { scale: 1, rotationDegrees: 0, maxShiftCells: 0 };

// Each crop is also a chance for a wrong spot to match, so only likely ones are
// tried. A cell is about 6% of the image.
const RETAKE_FRAMINGS = [
  { scale: 1, rotationDegrees: 0, maxShiftCells: 4 },
  { scale: 0.9, rotationDegrees: 0, maxShiftCells: 4 },
  { scale: 1.11, rotationDegrees: 0, maxShiftCells: 4 },
  { scale: 1, rotationDegrees: -7, maxShiftCells: 3 },
  { scale: 1, rotationDegrees: 7, maxShiftCells: 3 },
  { scale: 0.8, rotationDegrees: 0, maxShiftCells: 3 },
  { scale: 1.25, rotationDegrees: 0, maxShiftCells: 3 },
  { scale: 0.7, rotationDegrees: 0, maxShiftCells: 2 },
  { scale: 1.4, rotationDegrees: 0, maxShiftCells: 2 },
];

function hashCrops(featureMaps, { scale, rotationDegrees, maxShiftCells }) {
  const size = WINDOW_CELLS + 2 * maxShiftCells;
  const cellFraction = (scale * CROP_FRACTION) / WINDOW_CELLS;
  const grids = sampleGrids(featureMaps, {
    size,
    cellFraction,
    rotationDegrees,
  });
  return hashWindows(grids, maxShiftCells);
}

/**
 * Returns a spot's 64-bit perceptual hash as 16 hexadecimal digits. Hashes are
 * persisted, so a change to the result invalidates every registered spot.
 *
 * @param {{ width: number, height: number, data: Uint8Array }} image RGBA, 64 px on the long side.
 */
export function fingerprint(image) {
  const [hash] = hashCrops(computeFeatureMaps(image), SPOT_FRAMING);
  return hash;
}

/** Returns the fingerprints that `image` would have if shifted, scaled or rotated slightly. */
export function retakeFingerprints(image) {
  const featureMaps = computeFeatureMaps(image);
  return RETAKE_FRAMINGS.flatMap(framing => hashCrops(featureMaps, framing));
}

/** Tests whether any retake fingerprint of `image` is within MAX_MATCH_DISTANCE of `hash`. */
export function matchesSpot(hash, image) {
  const featureMaps = computeFeatureMaps(image);
  return RETAKE_FRAMINGS.some(framing =>
    hashCrops(featureMaps, framing).some(
      candidate => getHammingDistance(hash, candidate) <= MAX_MATCH_DISTANCE,
    ),
  );
}
