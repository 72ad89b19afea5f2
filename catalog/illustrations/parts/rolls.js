import {
  createBlobPath,
  createClosedPath,
  createEllipsePath,
  createOpenPath,
  createRectanglePath,
  getPolarPoint,
  mapRange,
  scatterPoints,
  TAU,
} from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath } from '../svg.js';
import { drawSashimi } from './fishCuts.js';
import { drawNori, drawRuffledLeaf } from './leaves.js';
import { drawMince } from './meat.js';
import { drawRice } from './rice.js';
import { drawSlab } from './shapes.js';
import { drawShrimp } from './shellfish.js';

/** A rice ball with a band of nori, about 110 units wide. */
export function drawRiceBall(context, { ramp = 'ivory', fillingRamp }) {
  const path = createClosedPath(
    [
      [0, -72],
      [70, 48],
      [-70, 48],
    ],
    0.27,
  );
  const details = [
    drawSpeckles(context, { count: 80, spread: [58], color: getRamp(ramp)[2], width: 3.4, length: 4.5, opacity: 0.7 }),
    drawSpeckles(context, { count: 70, spread: [56], color: getRamp(ramp)[0], width: 3.6, length: 4.5 }),
    context.transformGroup([0, 40], drawNori),
  ];
  return [
    drawSolid(context, path, ramp, { elevation: 5, bevel: 6, details }),
    fillingRamp && context.transformGroup([0, -32], (fillingContext) => drawMince(fillingContext, { count: 9, spread: [11, 9], ramp: fillingRamp, size: 4.5 })),
  ];
}

/** The cut face of a roll, 60 units across, with one ramp for each of `fillings`. */
export function drawRollSlice(context, { fillings, wrapperRamp = 'seaweed' }) {
  const isSingle = fillings.length === 1;
  return [
    drawSolid(context, createBlobPath(context.random, 31, 31, { jitter: 0.02, vertexCount: 14 }), wrapperRamp, { elevation: 4 }),
    fillPath(createEllipsePath(26.5), '#fffaee'),
    drawSpeckles(context, { count: 36, spread: [23], color: '#e3d5b5', width: 2.2, length: 2.6 }),
    fillings.map((ramp, index) =>
      context.transformGroup([...getPolarPoint((index / fillings.length) * TAU, isSingle ? 0 : 8.5), index * 70, isSingle ? 1.8 : 1], (fillingContext) =>
        drawSolid(fillingContext, createRectanglePath(12, 12, 3), ramp, { elevation: 0 }),
      ),
    ),
  ];
}

/** A piece of nigiri, about 44 by 84 units. */
export const drawNigiri = (context, { ramp = 'salmon', stripeColor, hasNoriBand }) => [
  drawRice(context, { radii: [23, 34], grainSize: 4 }),
  context.transformGroup([-2, -1, 90, 1.25], (toppingContext) => drawSashimi(toppingContext, { ramp, stripeColor })),
  hasNoriBand && drawSolid(context, createRectanglePath(48, 14, 2), 'seaweed', { elevation: 1 }),
];

/** A translucent rice-paper roll, about 140 by 46 units. */
export function drawSummerRoll(context) {
  const path = createRectanglePath(140, 46, 21);
  const details = [
    [-44, 0, 44].map((x) => context.transformGroup([x, 16, 90, 0.8], (leafContext) => drawRuffledLeaf(leafContext, {}))),
    [-40, 0, 40].map((x) => context.transformGroup([x, -1, -90, 0.66], (shrimpContext) => drawShrimp(shrimpContext, {}))),
    fillPath(path, '#fffaf0', 0.26),
    strokePath(path, '#fffaf0', 9, 0.55),
    strokePath('M-52 -16h46m10 0h12', HIGHLIGHT_COLOR, 2.4, 0.9),
  ];
  return drawSolid(context, path, 'ivory', { elevation: 4, details });
}

/** A fried spring roll, about 112 by 34 units. */
export const drawSpringRoll = (context) => [
  drawSlab(context, { size: [112, 34], cornerRadius: 13, ramp: 'crumb', browning: 0.4 }),
  drawSpeckles(context, { count: 26, spread: [48, 12], color: '#ffe9ad', width: 2, opacity: 0.7 }),
  strokePath('M-24 -16Q-2 -4 12 16', getRamp('crumb')[3], 1.1, 0.7),
  strokePath('M-44 -9h16', HIGHLIGHT_COLOR, 2, 0.6),
];

/** A pouch of seasoned fried tofu stuffed with rice, about 60 by 104 units. */
export const drawInari = (context) =>
  drawSolid(context, 'M-24 -52Q0 -48 24 -52C35 -24 35 24 24 52Q0 48 -24 52C-35 24 -35 -24 -24 -52Z', '#d9923a', {
    elevation: 5,
    bevel: 7,
    details: [
      drawBrowning(context, { count: 6, spread: [24, 44], radius: 14, color: '#a8500f', opacity: 0.35 }),
      drawSpeckles(context, { count: 60, spread: [30, 52], color: '#a9601a', width: 1.2, length: 4, opacity: 0.5 }),
      strokePath('M-22 -50l9 13M22 -50l-9 13M-22 50l9 -13M22 50l-9 -13', '#8a4c13', 1.3, 0.7),
      strokePath('M-19 -26q-4 12 -3 26', HIGHLIGHT_COLOR, 2.6, 0.6),
    ],
  });

/** A roll of steamed rice sheet, about 140 by 42 units, whose filling shows through in `fillingColors`. */
export function drawRiceSheetRoll(context, { fillingColors = ['#c98a5a'] }) {
  const { random } = context;
  const wrinklePaths = mapRange(4, (index) => createOpenPath(mapRange(3, (row) => [index * 32 - 48 + random(-6, 6), row * 20 - 20])));
  const patches = scatterPoints(random, 22, 56, 10).map((center, index) =>
    fillPath(createBlobPath(random, 9, 6, { center, jitter: 0.3 }), fillingColors[index % fillingColors.length], 0.35),
  );
  return drawSolid(context, createRectanglePath(140, 42, 18), 'ivory', {
    elevation: 3,
    bevel: 5,
    details: [patches, strokePath(wrinklePaths, getRamp('ivory')[2], 1.5), strokePath('M-52 -12H10', '#ffffff', 3.5, 0.9)],
  });
}

/** A glossy roll wrapped in a leaf and grilled, about 84 by 32 units. */
export const drawLeafWrappedRoll = (context) => [
  drawSolid(context, createRectanglePath(84, 24, 11), 'beef'),
  drawSolid(context, createRectanglePath(70, 33, 11), '#45702c', {
    bevel: 5,
    details: [
      drawBrowning(context, { count: 4, spread: [26, 8], radius: 11, color: '#3a2a0c', opacity: 0.5 }),
      strokePath('M0 -17V17M0 10L-24 -12M0 10L24 -12M0 -3L-11 -15M0 -3L11 -15', '#9cc060', 1.1, 0.8),
      strokePath('M-24 -8h14', HIGHLIGHT_COLOR, 2.4, 0.5),
    ],
  }),
];
