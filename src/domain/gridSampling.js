/** Returns the four pixels around (x, y) and their weights, repeating the image's border. */
function locatePoint({ width, height }, x, y) {
  const clampedX = Math.min(Math.max(x, 0), width - 1);
  const clampedY = Math.min(Math.max(y, 0), height - 1);
  const left = Math.min(Math.floor(clampedX), width - 2);
  const top = Math.min(Math.floor(clampedY), height - 2);
  return {
    upperLeft: top * width + left,
    lowerLeft: (top + 1) * width + left,
    weightX: clampedX - left,
    weightY: clampedY - top,
  };
}

function interpolatePixel(values, { upperLeft, lowerLeft, weightX, weightY }) {
  const upper =
    values[upperLeft] * (1 - weightX) + values[upperLeft + 1] * weightX;
  const lower =
    values[lowerLeft] * (1 - weightX) + values[lowerLeft + 1] * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

function locateCells(image, { size, cellFraction, rotationDegrees }) {
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  const points = [];
  for (let row = 0; row < size; row++) {
    const offsetY = (row - (size - 1) / 2) * cellFraction * image.height;
    for (let column = 0; column < size; column++) {
      const offsetX = (column - (size - 1) / 2) * cellFraction * image.width;
      const x = (image.width - 1) / 2 + offsetX * cosine - offsetY * sine;
      const y = (image.height - 1) / 2 + offsetX * sine + offsetY * cosine;
      points.push(locatePoint(image, x, y));
    }
  }
  return points;
}

/**
 * Resamples equally sized `images` on one centered grid of `size` by `size`
 * cells, each of which spans `cellFraction` of the width and of the height.
 *
 * @param {{ size: number, cellFraction: number, rotationDegrees: number }} grid
 */
export function sampleGrids(images, grid) {
  const points = locateCells(images[0], grid);
  return images.map(image => ({
    ...image,
    width: grid.size,
    height: grid.size,
    values: points.map(point => interpolatePixel(image.values, point)),
  }));
}
