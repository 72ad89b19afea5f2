import { createEllipsePath, createRectanglePath } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawSolid } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

/** A bottle from the side, 64 by 208 units. Its label is centered at (0, 42). */
export const drawLabeledBottle = (context, { ramp, capRamp = 'brass' }) => [
  drawSolid(context, 'M-12 -92H12L15 -54C18 -34 32 -30 32 -8V92Q32 104 18 104H-18Q-32 104 -32 92V-8C-32 -30 -18 -34 -15 -54Z', ramp, {
    elevation: 5,
    bevel: 7,
    details: [fillPath('M-34 8Q0 16 34 8V72Q0 80 -34 72Z', '#fff8e6'), strokePath('M-34 14Q0 22 34 14M-34 66Q0 74 34 66', getRamp(capRamp)[1], 2)],
  }),
  strokePath('M-6 -76L-8 -52C-11 -32 -22 -28 -23 -4', HIGHLIGHT_COLOR, 4, 0.5),
  translateGroup([0, -94], drawSolid(context, createRectanglePath(29, 20, 4), capRamp, { elevation: 1.5, bevel: 3 })),
];

/** A jar from the side, 84 by 104 units. Its label is centered at (0, 10). */
export const drawLabeledJar = (context, { ramp, lidRamp = 'brass' }) => [
  drawSolid(context, 'M-32 -38H32Q42 -30 42 -18V38Q42 52 26 52H-26Q-42 52 -42 38V-18Q-42 -30 -32 -38Z', ramp, { elevation: 5, bevel: 7 }),
  drawSolid(context, createEllipsePath(26, 24, [0, 10]), 'ivory', { elevation: 0 }),
  strokePath('M-34 -18V30', HIGHLIGHT_COLOR, 4, 0.5),
  translateGroup([0, -44], drawSolid(context, createRectanglePath(74, 17, 4), lidRamp, { elevation: 2, bevel: 3 })),
];

/** A wedge of cheese with holes, from the side, about 112 by 84 units. */
export const drawHoledCheese = (context) => [
  drawSolid(context, 'M-56 0L56 -12V32L-56 42Z', '#fbc845', {
    elevation: 4,
    details: [
      [-36, 20, 7],
      [-8, 30, 5],
      [8, 8, 8],
      [38, 18, 6],
      [26, 35, 5],
      [-18, 7, 3],
    ].map(([x, y, radius]) => drawSolid(context, createEllipsePath(radius, radius, [x, y]), '#f0b030', { elevation: 0, bevel: -2.5 })),
  }),
  drawSolid(context, 'M-56 0L20 -42Q50 -36 56 -12Z', '#ffe07a', {
    elevation: 0,
    details: fillPath([createEllipsePath(7, 3.6, [20, -26]), createEllipsePath(5, 2.6, [-10, -14]), createEllipsePath(4, 2, [38, -18])], '#f0b838'),
  }),
];

/** A heart of poured milk foam, about 100 units across, whose rings have the drink's `color`. */
export function drawFoamHeart(context, { color }) {
  const path = 'M0 -26C20 -56 58 -34 48 0C42 22 14 34 0 52C-14 34 -42 22 -48 0C-58 -34 -20 -56 0 -26Z';
  return [
    strokePath(path, '#fff6e2', 7, 0.35),
    fillPath(path, '#fff8ea'),
    [0.76, 0.5].map((scale) => context.transformGroup([0, (scale - 1) * 14, 0, scale], () => strokePath(path, color, 2.6 / scale, 0.55))),
    strokePath('M0 -26V48', color, 1.8, 0.6),
  ];
}
