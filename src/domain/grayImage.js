export function createLuminanceImage({ width, height, data }) {
  const values = new Float64Array(width * height).map(
    (_, index) =>
      0.299 * data[4 * index] +
      0.587 * data[4 * index + 1] +
      0.114 * data[4 * index + 2],
  );
  return { width, height, values };
}

function sampleBilinear({ width, height, values }, x, y) {
  const clampedX = Math.min(Math.max(x, 0), width - 1);
  const clampedY = Math.min(Math.max(y, 0), height - 1);
  const left = Math.min(Math.floor(clampedX), width - 2);
  const top = Math.min(Math.floor(clampedY), height - 2);
  const index = top * width + left;
  const upper = interpolate(values[index], values[index + 1], clampedX - left);
  const lower = interpolate(
    values[index + width],
    values[index + width + 1],
    clampedX - left,
  );
  return interpolate(upper, lower, clampedY - top);
}

function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function resampleImage(image, { size, cellFraction, rotationDegrees }) {
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  const values = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    const offsetY = (row - (size - 1) / 2) * cellFraction * image.height;
    for (let column = 0; column < size; column++) {
      const offsetX = (column - (size - 1) / 2) * cellFraction * image.width;
      values[row * size + column] = sampleBilinear(
        image,
        (image.width - 1) / 2 + offsetX * cosine - offsetY * sine,
        (image.height - 1) / 2 + offsetX * sine + offsetY * cosine,
      );
    }
  }
  return { width: size, height: size, values };
}
