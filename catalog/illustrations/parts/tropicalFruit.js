import { createEllipsePath, createRectanglePath, createSegmentPath, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawHighlight, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

const PEAR_OUTLINE_PATH = 'M0 -52C18 -52 20 -28 29 -10C46 24 28 52 0 52S-46 24 -29 -10C-20 -28 -18 -52 0 -52Z';

/** A cored slice of pineapple, 76 units across. */
export function drawPineappleRing(context) {
  const fiberPaths = mapRange(30, (index) =>
    createSegmentPath(getPolarPoint((index / 30) * TAU, context.random(22, 28)), (index / 30) * TAU, context.random(8, 16)),
  );
  // The inner circle runs clockwise, so the nonzero fill rule leaves it open.
  return drawSolid(context, `${createEllipsePath(38)}M-11 0a11 11 0 1 1 22 0a11 11 0 1 1 -22 0Z`, 'lemon', {
    elevation: 3,
    bevel: 4,
    details: strokePath(fiberPaths, '#eab218', 1, 0.7),
  });
}

/** A mango half cut into cubes on its skin, about 92 by 120 units. */
export const drawScoredMango = (context) => [
  drawSolid(context, createEllipsePath(46, 60), '#ee6a2c', { elevation: 4 }),
  fillPath(createEllipsePath(43, 57), '#f39a12'),
  [2, 4, 4, 4, 2].map((columnCount, rowIndex) =>
    mapRange(columnCount, (columnIndex) => {
      const [column, row] = [columnIndex - (columnCount - 1) / 2, rowIndex - 2];
      return context.transformGroup([column * (22 - Math.abs(row)), row * (23 - Math.abs(column)), column * row * 7], (cubeContext) => [
        drawSolid(cubeContext, createRectanglePath(19, 20, 4), '#ffc02e', { bevel: 3, elevation: 2 }),
        drawHighlight(cubeContext, 7, 1.4, { opacity: 0.6 }),
      ]);
    }),
  ),
];

/** The cut face of a dragon fruit, about 96 by 116 units. */
export const drawDragonFruitHalf = (context) => [
  [
    [0, -44, 0],
    [-22, -34, -24],
    [22, -34, 24],
    [-34, -8, -38],
    [34, -8, 38],
    [-32, 20, -58],
    [32, 20, 58],
  ].map((transform) =>
    context.transformGroup(transform, (bractContext) =>
      drawSolid(bractContext, 'M-9 6Q-7 -10 0 -21Q7 -10 9 6Z', '#e8337c', {
        fill: context.addLinearGradient(['#8fc944', '#d9c860', '#e8337c', '#e8337c'], [0, 1]),
      }),
    ),
  ),
  drawSolid(context, createEllipsePath(38, 48), '#e8337c', { elevation: 3 }),
  fillPath(
    createEllipsePath(32, 42),
    context.addRadialGradient([
      [0.88, '#fffdf8'],
      [1, '#f9bcd6'],
    ]),
  ),
  drawSpeckles(context, { count: 70, spread: [27, 37], color: '#33262b', width: 1.4, length: 0.6 }),
];

/** The cut face of a pear-shaped fruit, about 72 by 104 units: an avocado, or a papaya if `hasSeeds`. */
export const drawPearShapedHalf = (context, { ramp = '#b9d957', centerColor = '#f7f2a4', skinRamp = '#3d6428', hasPit = false, hasSeeds = false }) => [
  drawSolid(context, PEAR_OUTLINE_PATH, skinRamp, {
    elevation: 4,
    fill: context.addRadialGradient([
      [0.5, centerColor],
      [1, getRamp(ramp)[1]],
    ]),
    details: [strokePath(PEAR_OUTLINE_PATH, getRamp(ramp)[1], 13, 0.7), strokePath(PEAR_OUTLINE_PATH, getRamp(skinRamp)[1], 5)],
  }),
  translateGroup(
    [0, hasSeeds ? 8 : 16],
    [
      drawSolid(context, hasSeeds ? createEllipsePath(13, 28) : createEllipsePath(18, 20), hasPit ? '#a5622f' : centerColor, {
        elevation: hasPit ? 2 : 0,
        bevel: hasPit ? 4 : -4,
      }),
      hasPit && drawHighlight(context, 12, 2.6, { opacity: 0.55 }),
      hasSeeds && drawSpeckles(context, { count: 22, spread: [8, 22], color: '#54341f', width: 4.2, length: 0.2 }),
    ],
  ),
];
