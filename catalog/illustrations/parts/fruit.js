import { createEllipsePath, createSegmentPath, scatterPoints, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawStrands } from '../shading.js';
import { strokePath, translateGroup } from '../svg.js';

export const RAMPS = {
  berry: ['#ff7a6e', '#e8353a', '#bd1f2c', '#8a1420'],
  blueberry: ['#8390cf', '#505c9f', '#373f78', '#252a55'],
  banana: ['#fff09a', '#fbd743', '#e3b022', '#a87d16'],
};

/** A whole round fruit. `blushColor` adds a patch of a second color. */
export function drawRoundFruit(context, { ramp, radius = 50, blushColor, hasStem = true, hasLeaf = hasStem }) {
  const path = hasStem ? 'M0 -40C22 -58 54 -40 52 -4C50 30 28 54 0 48C-28 54 -50 30 -52 -4C-54 -40 -22 -58 0 -40Z' : createEllipsePath(50, 47);
  return context.transformGroup([0, 0, 0, radius / 50], (fruitContext) => [
    drawSolid(fruitContext, path, ramp, {
      elevation: 5,
      bevel: 7,
      details: blushColor && translateGroup([4, -30], drawBrowning(fruitContext, { count: 2, spread: [14, 6], radius: 32, color: blushColor, opacity: 0.6 })),
    }),
    drawHighlight(fruitContext, 37, 4.5, { opacity: 0.65, span: 0.3 }),
    hasStem && [strokePath('M-11 -33Q0 -26 11 -33', getRamp(ramp)[3], 1.5, 0.7), drawStrands(fruitContext, 'M0 -31Q-1 -46 5 -57', 'walnut', 3)],
    hasLeaf && drawSolid(fruitContext, 'M3 -44Q14 -66 38 -56Q26 -36 3 -44Z', 'herb', { details: strokePath('M5 -45L32 -55', '#c4e996', 1) }),
  ]);
}

/** A strawberry, about 36 by 46 units. */
export const drawStrawberry = (context, { hasCalyx = true }) => [
  drawSolid(context, 'M0 -18C14 -23 21 -12 18 0C15 12 7 23 0 23S-15 12 -18 0C-21 -12 -14 -23 0 -18Z', 'berry', {
    bevel: 3.5,
    details: strokePath(
      scatterPoints(context.random, 16, 14, 18).map((point) => createSegmentPath(point, TAU / 4, 1.2)),
      '#ffe6a0',
      1.2,
    ),
  }),
  hasCalyx && drawSolid(context, 'M0 -26L4 -21L14 -23L10 -17L14 -11L5 -13L0 -7L-5 -13L-14 -11L-10 -17L-14 -23L-4 -21Z', 'herb', { elevation: 1 }),
];

/** An unpeeled banana, about 150 by 70 units. */
export const drawBanana = (context) =>
  drawSolid(context, 'M-72 -8C-40 6 20 8 52 -28L58 -42L68 -37L63 -24C60 26 -30 58 -72 0Z', 'banana', {
    elevation: 4,
    bevel: 5,
    details: [
      strokePath('M-70 -4C-30 30 36 20 58 -26', getRamp('banana')[2], 1.4),
      strokePath('M58 -27L63 -38', '#a9bf45', 12, 0.7),
      strokePath('M-73 -8v8M58 -42l10 5', '#6b4520', 6),
    ],
  });

/** A crescent of avocado, about 70 by 28 units. */
export const drawAvocadoCrescent = (context) =>
  drawSolid(context, 'M-35 10C-30 -22 30 -22 35 10C20 0 -20 0 -35 10Z', 'lime', {
    elevation: 2,
    fill: context.addLinearGradient(['#5fa532', '#b9da5c', '#f3f2a2', '#f3f2a2'], [0, 1]),
  });

/** A sliced strawberry with its cut face upward, about 30 by 36 units. */
export const drawStrawberrySlice = (context) => [
  drawSolid(context, 'M0 -14C20 -24 20 6 0 20C-20 6 -20 -24 0 -14Z', 'berry', { fill: context.addRadialGradient(['#ffe3d8', '#fb7d72', '#e52f38']) }),
  strokePath('M0 -9V10M-3 -4l-6 -3M3 -4l6 -3M-3 3l-5 1M3 3l5 1', HIGHLIGHT_COLOR, 1.2, 0.8),
];
