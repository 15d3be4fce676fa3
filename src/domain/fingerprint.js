import { hashWindows, WINDOW_CELLS } from './windowHash.js';
import { createLuminanceImage, resampleImage } from './grayImage.js';

export const MAX_MATCH_DISTANCE = 12;

const CROP_FRACTION = 0.65;
const MAX_SHIFT_CELLS = 3;
const SCALES = [0.87, 1, 1.15];
const ROTATIONS_DEGREES = [-5, 0, 5];

function preprocessImage(image) {
  const luminance = createLuminanceImage(image);
  return {
    ...luminance,
    values: luminance.values.map(value => Math.log(value + 2)),
  };
}

function hashCrops(grayImage, scale, rotationDegrees, shiftCells) {
  const size = WINDOW_CELLS + 2 * shiftCells;
  const cellFraction = (CROP_FRACTION * scale) / WINDOW_CELLS;
  return hashWindows(
    resampleImage(grayImage, { size, cellFraction, rotationDegrees }),
  );
}

export function fingerprint(image) {
  return hashCrops(preprocessImage(image), 1, 0, 0)[0];
}

export function retakeFingerprints(image) {
  const grayImage = preprocessImage(image);
  return SCALES.flatMap(scale =>
    ROTATIONS_DEGREES.flatMap(rotationDegrees =>
      hashCrops(grayImage, scale, rotationDegrees, MAX_SHIFT_CELLS),
    ),
  );
}

export function getHammingDistance(firstHash, secondHash) {
  const difference = BigInt(`0x${firstHash}`) ^ BigInt(`0x${secondHash}`);
  return difference.toString(2).replaceAll('0', '').length;
}

export function matchesSpot(hash, image) {
  return retakeFingerprints(image).some(
    candidate => getHammingDistance(hash, candidate) <= MAX_MATCH_DISTANCE,
  );
}

export function findSpotDefect(image) {
  const { values } = createLuminanceImage(image);
  values.sort();
  const shadow = values[Math.floor(values.length * 0.05)];
  const highlight = values[Math.floor(values.length * 0.95)];
  if (highlight < 40) {
    return 'dark';
  }
  return highlight - shadow < 20 ? 'featureless' : null;
}
