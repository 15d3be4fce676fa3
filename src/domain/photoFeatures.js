import {
  applyKernel,
  convertToGray,
  getMeanValue,
  mapPixels,
} from './grayImage.js';

const BLUR_KERNEL = [1 / 3, 1 / 3, 1 / 3];
const BLUR_AXES = ['x', 'y', 'x', 'y'];
const GRADIENT_KERNEL = [-1, 0, 1];

// These floors keep sensor noise from dominating shadows and flat surfaces.
const SHADOW_FLOOR_OF_MEAN = 0.2;
const TEXTURE_FLOOR = 0.08;
const ORIENTATION_FLOOR = 0.25;

const MIN_SPOT_MEAN_LUMA = 25;
const MIN_EDGE_STRENGTH = 0.08;
const MIN_SPOT_EDGE_FRACTION = 0.05;

/** The logarithm turns a change of exposure into a constant, which the hash ignores. */
function computeBrightness(grayImage) {
  const floor = 1 + SHADOW_FLOOR_OF_MEAN * getMeanValue(grayImage);
  return mapPixels(grayImage, luma => Math.log(luma + floor));
}

/** `direction` runs from `strength` on a vertical edge to -`strength` on a horizontal one. */
function computeEdges(brightness) {
  const gradientX = applyKernel(brightness, GRADIENT_KERNEL, 'x').values;
  const gradientY = applyKernel(brightness, GRADIENT_KERNEL, 'y').values;
  const strength = mapPixels(brightness, (_, index) =>
    Math.sqrt(gradientX[index] ** 2 + gradientY[index] ** 2),
  );
  const direction = mapPixels(strength, (value, index) =>
    value === 0 ? 0 : (gradientX[index] ** 2 - gradientY[index] ** 2) / value,
  );
  return { strength, direction };
}

function blurImage(image) {
  return BLUR_AXES.reduce(
    (blurred, axis) => applyKernel(blurred, BLUR_KERNEL, axis),
    image,
  );
}

/**
 * Maps where an RGBA image is bright, where it has texture, and which way its
 * edges run. Coarse detail from three maps tells places apart as well as fine
 * detail from one does, and changes less when the camera moves.
 *
 * @returns {import('./grayImage.js').GrayImage[]}
 */
export function computeFeatureMaps(image) {
  const brightness = computeBrightness(convertToGray(image));
  const edges = computeEdges(brightness);
  const edgeDensity = blurImage(edges.strength);
  const texture = mapPixels(edgeDensity, density =>
    Math.log(density + TEXTURE_FLOOR),
  );
  const orientation = mapPixels(
    blurImage(edges.direction),
    (direction, index) =>
      direction / (edgeDensity.values[index] + ORIENTATION_FLOOR),
  );
  return [blurImage(brightness), texture, orientation];
}

/**
 * Returns why an RGBA image cannot serve as a spot.
 *
 * @returns {'dark' | 'featureless' | null}
 */
export function findSpotDefect(image) {
  const grayImage = convertToGray(image);
  if (getMeanValue(grayImage) < MIN_SPOT_MEAN_LUMA) {
    return 'dark';
  }
  const { values } = computeEdges(computeBrightness(grayImage)).strength;
  const edgeCount = values.filter(value => value >= MIN_EDGE_STRENGTH).length;
  return edgeCount < MIN_SPOT_EDGE_FRACTION * values.length
    ? 'featureless'
    : null;
}
