import { createBlobPath, createEllipsePath, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { strokePath } from '../svg.js';

/** A scoop of ice cream with a ragged base, about 64 units across. */
export const drawFrozenScoop = (context, { ramp = '#fdf0c6' }) => [
  drawSolid(context, createBlobPath(context.random, 32, 32, { jitter: 0.11, vertexCount: 30 }), ramp, { bevel: 3 }),
  drawSolid(context, createEllipsePath(26, 26, [-1, -2]), ramp, {
    elevation: 1.5,
    bevel: 5,
    details: strokePath('M-16 -10q8 -9 19 -8M-18 2q5 -5 11 -6M2 -7q8 -1 13 3M-8 9q9 -5 18 -2', getRamp(ramp)[2], 1.1, 0.7),
  }),
];

/** A soft-serve cone from the side, about 100 by 240 units. */
export const drawSoftServeCone = (context, { ramp = 'ivory' }) => [
  drawSolid(context, 'M-41 4H41L5 116Q0 124 -5 116Z', '#e8b260', {
    elevation: 5,
    bevel: 7,
    details: strokePath(
      mapRange(12, (index) => `M-50 ${index * 17 - 60}l100 80M50 ${index * 17 - 60}l-100 80`),
      '#b0722a',
      1.5,
      0.7,
    ),
  }),
  [
    'M-40 -24C-62 -12 -54 16 -26 17C4 20 40 16 50 0C58 -14 48 -30 36 -34Z',
    'M-30 -52C-52 -42 -48 -16 -24 -16C4 -16 34 -24 41 -38C45 -50 36 -60 26 -62Z',
    'M-18 -78C-38 -70 -38 -46 -16 -46C4 -46 24 -54 29 -66C32 -76 24 -84 16 -86Z',
    'M8 -120C4 -102 -22 -100 -22 -84C-22 -68 10 -74 18 -86C24 -96 20 -112 8 -120Z',
  ].map((path) => drawSolid(context, path, ramp, { elevation: 2, bevel: 7 })),
];

/** An ice pop with the stick downward, about 48 by 128 units. */
export const drawIcePop = (context, { ramp }) => [
  drawStrands(context, 'M0 24V60', 'birch', 10),
  drawSolid(context, 'M-22 -42C-22 -70 22 -70 22 -42L24 24Q24 31 17 31H-17Q-24 31 -24 24Z', ramp, { elevation: 4, bevel: 4 }),
  strokePath('M-8 -40V16M8 -40V16', getRamp(ramp)[2], 4.5, 0.55),
  strokePath('M-16 -30V-42Q-15 -52 -8 -55', HIGHLIGHT_COLOR, 2.6, 0.65),
];

/** A mound of shaved ice in a footed bowl, from the side, about 200 by 210 units. The summit is at (0, -90). */
export const drawSnowIceBowl = (context, { ramp = 'ivory', bowlRamp = 'brass' }) => [
  drawSolid(context, createEllipsePath(48, 12, [0, 100]), bowlRamp, { elevation: 4, bevel: 3 }),
  drawSolid(context, createEllipsePath(100, 22, [0, 18]), bowlRamp, { elevation: 0 }),
  drawSolid(context, createBlobPath(context.random, 88, 84, { center: [0, -4], jitter: 0.035, vertexCount: 44 }), ramp, {
    elevation: 0,
    bevel: 9,
    details: drawSpeckles(context, { count: 130, spread: [84], color: getRamp(ramp)[2], width: 1.6, length: 5 }),
  }),
  drawSolid(context, 'M-100 18C-80 50 80 50 100 18C98 122 -98 122 -100 18Z', bowlRamp, { elevation: 2, bevel: 9 }),
  strokePath('M-80 50Q-70 74 -46 83', '#fffdf4', 4, 0.6),
];
