import { createBlobPath, createClosedPath, createEllipsePath, createRectanglePath, getPolarPoint, mapRange, scatterPoints, TAU } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

/** A ridged potato chip, about 76 by 58 units. */
export const drawRidgedChip = (context) =>
  drawSolid(context, createBlobPath(context.random, 39, 30, { jitter: 0.13, vertexCount: 11 }), '#fad673', {
    bevel: 2.5,
    details: [
      drawBrowning(context, { count: 4, spread: [32, 24], radius: 14, color: '#e59a2a', opacity: 0.45 }),
      strokePath(
        mapRange(7, (index) => `M${index * 10 - 33} -32q9 32 0 64`),
        '#e3a738',
        2.6,
        0.45,
      ),
      drawSpeckles(context, { count: 6, spread: [28, 20], color: '#6f9a38' }),
    ],
  });

/** A popped kernel, about 34 units across. */
export const drawPoppedKernel = (context) => [
  mapRange(4, (index) =>
    drawSolid(
      context,
      createBlobPath(context.random, 10, 10, { jitter: 0.16, center: getPolarPoint((index / 4) * TAU + context.random(-0.4, 0.4), 8) }),
      index % 2 ? 'ivory' : '#fdeab0',
      { elevation: 1.5, bevel: 2.5 },
    ),
  ),
  drawSolid(context, createBlobPath(context.random, 8, 7), 'ivory', { elevation: 1, bevel: 2 }),
  drawBrowning(context, { count: 1, spread: [8], radius: 7, color: '#f0ae2c', opacity: 0.7 }),
];

/** A round, scalloped cracker, 60 units across. */
export function drawDockedCracker(context) {
  const path = createClosedPath(mapRange(36, (index) => getPolarPoint((index / 36) * TAU, index % 2 ? 28 : 32)));
  const holePaths = [[0, 0], ...mapRange(6, (index) => getPolarPoint((index / 6) * TAU, 15))].map((center) => createEllipsePath(1.6, 1.6, center));
  return drawSolid(context, path, '#f2c46c', {
    bevel: 2.5,
    details: [
      drawBrowning(context, { count: 6, spread: [20], radius: 10, color: '#d9862a', opacity: 0.45 }),
      fillPath(holePaths, '#a8661e'),
      drawSpeckles(context, { count: 14, spread: [24], color: '#ffffff', width: 1.1, length: 0.3 }),
    ],
  });
}

/** A chocolate bar of `columnCount` by `rowCount` squares, each 24 units wide. */
export const drawChocolateTablet = (context, { ramp = 'chocolate', columnCount = 1, rowCount = 1 }) => [
  drawSolid(context, createRectanglePath(columnCount * 24 + 2, rowCount * 24 + 2, 2), ramp, { elevation: 3, fill: getRamp(ramp)[2] }),
  mapRange(columnCount, (column) =>
    mapRange(rowCount, (row) =>
      translateGroup(
        [(column - (columnCount - 1) / 2) * 24, (row - (rowCount - 1) / 2) * 24],
        [
          fillPath('M-11 11V-11H11Z', getRamp(ramp)[0]),
          fillPath('M-11 11H11V-11Z', getRamp(ramp)[3], 0.7),
          fillPath(createRectanglePath(16, 16, 1), getRamp(ramp)[1]),
        ],
      ),
    ),
  ),
];

/** A gummy bear, about 26 by 40 units. */
export const drawGummyBear = (context, { ramp }) => [
  drawSolid(
    context,
    'M-4 -17H4C8 -24 16 -17 10 -13Q12 -7 8 -4C16 -5 16 4 10 4V9C18 14 12 24 3 18H-3C-12 24 -18 14 -10 9V4C-16 4 -16 -5 -8 -4Q-12 -7 -10 -13C-16 -17 -8 -24 -4 -17Z',
    ramp,
    { elevation: 2, bevel: 2 },
  ),
  fillPath([createEllipsePath(5, 7, [0, 6]), createEllipsePath(3.4, 2.4, [0, -7.5])], '#ffffff', 0.35),
  strokePath('M-4 -12v0.2M4 -12v0.2M0 -8.5v0.2', getRamp(ramp)[3], 1.6, 0.7),
];

/** A bar of pressed oats and fruit, 128 by 40 units. */
export const drawCerealBar = (context) =>
  drawSolid(context, createRectanglePath(128, 40, 6), '#cf9244', {
    elevation: 4,
    bevel: 4,
    details: scatterPoints(context.random, 120, 76, 24).map((point, index) =>
      context.transformGroup([...point, context.random(0, 360)], (grainContext) =>
        drawSolid(grainContext, createEllipsePath(5.4, 3.4), index % 12 ? ['#f3d79c', '#e5b466'][index % 2] : '#b8323c', { elevation: 0 }),
      ),
    ),
  });

/** A soy-glazed rice cracker, 72 units across. */
export const drawGlazedRiceCracker = (context, { hasNori = false }) => [
  drawSolid(context, createBlobPath(context.random, 37, 37, { jitter: 0.03, vertexCount: 18 }), '#d98c38', {
    bevel: 4,
    details: [
      drawBrowning(context, { count: 12, spread: [30], radius: 8, color: '#8a3f10', opacity: 0.55 }),
      drawHighlight(context, 4, 1.2, { centers: scatterPoints(context.random, 12, 29), opacity: 0.5, span: 0.7 }),
      hasNori && drawSolid(context, 'M-17 -10H17V40H-17Z', 'seaweed', { elevation: 1 }),
    ],
  }),
];
