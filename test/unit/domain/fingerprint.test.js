import fc from 'fast-check';
import { SCENES } from '../../../dev/standIns/scenes/index.js';
import { renderPixels } from '../../../dev/standIns/scenes/render.js';
import { transformShapes } from '../../../dev/standIns/scenes/shapes.js';
import {
  findSpotDefect,
  fingerprint,
  matchesSpot,
  retakeFingerprints,
} from '../../../src/domain/fingerprint.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 12 };
const KETTLE = renderPixels(SCENES.kettle);
const KETTLE_HASH = fingerprint(KETTLE);

const generateNumber = (min, max) =>
  fc.noBias(fc.nat(100)).map(percent => min + ((max - min) * percent) / 100);
const handHeldChange = fc.record({
  shift: fc.tuple(generateNumber(-24, 24), generateNumber(-32, 32)),
  scale: generateNumber(0.9, 1.1),
  rotationDegrees: generateNumber(-2, 2),
});

function renderScene(sceneId, change = {}) {
  return renderPixels(transformShapes(SCENES[sceneId], change));
}

function createGrayImage(getLuma, { width = 48, height = 64 } = {}) {
  const data = Uint8ClampedArray.from(
    { length: width * height * 4 },
    (_, offset) => {
      const index = Math.floor(offset / 4);
      return getLuma(index % width, Math.floor(index / width));
    },
  );
  return { width, height, data };
}

function flipLowBits(hash, bitCount) {
  const mask = (1n << BigInt(bitCount)) - 1n;
  return (BigInt(`0x${hash}`) ^ mask).toString(16).padStart(16, '0');
}

describe('fingerprint', () => {
  test('the hash of a fixed image never changes, because spots persist it', () => {
    const image = createGrayImage(
      (x, y) => ((x * x + 3 * x * y + 40 * y) / 16) % 256,
    );
    const tinted = image.data.map((value, offset) =>
      offset % 4 === 0 ? 255 - value : value,
    );

    expect(fingerprint({ ...image, data: tinted })).toBe('2ff22fd84715705c');
  });

  test('any image of any aspect ratio gives 16 hexadecimal digits', () => {
    const side = fc.integer({ min: 2, max: 64 });
    fc.assert(
      fc.property(side, side, fc.nat(255), (width, height, factor) => {
        const image = createGrayImage((x, y) => (x * y * factor) % 256, {
          width,
          height,
        });
        expect(fingerprint(image)).toMatch(/^[0-9a-f]{16}$/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("an image's retake fingerprints include its own", () => {
    expect(retakeFingerprints(KETTLE)).toContain(KETTLE_HASH);
  });

  test.each([
    ['RGB data', { width: 4, height: 4, data: new Uint8Array(48) }],
    ['an empty image', { width: 0, height: 0, data: new Uint8Array(0) }],
  ])('%s is rejected', (_, image) => {
    expect(() => fingerprint(image)).toThrow('image must be RGBA');
  });
});

describe('matchesSpot', () => {
  test.each([
    ['kettle', true],
    ['kettleRetake', true],
    ['hallway', false],
    ['dark', false],
    ['blankWall', false],
  ])('the scene %s against the kettle gives %s', (sceneId, expected) => {
    expect(matchesSpot(KETTLE_HASH, renderScene(sceneId))).toBe(expected);
  });

  test.each([
    ['at a tenth of the exposure', { gains: [0.1, 0.1, 0.1] }],
    ['under a warm lamp', { gains: [1, 0.75, 0.45] }],
    ['from closer', { scale: 1.25 }],
    ['from farther away', { scale: 0.8 }],
    ['15% off center', { shift: [45, 0] }],
    ['tilted by 8 degrees', { rotationDegrees: -8 }],
  ])('a retake %s matches', (_, change) => {
    expect(matchesSpot(KETTLE_HASH, renderScene('kettle', change))).toBe(true);
  });

  test.each([
    ['kettle', true],
    ['hallway', false],
  ])('hand-held photos of the %s give %s', (sceneId, expected) => {
    fc.assert(
      fc.property(handHeldChange, change => {
        expect(matchesSpot(KETTLE_HASH, renderScene(sceneId, change))).toBe(
          expected,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    [12, true],
    [13, false],
  ])('a distance of %i bits gives %s', (distance, expected) => {
    // All crops of a black image have the same hash.
    const image = createGrayImage(() => 0);

    expect(matchesSpot(flipLowBits(fingerprint(image), distance), image)).toBe(
      expected,
    );
  });
});

describe('findSpotDefect', () => {
  test.each([
    ['kettle', null],
    ['hallway', null],
    ['dark', 'dark'],
    ['blankWall', 'featureless'],
  ])('the scene %s gives %s', (sceneId, expected) => {
    expect(findSpotDefect(renderScene(sceneId))).toBe(expected);
  });

  test('a dim room is accepted', () => {
    expect(
      findSpotDefect(renderScene('kettle', { gains: [0.25, 0.25, 0.25] })),
    ).toBeNull();
  });

  test('an unevenly lit wall with sensor noise is featureless', () => {
    const image = createGrayImage(
      (x, y) => 90 + x + y + ((x * 7 + y * 13) % 5),
    );

    expect(findSpotDefect(image)).toBe('featureless');
  });
});
