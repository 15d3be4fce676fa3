import {
  applyKernel,
  getMeanValue,
  mapPixels,
  splitChannels,
} from './grayImage.js';

const BLUR_KERNEL = [1 / 3, 1 / 3, 1 / 3];
const BLUR_AXES = ['x', 'y', 'x', 'y'];
const GRADIENT_KERNEL = [-1, 0, 1];

// These floors keep sensor noise from dominating shadows and flat surfaces.
const SHADOW_FLOOR_OF_MEAN = 0.2;
const TEXTURE_FLOOR = 0.08;
const DIRECTION_FLOOR = 0.25;
const COLOR_FLOOR = 1;

const MIN_SPOT_MEAN_LUMA = 25;
const MIN_EDGE_STRENGTH = 0.08;
const MIN_SPOT_EDGE_FRACTION = 0.05;

/** Rec. 601 luma, from 0 to 255. */
function computeLuma({ red, green, blue }) {
  return mapPixels(
    red,
    (value, index) =>
      0.299 * value + 0.587 * green.values[index] + 0.114 * blue.values[index],
  );
}

/** The logarithm turns a change of exposure into a constant, which the hash ignores. */
function computeBrightness(luma) {
  const floor = 1 + SHADOW_FLOOR_OF_MEAN * getMeanValue(luma);
  return mapPixels(luma, value => Math.log(value + floor));
}

/** Red against blue. Dividing each by its mean cancels the color of the light. */
function computeColorBalance({ red, blue }) {
  const redMean = 1 + getMeanValue(red);
  const blueMean = 1 + getMeanValue(blue);
  return mapPixels(red, (value, index) => {
    const relativeRed = value / redMean;
    const relativeBlue = blue.values[index] / blueMean;
    return (
      (relativeRed - relativeBlue) / (relativeRed + relativeBlue + COLOR_FLOOR)
    );
  });
}

/**
 * `axial` is positive on vertical edges and negative on horizontal ones, and
 * `diagonal` separates the two diagonals likewise. Neither exceeds `strength`.
 */
function computeEdges(brightness) {
  const gradientX = applyKernel(brightness, GRADIENT_KERNEL, 'x');
  const gradientY = applyKernel(brightness, GRADIENT_KERNEL, 'y').values;
  const strength = mapPixels(gradientX, (x, index) =>
    Math.sqrt(x ** 2 + gradientY[index] ** 2),
  );
  const mapEdges = getValue =>
    mapPixels(strength, (length, index) =>
      length === 0
        ? 0
        : getValue(gradientX.values[index], gradientY[index]) / length,
    );
  return {
    strength,
    axial: mapEdges((x, y) => x * x - y * y),
    diagonal: mapEdges((x, y) => 2 * x * y),
  };
}

function blurImage(image) {
  return BLUR_AXES.reduce(
    (blurred, axis) => applyKernel(blurred, BLUR_KERNEL, axis),
    image,
  );
}

/**
 * Maps an RGBA image's brightness, texture, edge directions and color. Coarse
 * detail from several maps separates places as well as fine detail from one,
 * and changes less when the camera moves.
 *
 * @returns GrayImages, each with the count and the `influence` of the terms that
 *   it contributes to the hash. The counts must total at most 64.
 */
export function computeFeatureMaps(image) {
  const channels = splitChannels(image);
  const brightness = computeBrightness(computeLuma(channels));
  const edges = computeEdges(brightness);
  const edgeDensity = blurImage(edges.strength);
  const texture = mapPixels(edgeDensity, density =>
    Math.log(density + TEXTURE_FLOOR),
  );
  const averageDirection = direction =>
    mapPixels(
      blurImage(direction),
      (value, index) => value / (edgeDensity.values[index] + DIRECTION_FLOOR),
    );
  return [
    { ...blurImage(brightness), termCount: 19, influence: 1 },
    { ...texture, termCount: 14, influence: 1 },
    { ...averageDirection(edges.axial), termCount: 10, influence: 1 },
    { ...averageDirection(edges.diagonal), termCount: 7, influence: 1 },
    // Color is the least reliable map in dim light.
    {
      ...blurImage(computeColorBalance(channels)),
      termCount: 10,
      influence: 0.8,
    },
  ];
}

/**
 * Returns why an RGBA image cannot serve as a spot.
 *
 * @returns {'dark' | 'featureless' | null}
 */
export function findSpotDefect(image) {
  const luma = computeLuma(splitChannels(image));
  if (getMeanValue(luma) < MIN_SPOT_MEAN_LUMA) {
    return 'dark';
  }
  const { values } = computeEdges(computeBrightness(luma)).strength;
  const edgeCount = values.filter(value => value >= MIN_EDGE_STRENGTH).length;
  return edgeCount < MIN_SPOT_EDGE_FRACTION * values.length
    ? 'featureless'
    : null;
}
