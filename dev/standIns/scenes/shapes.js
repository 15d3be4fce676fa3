/**
 * Every shape is a filled polygon, so one definition yields both SVG and pixels.
 *
 * @typedef {{ color: number[], points: number[][] }} Shape RGB and [x, y] vertices.
 */

export const SCENE_WIDTH = 300;
export const SCENE_HEIGHT = 400;

const ARC_STEP_DEGREES = 7.5;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

function traceArc([x, y], [radiusX, radiusY], startDegrees, endDegrees) {
  const length = (endDegrees - startDegrees) / ARC_STEP_DEGREES + 1;
  return Array.from({ length }, (_, index) => {
    const angle = toRadians(startDegrees + index * ARC_STEP_DEGREES);
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });
}

/** `coordinates` is in the format of SVG's `points` attribute: "x,y x,y". */
export function createPolygon(hexColor, coordinates) {
  const points = coordinates
    .split(' ')
    .map(pair => pair.split(',').map(Number));
  return createShape(hexColor, points);
}

function createShape(hexColor, points) {
  const color = hexColor.match(/\w\w/g).map(digits => parseInt(digits, 16));
  return { color, points };
}

export function createEllipse(hexColor, center, radii) {
  return createShape(hexColor, traceArc(center, radii, 0, 360));
}

/** The upper half of an ellipse. */
export function createDome(hexColor, center, radii) {
  return createShape(hexColor, traceArc(center, radii, 180, 360));
}

/** The outline of the upper half of an ellipse. */
export function createArch(hexColor, center, radii, thickness) {
  const innerRadii = radii.map(radius => radius - thickness);
  return createShape(hexColor, [
    ...traceArc(center, radii, 180, 360),
    ...traceArc(center, innerRadii, 180, 360).reverse(),
  ]);
}

export function createRectangle(hexColor, [x, y, width, height], radius = 0) {
  const cornerCenters = [
    [x + width - radius, y + height - radius],
    [x + radius, y + height - radius],
    [x + radius, y + radius],
    [x + width - radius, y + radius],
  ];
  const roundCorner = (center, index) =>
    traceArc(center, [radius, radius], 90 * index, 90 * (index + 1));
  return createShape(
    hexColor,
    radius === 0 ? cornerCenters : cornerCenters.flatMap(roundCorner),
  );
}

/** Moves the camera about the scene's center and multiplies each RGB channel by its gain. */
export function transformShapes(
  shapes,
  { shift = [0, 0], scale = 1, rotationDegrees = 0, gains = [1, 1, 1] },
) {
  const cosine = scale * Math.cos(toRadians(rotationDegrees));
  const sine = scale * Math.sin(toRadians(rotationDegrees));

  function transformPoint([x, y]) {
    const offsetX = x - SCENE_WIDTH / 2;
    const offsetY = y - SCENE_HEIGHT / 2;
    return [
      SCENE_WIDTH / 2 + shift[0] + offsetX * cosine - offsetY * sine,
      SCENE_HEIGHT / 2 + shift[1] + offsetX * sine + offsetY * cosine,
    ];
  }

  return shapes.map(({ color, points }) => ({
    color: color.map((value, channel) => Math.round(value * gains[channel])),
    points: points.map(transformPoint),
  }));
}
