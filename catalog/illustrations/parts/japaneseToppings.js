import { createBlobPath, createClosedPath, createEllipsePath, createSegmentPath, getPolarPoint, mapRange, scatterPoints, TAU } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawSpeckles } from '../shading.js';
import { createElement, fillPath, strokePath } from '../svg.js';
import { drawShreds } from './cuts.js';
import { drawBlob } from './shapes.js';

/** A tuft of shredded nori, about 60 units across by default. */
export function drawShreddedNori({ random }, { count = 16, spread = [18] }) {
  const drawLayer = (color) => {
    const paths = scatterPoints(random, Math.ceil(count / 2), ...spread).map((point) => createSegmentPath(point, random(-1.5, -0.5), random(22, 32)));
    return [strokePath(paths, '#1b2c1c', 5), strokePath(paths, color, 3.6)];
  };
  return createElement('g', { 'stroke-linecap': 'butt' }, ['#2f4a2c', '#4a6b3c'].map(drawLayer));
}

/** Translucent bonito shavings over an ellipse of radii `spread`. */
export const drawKatsuobushi = (context, { count = 14, spread = [20] }) =>
  scatterPoints(context.random, count, ...spread).map((point, index) =>
    context.transformGroup([...point, context.random(0, 360)], () => {
      const path = createBlobPath(context.random, 12, 6, { jitter: 0.4, vertexCount: 9 });
      return [fillPath(path, index % 2 ? '#f3c9a2' : '#e5a97e', 0.92), strokePath(path, '#b87348', 0.7), strokePath('M-7 0Q0 -3 7 0', '#fde6cc', 1)];
    }),
  );

/** A heap of salmon roe over an ellipse of radii `spread`. */
export function drawIkura(context, { count = 22, spread = [22] }) {
  const centers = scatterPoints(context.random, count, ...spread);
  return [
    centers.map((center) => drawSolid(context, createEllipsePath(6.5, 6.5, center), '#f4571c', { elevation: 1 })),
    drawHighlight(context, 3.2, 1.8, { centers, opacity: 0.9 }),
  ];
}

/** A heap of red pickled ginger, about 46 units across. */
export const drawBeniShoga = (context) => drawShreds(context, { ramp: 'ginger', count: 24, spread: [13], length: 26, curl: 3 });

/** A slice of lotus root, 54 units across. */
export function drawRenkon(context, { ramp = 'dough' }) {
  const holePaths = [createEllipsePath(3), ...mapRange(8, (index) => createEllipsePath(4.6, 4.6, getPolarPoint((index / 8) * TAU, 15)))];
  return drawSolid(context, createBlobPath(context.random, 28, 27, { jitter: 0.04, vertexCount: 14 }), ramp, {
    bevel: 3,
    details: fillPath(holePaths, getRamp(ramp)[3], 0.85),
  });
}

/** A slice of pink-rimmed fish cake, 60 by 32 units. */
export const drawKamaboko = (context) =>
  drawSolid(context, 'M-30 14C-32 -28 32 -28 30 14Z', 'rose', { fill: '#fffaf0', details: strokePath('M-30 14C-32 -28 32 -28 30 14', '#f5809f', 11) });

/** A carrot slice cut as a plum blossom, 36 units across. */
export function drawCarrotBlossom(context) {
  const points = mapRange(15, (index) => getPolarPoint((index / 15) * TAU, index % 3 ? 20 : 11));
  const groovePaths = mapRange(5, (index) => createSegmentPath(getPolarPoint((index / 5) * TAU, 6), (index / 5) * TAU, 11));
  return drawSolid(context, createClosedPath(points), 'carrot', { bevel: 2, details: strokePath(groovePaths, getRamp('carrot')[2], 1.2) });
}

/** A mound of grated radish with a dash of soy sauce, 46 units across. */
export const drawGratedDaikon = (context) => [
  drawBlob(context, { radii: [23, 21], ramp: 'ivory', jitter: 0.1, vertexCount: 26 }),
  drawSpeckles(context, { count: 26, spread: [17], color: '#e3d5b5', width: 1.6, length: 2 }),
  [11, 7].map((radius) => fillPath(createBlobPath(context.random, radius, radius, { jitter: 0.3 }), '#c9802e', 0.35)),
];

/** A diagonal cut of Japanese leek, about 54 by 18 units. */
export const drawNegiCut = (context) =>
  drawSolid(context, 'M-28 9L-14 -9H28L14 9Z', 'cabbage', {
    fill: context.addLinearGradient(['#fffdf0', '#eef6cc', '#a5d265'], [1, 0]),
    details: strokePath('M-18 4H14M-13 -3H19M8 9L22 -9', getRamp('cabbage')[3], 0.9, 0.6),
  });

/** A wrinkled pickled plum, 32 units across. */
export const drawUmeboshiPlum = (context) => [
  drawBlob(context, { radii: [16, 15], ramp: '#d63a48', jitter: 0.09, vertexCount: 18, elevation: 1.5, isGlossy: true }),
  strokePath('M-4 -6q5 1 5 6M-8 3q4 0 6 5M6 -7q4 3 3 8M3 6l4 2', '#951727', 0.9, 0.6),
];

/** The browned blisters of a gratin over an ellipse of radii `spread`. */
export const drawBakedSpots = (context, { count, spread }) => drawBrowning(context, { count, spread, radius: 11, color: '#c26a14', opacity: 0.75 });

/** A half ring of bitter melon with a knobbly rim, about 50 by 26 units. */
export function drawGoyaSlice(context) {
  const outerPoints = mapRange(15, (index) => getPolarPoint((-index / 14) * Math.PI, index % 2 ? 28 : 22));
  const innerPoints = mapRange(7, (index) => getPolarPoint((index / 6 - 1) * Math.PI, 12));
  return drawSolid(context, createClosedPath([...outerPoints, ...innerPoints]), 'herb', { details: fillPath(createEllipsePath(18), getRamp('cabbage')[1]) });
}
