import { createBlobPath, createEllipsePath, createOpenPath, createRectanglePath, getPolarPoint, mapRange, scatterPoints, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawRuffledLeaf } from './leaves.js';
import { drawBlob, drawSlab } from './shapes.js';

/** A fried strip of bacon, about 130 by 30 units. */
export function drawCrispBacon(context) {
  const createWave = (y) => `M-64 ${y}q16 -10 32 0t32 0t32 0t32 0`;
  return drawSolid(context, `${createWave(-12)}l2 24q-18 10 -34 0t-32 0t-32 0t-34 0Z`, '#bb482b', {
    bevel: 2,
    details: [
      strokePath(createWave(-4), '#f9cfa0', 4.5),
      strokePath(createWave(6), '#f0ab7c', 2.4),
      drawBrowning(context, { count: 7, spread: [58, 10], radius: 11, color: '#7a260e', opacity: 0.45 }),
    ],
  });
}

/** A crescent of avocado, about 70 by 28 units. */
export const drawAvocadoCrescent = (context) =>
  drawSolid(context, 'M-35 10C-30 -22 30 -22 35 10C20 0 -20 0 -35 10Z', 'lime', {
    elevation: 2,
    fill: context.addLinearGradient(['#5fa532', '#b9da5c', '#f3f2a2', '#f3f2a2'], [0, 1]),
  });

/** A square waffle, 124 units across. */
export function drawGridWaffle(context) {
  const drawPocket = (index) =>
    translateGroup(
      [(index % 4) * 27 - 40.5, Math.floor(index / 4) * 27 - 40.5],
      drawSolid(context, createRectanglePath(19, 19, 4), context.random() < 0.35 ? 'shoyu' : '#e09c3c', { elevation: 0, bevel: -4 }),
    );
  return [drawSlab(context, { size: [124, 124], cornerRadius: 18, ramp: '#f5c56a', elevation: 5, browning: 0.15 }), mapRange(16, drawPocket)];
}

/** An oval slice of toasted country bread, about 170 by 104 units. */
export function drawRusticToast(context, { ramp = '#f6d792' }) {
  const path = 'M-84 14C-88 -66 88 -66 84 14Q82 52 44 52H-44Q-82 52 -84 14Z';
  return drawSolid(context, path, 'fried', {
    elevation: 5,
    fill: getRamp(ramp)[1],
    details: [
      drawBrowning(context, { count: 8, spread: [62, 34], radius: 24, color: '#d98627', opacity: 0.45 }),
      drawSpeckles(context, { count: 50, spread: [72, 42], color: getRamp(ramp)[2], width: 2.6, length: 2 }),
      strokePath(path, '#b9681f', 12),
    ],
  });
}

/** A swirled mound of mash, cream or dip of `radius`. */
export function drawSwirledMound(context, { radius = 20, ramp = 'ivory' }) {
  const spiralPath = createOpenPath(mapRange(17, (index) => getPolarPoint(index * 0.75, radius * (0.08 + index * 0.044 + context.random(-0.03, 0.03)))));
  const width = 1 + radius * 0.06;
  return [
    drawBlob(context, { radii: [radius], ramp, jitter: 0.08, vertexCount: 16, elevation: 2 }),
    strokePath(spiralPath, getRamp(ramp)[2], width, 0.7),
    translateGroup([-width * 0.6, -width * 0.8], strokePath(spiralPath, getRamp(ramp)[0], width * 0.8)),
  ];
}

/** A pile of `count` fries over an ellipse of radii `spread`; each is about 64 units long. */
export const drawFriesPile = (context, { count = 20, spread = [30], width = 10 }) =>
  scatterPoints(context.random, count, ...spread).map((center) =>
    context.transformGroup([...center, context.random(-42, 42)], (fryContext) =>
      drawSolid(fryContext, createRectanglePath(Math.round(context.random(52, 76)), width, 3), 'potato', {
        elevation: 2,
        bevel: 2.6,
        fill: context.addLinearGradient(['#e8a338', '#fddc7c', '#fde48f', '#fad46c', '#e8a338'], [1, 0]),
      }),
    ),
  );

/** A grilled chicken breast cut into fanned slices, about 150 by 84 units. */
export const drawCarvedBreast = (context, { ramp = '#e2a152', meatRamp = '#fbe9d0', hasGrillMarks = true }) =>
  [46, 68, 80, 84, 78, 60].map((height, index) =>
    context.transformGroup([60 - index * 24, 0, 16 - index * 2], (sliceContext) => {
      const markPaths = mapRange(5, (row) => `M-12 ${row * 19 - 44}l24 9`);
      return [
        translateGroup([5, 1], drawSlab(sliceContext, { size: [24, height - 2], cornerRadius: 11, ramp: meatRamp, bevel: 1 })),
        translateGroup(
          [-2, 0],
          drawSolid(sliceContext, createRectanglePath(20, height, 10), ramp, {
            elevation: 0,
            bevel: 2,
            details: [
              drawBrowning(sliceContext, { count: 4, spread: [6, height * 0.4], radius: 11, color: '#a5500f', opacity: 0.5 }),
              hasGrillMarks && strokePath(markPaths, '#66290b', 4, 0.7),
            ],
          }),
        ),
      ];
    }),
  );

/** A spear of asparagus with the tip to the right, about 140 by 12 units. */
export const drawRoastAsparagus = (context) => [
  drawStrands(context, 'M-66 0Q0 -4 50 0', 'lettuce', 8.5),
  fillPath(
    [-40, -10, 20].map((x, index) => `M${x} ${index % 2 ? -6 : -3}l10 3l-10 3Z`),
    getRamp('herb')[1],
  ),
  drawSolid(context, 'M44 0Q50 -12 74 1Q50 12 44 0Z', 'herb', { elevation: 1, details: strokePath('M50 -5l7 5l-7 5M59 -4l6 4l-6 4', getRamp('herb')[3], 1) }),
];

/** A round slice of tomato of `radius`. */
export function drawTomatoRound(context, { radius = 26 }) {
  const centers = mapRange(5, (index) => getPolarPoint((index / 5) * TAU, radius * 0.52));
  return [
    drawSolid(context, createEllipsePath(radius), 'tomato', { bevel: 2 }),
    centers.map((center) => [
      fillPath(createEllipsePath(radius * 0.25, undefined, center), '#cf2c1a'),
      translateGroup(center, drawSpeckles(context, { count: 4, spread: [radius * 0.16], color: '#ffd27a', width: 1.6, length: 1.4 })),
    ]),
  ];
}

/** Chopped green herbs over an ellipse of radii `spread`. */
export const drawHerbFlecks = (context, { count = 24, spread }) =>
  ['#2f7d2c', '#62b040'].map((color) => drawSpeckles(context, { count: Math.ceil(count / 2), spread, color, width: 2.6, length: 2.4 }));

/** Grated cheese over an ellipse of radii `spread`. */
export const drawGratedCheese = (context, { count = 50, spread, color = '#fff6d6' }) => drawSpeckles(context, { count, spread, color, width: 2.3, length: 5 });

/** Cracked pepper or another ground spice over an ellipse of radii `spread`. */
export const drawGroundSpice = (context, { count = 30, spread, color = '#5c3d28' }) => drawSpeckles(context, { count, spread, color, width: 1.6, length: 0.7 });

/** A browned meatball or falafel of `radius`. */
export const drawBrownedBall = (context, { radius = 22, ramp = 'mince' }) => [
  drawSolid(context, createBlobPath(context.random, radius, radius, { jitter: 0.06, vertexCount: 18 }), ramp, {
    elevation: 3,
    bevel: radius * 0.25,
    details: [0, 3].map((index) =>
      drawSpeckles(context, { count: 14, spread: [radius * 0.85], color: getRamp(ramp)[index], width: 2.2, length: 1.5, opacity: 0.45 }),
    ),
  }),
  drawHighlight(context, radius * 0.62, 2.4, { opacity: 0.55 }),
];

/** A heap of glossy beans, peas, kernels or berries with the half size `radii`, over an ellipse of radii `spread`. */
export const drawGlossyHeap = (context, { count, spread, ramp, radii = [6] }) =>
  scatterPoints(context.random, count, ...spread).map((center) =>
    context.transformGroup([...center, context.random(0, 180)], (pieceContext) => [
      drawSolid(pieceContext, createEllipsePath(...radii), ramp, { elevation: 1.5, bevel: radii.at(-1) * 0.25 }),
      drawHighlight(pieceContext, radii.at(-1) * 0.5, 1.5, { opacity: 0.65 }),
    ]),
  );

/** A sliced strawberry with its cut face upward, about 30 by 36 units. */
export const drawStrawberrySlice = (context) => [
  drawSolid(context, 'M0 -14C20 -24 20 6 0 20C-20 6 -20 -24 0 -14Z', 'berry', { fill: context.addRadialGradient(['#ffe3d8', '#fb7d72', '#e52f38']) }),
  strokePath('M0 -9V10M-3 -4l-6 -3M3 -4l6 -3M-3 3l-5 1M3 3l5 1', HIGHLIGHT_COLOR, 1.2, 0.8),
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
