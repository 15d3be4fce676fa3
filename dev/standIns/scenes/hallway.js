import {
  createDome,
  createEllipse,
  createPolygon,
  createRectangle,
} from './shapes.js';

const ROOM = [
  createRectangle('#C5D2DA', [-200, -200, 700, 800]),
  createPolygon('#EEF1F2', '-110,-200 410,-200 215,80 85,80'),
  createRectangle('#DDE5E9', [85, 80, 130, 200]),
  createPolygon('#A8774A', '85,280 215,280 440,600 -140,600'),
  createPolygon('#8E3B3B', '120,292 180,292 232,420 68,420'),
  createPolygon('#C9683F', '126,299 174,299 216,420 84,420'),
];

const DOOR = [
  createRectangle('#FFFFFF', [108, 116, 84, 164]),
  createRectangle('#0A3D62', [114, 122, 72, 158]),
  createDome('#FFE2AE', [150, 164], [24, 28]),
  createRectangle('#14507A', [126, 178, 48, 88], 3),
  createEllipse('#E9B04F', [180, 210], [3, 3]),
];

const FURNISHINGS = [
  createRectangle('#2B2F36', [149, -200, 2, 244]),
  createEllipse('#FFF3C9', [150, 64], [8, 8]),
  createDome('#E9B04F', [150, 64], [26, 22]),
  createPolygon('#6B4A32', '18,104 64,128 64,204 18,212'),
  createPolygon('#FFF8EA', '23,113 60,132 60,200 23,206'),
  createPolygon('#5E9E8C', '23,184 38,156 60,186 60,200 23,206'),
  createEllipse('#3F7F5B', [232, 252], [12, 38]),
  createEllipse('#3F7F5B', [260, 256], [12, 34]),
  createEllipse('#58A172', [246, 238], [13, 52]),
  createPolygon('#FFF8EA', '222,282 270,282 263,338 229,338'),
];

export const HALLWAY = [ROOM, DOOR, FURNISHINGS].flat();
