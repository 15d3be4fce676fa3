import { SCENE_HEIGHT, SCENE_WIDTH } from './shapes.js';

const IMAGE_WIDTH = 48;
const IMAGE_HEIGHT = 64;
const PIXEL_SIZE = SCENE_HEIGHT / IMAGE_HEIGHT;
const SUBPIXEL_OFFSETS = [0.25, 0.75];
const OPAQUE = 255;

/** Returns the x of every edge that crosses the horizontal line at `y`. */
function findEdgeCrossings(points, y) {
  return points.flatMap(([startX, startY], index) => {
    const [endX, endY] = points[(index + 1) % points.length];
    const fraction = (y - startY) / (endY - startY);
    const isCrossing =
      Math.min(startY, endY) <= y && y < Math.max(startY, endY);
    return isCrossing ? [startX + fraction * (endX - startX)] : [];
  });
}

/** Returns a function from x to the color of the topmost shape at (x, `y`), by the even-odd rule. */
function createScanline(shapes, y) {
  const layers = shapes
    .map(({ color, points }) => ({
      color,
      edges: findEdgeCrossings(points, y),
    }))
    .filter(({ edges }) => edges.length > 0);
  return x =>
    layers.findLast(
      ({ edges }) => edges.filter(edgeX => edgeX < x).length % 2 === 1,
    ).color;
}

/** Rasterizes `shapes`, which must cover the frame, to RGBA with 64 px on the long side. */
export function renderPixels(shapes) {
  const sums = new Float64Array(IMAGE_WIDTH * IMAGE_HEIGHT * 4);
  for (let row = 0; row < IMAGE_HEIGHT; row++) {
    for (const offsetY of SUBPIXEL_OFFSETS) {
      const getColor = createScanline(shapes, (row + offsetY) * PIXEL_SIZE);
      for (let column = 0; column < IMAGE_WIDTH; column++) {
        for (const offsetX of SUBPIXEL_OFFSETS) {
          const color = getColor((column + offsetX) * PIXEL_SIZE);
          [...color, OPAQUE].forEach((value, channel) => {
            sums[(row * IMAGE_WIDTH + column) * 4 + channel] += value;
          });
        }
      }
    }
  }
  const data = Uint8ClampedArray.from(
    sums,
    sum => sum / SUBPIXEL_OFFSETS.length ** 2,
  );
  return { width: IMAGE_WIDTH, height: IMAGE_HEIGHT, data };
}

/** Returns `shapes` as an SVG data URI. `name` makes the URIs of equal images distinct. */
export function renderDataUri(shapes, name) {
  const polygons = shapes.map(({ color, points }) => {
    const coordinates = points.flat().map(value => value.toFixed(1));
    return `<polygon fill="rgb(${color})" points="${coordinates}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">${polygons.join('')}</svg>`;
  return `data:image/svg+xml;name=${encodeURIComponent(name)};base64,${btoa(svg)}`;
}
