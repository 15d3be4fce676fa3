/** @typedef {{ width: number, height: number, values: Float64Array }} GrayImage Row-major. */

const RGBA_CHANNEL_COUNT = 4;

/** Converts RGBA to Rec. 601 luma from 0 to 255. */
export function convertToGray({ width, height, data }) {
  if (!(
    width > 1 &&
    height > 1 &&
    data.length === width * height * RGBA_CHANNEL_COUNT
  )) {
    throw new RangeError(
      `image must be RGBA and at least 2x2: got ${width}x${height} with ${data.length} bytes`,
    );
  }
  const values = new Float64Array(width * height);
  for (let index = 0; index < values.length; index++) {
    const offset = index * RGBA_CHANNEL_COUNT;
    values[index] =
      0.299 * data[offset] +
      0.587 * data[offset + 1] +
      0.114 * data[offset + 2];
  }
  return { width, height, values };
}

export function mapPixels(image, getValue) {
  return { ...image, values: image.values.map(getValue) };
}

export function getMeanValue({ values }) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Applies a three-tap `kernel` along `axis` ('x' or 'y'), repeating the border pixels. */
export function applyKernel(
  { width, height, values },
  [before, center, after],
  axis,
) {
  const [lineCount, lineStride, lineLength, stride] =
    axis === 'x' ? [height, width, width, 1] : [width, 1, height, width];
  const filtered = new Float64Array(values.length);
  for (let line = 0; line < lineCount; line++) {
    const first = line * lineStride;
    const last = first + (lineLength - 1) * stride;
    for (let index = first; index <= last; index += stride) {
      filtered[index] =
        before * values[index > first ? index - stride : index] +
        center * values[index] +
        after * values[index < last ? index + stride : index];
    }
  }
  return { width, height, values: filtered };
}

/** Interpolates bilinearly, repeating the border pixels outside the image. */
function samplePixel({ width, height, values }, x, y) {
  const clampedX = Math.min(Math.max(x, 0), width - 1);
  const clampedY = Math.min(Math.max(y, 0), height - 1);
  const left = Math.min(Math.floor(clampedX), width - 2);
  const top = Math.min(Math.floor(clampedY), height - 2);
  const weightX = clampedX - left;
  const weightY = clampedY - top;
  const upper = top * width + left;
  const lower = upper + width;
  const upperValue =
    values[upper] * (1 - weightX) + values[upper + 1] * weightX;
  const lowerValue =
    values[lower] * (1 - weightX) + values[lower + 1] * weightX;
  return upperValue * (1 - weightY) + lowerValue * weightY;
}

/**
 * Samples a centered, rotated grid of `size` by `size` cells, each of which
 * spans `cellFraction` of the image's width and height.
 */
export function sampleGrid(image, { size, cellFraction, rotationDegrees }) {
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  const values = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    const offsetY = (row - (size - 1) / 2) * cellFraction * image.height;
    for (let column = 0; column < size; column++) {
      const offsetX = (column - (size - 1) / 2) * cellFraction * image.width;
      values[row * size + column] = samplePixel(
        image,
        (image.width - 1) / 2 + offsetX * cosine - offsetY * sine,
        (image.height - 1) / 2 + offsetX * sine + offsetY * cosine,
      );
    }
  }
  return { width: size, height: size, values };
}
