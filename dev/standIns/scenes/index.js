import { HALLWAY } from './hallway.js';
import { KITCHEN } from './kitchen.js';
import { createRectangle, transformShapes } from './shapes.js';

/** The shapes of each scene that the camera stand-in can photograph. */
export const SCENES = {
  kettle: KITCHEN,
  kettleRetake: transformShapes(KITCHEN, {
    shift: [17, -14],
    scale: 1.07,
    rotationDegrees: 3,
    gains: [0.92, 0.85, 0.74],
  }),
  hallway: HALLWAY,
  dark: transformShapes(HALLWAY, { gains: [0.03, 0.04, 0.06] }),
  blankWall: [createRectangle('#E4DDD0', [-200, -200, 700, 800])],
};
