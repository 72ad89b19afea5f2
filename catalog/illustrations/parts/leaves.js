import { createBlobPath, createClosedPath, createRectanglePath, getPolarPoint, mapRange, scatterPoints, TAU } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawSolid, drawSpeckles } from '../shading.js';
import { strokePath } from '../svg.js';
import { drawShreds } from './cuts.js';
import { drawBlob } from './shapes.js';

export function drawRuffledLeaf(context, { ramp = 'lettuce' }) {
  const points = mapRange(30, (index) => {
    const scale = (index % 2 ? 0.88 : 1.08) + context.random(-0.07, 0.07);
    return getPolarPoint((index / 30) * TAU, 29 * scale, 37 * scale);
  });
  const veinPath = 'M0 32Q2 0 0 -26M0 20Q-8 8 -19 4M0 20Q10 8 19 3M1 3Q-6 -9 -15 -15M1 3Q8 -9 15 -16';
  return [drawSolid(context, createClosedPath(points), ramp, { bevel: 3, elevation: 2 }), strokePath(veinPath, '#eef9c4', 1.5, 0.7)];
}

export function drawWiltedLeaf(context, { ramp = 'herb' }) {
  return [
    drawSolid(context, createBlobPath(context.random, 20, 11, { jitter: 0.3, vertexCount: 11 }), ramp, { bevel: 3, elevation: 2 }),
    strokePath('M-15 1Q0 -4 13 0M-2 -2l7 5', getRamp(ramp)[0], 1.7),
  ];
}

export function drawKimchi(context) {
  const points = [
    [-25, -13],
    [-21, -14],
    [-4, -12],
    [4, -19],
    [11, -14],
    [21, -19],
    [27, -10],
    [23, -3],
    [29, 4],
    [24, 9],
    [24, 19],
    [12, 14],
    [4, 19],
    [-5, 12],
    [-21, 14],
    [-25, 13],
  ];
  return drawSolid(context, createClosedPath(points.map(([x, y]) => [x + context.random(-2, 2), y + context.random(-2, 2)])), 'kimchi', {
    bevel: 2.6,
    fill: context.addLinearGradient(['#ffe9ac', '#fba647', '#d93a14'], [1, 0]),
    details: [
      strokePath('M-23 -5Q0 -3 15 -11M-23 0H21M-23 6Q0 4 14 11', '#ffe2a4', 1.6, 0.7),
      drawSpeckles(context, { count: 20, spread: [23, 13], color: '#b41f0c', width: 1.6, length: 1.4, opacity: 0.85 }),
    ],
  });
}

export function drawNori(context) {
  return drawSolid(context, createRectanglePath(50, 68, 2), 'seaweed', {
    elevation: 3.5,
    details: [
      strokePath(
        mapRange(10, (index) => `M-25 ${index * 7 - 31}h50`),
        getRamp('seaweed')[3],
        1.2,
        0.35,
      ),
      drawSpeckles(context, { count: 60, spread: [30, 40], color: '#86a35e', width: 1, length: 2, opacity: 0.45 }),
    ],
  });
}

/** Half a head of bok choy with the leaves upward, about 50 by 96 units. */
export const drawBokChoy = (context) => [
  [-11, 11, 0].map((x) => context.transformGroup([x, -22, x * 2], (leafContext) => drawBlob(leafContext, { radii: [16, 26], ramp: 'herb', elevation: 2 }))),
  drawSolid(context, 'M-14 -22L-5 2L0 -32L5 2L14 -22C9 8 22 44 0 46C-22 44 -9 8 -14 -22Z', 'cabbage', {
    elevation: 1,
    bevel: 3,
    details: strokePath('M-5 2Q-7 26 -3 44M5 2Q7 26 3 44', getRamp('cabbage')[3], 1),
  }),
];

/** A heap of shredded cabbage, about 130 by 100 units. */
export const drawShreddedCabbage = (context) => [
  context.transformGroup([0, 0, 90, 1.55], (leafContext) => drawRuffledLeaf(leafContext, { ramp: 'cabbage' })),
  drawShreds(context, { ramp: 'cabbage', count: 90, spread: [48, 34], length: 42, width: 2.8, curl: 16, disorder: 1.1, layerCount: 4, shadowOpacity: 0.05 }),
];

/** A bed of salad leaves that fills a bowl, about 224 units across. */
export const drawSaladBed = (context) => [
  mapRange(9, (index) =>
    context.transformGroup([...getPolarPoint((index / 9) * TAU, 72), index * 40 + 90, 1.3], (leafContext) =>
      drawRuffledLeaf(leafContext, { ramp: index % 3 ? 'lettuce' : '#62ab3e' }),
    ),
  ),
  scatterPoints(context.random, 6, 46).map((center, index) =>
    context.transformGroup([...center, index * 70, 1.15], (leafContext) => drawRuffledLeaf(leafContext, { ramp: index % 2 ? 'lettuce' : '#bfe078' })),
  ),
];
