import {
  createArch,
  createDome,
  createEllipse,
  createPolygon,
  createRectangle,
} from './shapes.js';

const WALL = [
  createRectangle('#F3E7D3', [-200, -200, 700, 800]),
  createRectangle('#DCE9E4', [-200, 186, 700, 110]),
  ...[186, 214, 242, 270].map(y =>
    createRectangle('#F4F8F5', [-200, y, 700, 2]),
  ),
];

const WINDOW = [
  createRectangle('#FFFFFF', [22, 26, 128, 140], 6),
  createRectangle('#9AD3E6', [30, 34, 112, 124]),
  createRectangle('#CDE4DF', [30, 84, 112, 74]),
  createRectangle('#FFE2AE', [30, 110, 112, 48]),
  createDome('#FFB84D', [110, 144], [24, 24]),
  createPolygon('#5E9E8C', '30,132 58,122 96,142 142,136 142,158 30,158'),
  createRectangle('#FFFFFF', [84, 30, 4, 132]),
  createRectangle('#FFFFFF', [26, 82, 120, 4]),
  createRectangle('#D9C7A8', [16, 164, 140, 7], 3),
];

const SHELF = [
  createEllipse('#3F7F5B', [190, 72], [9, 18]),
  createEllipse('#3F7F5B', [212, 74], [9, 16]),
  createEllipse('#58A172', [201, 64], [10, 25]),
  createPolygon('#C9683F', '182,86 220,86 215,120 187,120'),
  createRectangle('#E9B04F', [234, 78, 30, 42], 6),
  createRectangle('#6B4A32', [237, 71, 24, 8], 2),
  createRectangle('#FFF8EA', [239, 92, 20, 15], 2),
  createRectangle('#0A3D62', [272, 90, 24, 30], 5),
  createRectangle('#8A5F3D', [170, 120, 150, 9], 3),
];

const COUNTER = [
  createRectangle('#16455F', [-200, 330, 700, 270]),
  ...[-130, 14, 158, 302].flatMap(x => [
    createRectangle('#1D5674', [x, 352, 130, 160], 5),
    createRectangle('#E9B04F', [x + 43, 366, 44, 6], 3),
  ]),
  createRectangle('#D9A86C', [-200, 290, 700, 38]),
  createRectangle('#B5834C', [-200, 326, 700, 13]),
];

const KETTLE = [
  createEllipse('#B98A52', [134, 308], [74, 8]),
  createArch('#2B2F36', [130, 236], [47, 78], 9),
  createPolygon('#B93A2C', '172,284 166,254 204,218 218,222'),
  createDome('#D94A38', [130, 300], [66, 96]),
  createEllipse('#F08C78', [96, 256], [6, 20]),
  createDome('#B93A2C', [130, 214], [30, 13]),
  createEllipse('#2B2F36', [130, 197], [8, 7]),
  createRectangle('#2B2F36', [61, 297, 138, 11], 5),
];

const MUG = [
  createEllipse('#B98A52', [246, 313], [28, 5]),
  createEllipse('#0B7A8C', [266, 278], [14, 12]),
  createEllipse('#DCE9E4', [267, 278], [8, 6]),
  createRectangle('#0B7A8C', [222, 258, 44, 55], 8),
  createRectangle('#FFF8EA', [222, 272, 44, 6]),
];

export const KITCHEN = [WALL, WINDOW, SHELF, COUNTER, KETTLE, MUG].flat();
