import { createBlobPath, createClosedPath, createOpenPath, createRectanglePath, mapRange, scatterPoints } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath } from '../svg.js';
import { drawShreds } from './cuts.js';
import { drawRings } from './garnishes.js';
import { drawMince } from './meat.js';
import { drawDip } from './serving.js';

export const RAMPS = {
  turmeric: ['#ffe36e', '#f9c633', '#e5a01c', '#ad7010'],
  caramelSauce: ['#d9853a', '#b45a1e', '#8c3f12', '#642a0b'],
};

/** A square of banana leaf that lines a plate, `size` units across. */
export const drawBananaLeafLiner = (context, { size = 200 }) =>
  drawSolid(context, createRectanglePath(size, size, size * 0.2), 'herb', {
    elevation: 1.5,
    details: strokePath(
      mapRange(27, (index) => `M-130 ${index * 10 - 136}q130 2 260 14`),
      getRamp('herb')[2],
      1,
      0.45,
    ),
  });

/** A small dish of fish sauce with chili and garlic. */
export const drawNuocChamDip = (context, { radius = 42, bowlRamp }) => [
  drawDip(context, { radius, bowlRamp, ramp: '#eb9f3c' }),
  drawSpeckles(context, { count: 14, spread: [radius * 0.52], color: '#fff6dc', width: 2.6 }),
  drawRings(context, { count: 4, spread: [radius * 0.42], ramp: 'tomato' }),
];

/** A heap of bean sprouts, about 70 units across. */
export const drawSproutHeap = (context) =>
  drawShreds(context, { ramp: '#f3f5d6', tipRamp: 'noodle', count: 12, spread: [18], length: 36, width: 3.4, curl: 10, disorder: 0.8 });

/** Flakes of fried shallot over an ellipse of radii `spread`. */
export const drawFriedShallots = (context, { count = 14, spread = [20] }) =>
  ['fried', 'crumb'].map((ramp) => drawMince(context, { count, spread, ramp, size: 2.8 }));

/** A chopped piece of poached chicken with its yellow skin, about 36 by 68 units. */
export function drawPoachedChickenCut(context) {
  const createCutPath = (points) =>
    createClosedPath(
      points.map((point) => point.map((value) => value + context.random(-2.5, 2.5))),
      0.35,
    );
  const fiberPaths = mapRange(7, (index) => `M-4 ${index * 9 - 24}q10 -1 20 -7`);
  const skinRamp = '#f2c25c';
  // prettier-ignore
  const [meatPath, skinPath] = [[[-17, -31], [15, -35], [21, 0], [16, 33], [-17, 34]], [[-19, -33], [6, -35], [1, -10], [7, 12], [1, 34], [-19, 35]]].map(createCutPath);
  return [
    drawSolid(context, meatPath, '#fae0c4', { bevel: 3, details: strokePath(fiberPaths, '#dfb088', 1.1) }),
    drawSolid(context, skinPath, skinRamp, { elevation: 1, bevel: 3, details: strokePath('M-10 -22q-2 8 -1 16', HIGHLIGHT_COLOR, 2.4, 0.7) }),
  ];
}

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

/** A crosscut steak of river fish, about 76 by 96 units. */
export const drawRiverFishSteak = (context, { ramp = 'dough', skinColor = '#8f9498' }) => {
  const path = 'M0 -48C34 -46 46 4 32 42Q22 54 12 36Q0 16 -12 36Q-22 54 -32 42C-46 4 -34 -46 0 -48Z';
  const flakePaths = [1, -1].flatMap((sign) =>
    [10, 18, 26].map((radius) => `M${sign * 3} ${-14 - radius}q${sign * radius * 1.2} ${radius * 0.3} ${sign * radius} ${radius * 1.7}`),
  );
  return drawSolid(context, path, ramp, {
    elevation: 3,
    bevel: 4,
    details: [
      strokePath([...flakePaths, 'M0 -44V22'], getRamp(ramp)[2], 1.6),
      strokePath(path, skinColor, 9),
      strokePath('M0 0v1', getRamp('dough')[1], 9),
      strokePath('M-24 -14Q-21 -28 -12 -34', HIGHLIGHT_COLOR, 2.6, 0.6),
    ],
  });
};

/** One half of a folded turmeric crepe with its open edge downward, about 236 by 116 units. */
export function drawFoldedCrepe(context) {
  const edgePoints = mapRange(23, (index) => {
    const angle = (index / 22) * Math.PI;
    return [Math.cos(angle) * 118, Math.sin(angle) * (102 + context.random(-4, 4)) - 48];
  });
  const edgePath = createOpenPath(edgePoints);
  return drawSolid(context, `${edgePath}Q0 -72 118 -48Z`, 'turmeric', {
    elevation: 4,
    details: [
      strokePath(edgePath, '#dd8a1e', 20, 0.4),
      strokePath(edgePath, '#b9651a', 7, 0.6),
      drawBrowning(context, { count: 22, spread: [100, 54], radius: 14, color: '#d9761a', opacity: 0.55 }),
      drawSpeckles(context, { count: 110, spread: [112, 60], color: '#c47a18', width: 2.4, length: 0.3, opacity: 0.6 }),
      drawSpeckles(context, { count: 18, spread: [90, 44], color: '#5ea832', width: 3.4, length: 4 }),
    ],
  });
}

/** A translucent tapioca dumpling with a shrimp inside, about 72 by 42 units. */
export const drawTapiocaDumpling = (context) =>
  drawSolid(context, 'M-36 12C-34 -32 34 -32 36 12Q0 28 -36 12Z', '#f7e6cc', {
    bevel: 3,
    details: [
      strokePath('M-15 6Q0 -12 15 6', '#f79a5a', 20, 0.4),
      strokePath('M-15 6Q0 -12 15 6', '#ee6230', 11, 0.8),
      strokePath('M-10 -5l4 8M0 -8v10M10 -5l-4 8', '#fbd2ae', 1.4),
      strokePath('M-26 0Q-20 -13 -8 -15', '#ffffff', 3, 0.9),
    ],
  });

/** Crushed roasted peanuts over an ellipse of radii `spread`. */
export const drawPeanutCrumbs = (context, { count = 18, spread = [24] }) => drawMince(context, { count, spread, ramp: '#efc37c', size: 3.4 });
