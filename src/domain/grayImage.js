/** @typedef {{ width: number, height: number, values: Float64Array }} GrayImage Row-major. */

const RGBA_CHANNEL_COUNT = 4;

/** Splits an RGBA image into one GrayImage for each color. */
export function splitChannels({ width, height, data }) {
  const pixelCount = width * height;
  if (
    width < 2 ||
    height < 2 ||
    data.length !== pixelCount * RGBA_CHANNEL_COUNT
  ) {
    throw new RangeError(
      `image must be RGBA and at least 2x2: got ${width}x${height} with ${data.length} bytes`,
    );
  }
  const [red, green, blue] = [0, 1, 2].map(channel => {
    const values = new Float64Array(pixelCount);
    for (let index = 0; index < pixelCount; index++) {
      values[index] = data[index * RGBA_CHANNEL_COUNT + channel];
    }
    return { width, height, values };
  });
  return { red, green, blue };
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
