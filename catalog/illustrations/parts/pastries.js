import { createClosedPath, createEllipsePath, createOpenPath, getPolarPoint, mapRange, scatterPoints, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawGlossyHeap } from './cuts.js';
import { drawMince } from './meat.js';
import { drawBlob } from './shapes.js';

/** A croissant, about 160 by 96 units. */
export function drawButterCroissant(context) {
  const drawSegment = (segmentContext) =>
    drawSolid(segmentContext, 'M-25 -30Q0 -46 25 -30Q28 4 12 32Q0 38 -12 32Q-28 4 -25 -30Z', 'crust', {
      elevation: 3,
      bevel: 3,
      fill: context.addLinearGradient(['#fbdc98', '#dd8c2e', '#d17c24', '#e39a3a', '#fbdc98'], [1, 0]),
      details: [
        strokePath('M-17 -32Q-18 4 -8 32M17 -32Q18 4 8 32M6 -36Q8 0 3 34', '#a95a18', 1, 0.5),
        strokePath('M-7 -27Q-9 -14 -7 -2', HIGHLIGHT_COLOR, 3, 0.55),
      ],
    });
  const sideTransforms = [
    [61, 30, 78, 0.46],
    [50, 10, 52, 0.68],
    [28, -5, 26, 0.88],
  ].flatMap(([x, y, rotation, scale]) => [1, -1].map((sign) => [x * sign, y, rotation * sign, scale]));
  return [...sideTransforms, [0, -10]].map((transform) => context.transformGroup(transform, drawSegment));
}

/** A muffin in its paper case from the side, about 116 by 120 units. */
export const drawCasedMuffin = (context, { pieceRamp = 'blueberry' }) => [
  drawSolid(context, 'M-46 0L-35 54Q0 64 35 54L46 0Z', 'birch', {
    elevation: 5,
    bevel: 6,
    details: strokePath(
      mapRange(9, (index) => `M${index * 10 - 40} 0L${index * 7.6 - 30} 60`),
      getRamp('birch')[3],
      1.2,
      0.6,
    ),
  }),
  drawSolid(context, 'M-56 -2C-66 -22 -48 -40 -36 -44C-24 -64 22 -66 36 -45C52 -40 66 -20 56 -2Q48 12 30 9Q0 18 -28 9Q-48 12 -56 -2Z', 'crust', {
    bevel: 6,
    details: translateGroup(
      [0, -22],
      [
        drawSpeckles(context, { count: 60, spread: [52, 32], color: '#fff1c4', width: 2 }),
        drawGlossyHeap(context, { count: 9, spread: [46, 27], radii: [6, 5], ramp: pieceRamp }),
      ],
    ),
  }),
];

/** A cookie with chunks of `pieceRamp`, 88 units across. */
export const drawChunkCookie = (context, { pieceRamp = 'chocolate' }) => [
  drawBlob(context, { radii: [44], ramp: '#e8b468', jitter: 0.04, vertexCount: 18, bevel: 4, browning: 0.2 }),
  scatterPoints(context.random, 8, 28).map((center) => translateGroup(center, strokePath('M-6 0l5 -2l6 3', '#b67a2e', 1, 0.7))),
  drawMince(context, { count: 10, spread: [34], size: 3.8, ramp: pieceRamp }),
];

/** A coiled bun, 124 units across. */
export function drawCoiledBun(context) {
  const spiralPath = createOpenPath(mapRange(38, (index) => getPolarPoint(index * 0.52, 2 + index * 1.5)));
  return [
    drawBlob(context, { radii: [63], ramp: 'crust', jitter: 0.02, elevation: 5 }),
    strokePath(spiralPath, '#b9651f', 9, 0.5),
    strokePath(spiralPath, '#7c3812', 4),
  ];
}

/** A fruit pie with a lattice top, 230 units across. */
export function drawLatticePie(context) {
  const drawStrips = (stripContext) =>
    drawStrands(
      stripContext,
      mapRange(5, (index) => `M-110 ${index * 40 - 80}H110`),
      '#f0bb62',
      16,
      0.25,
    );
  return [
    drawSolid(context, createEllipsePath(104), 'mince', {
      details: [
        drawMince(context, { count: 40, spread: [100], size: 7, ramp: 'fried' }),
        [30, 120].map((rotation) => context.transformGroup([0, 0, rotation], drawStrips)),
        drawBrowning(context, { count: 14, spread: [90], radius: 20, color: '#b5601a', opacity: 0.3 }),
      ],
    }),
    mapRange(28, (index) =>
      context.transformGroup([...getPolarPoint((index / 28) * TAU, 104), (index / 28) * 360 + 50], (crimpContext) =>
        drawSolid(crimpContext, createEllipsePath(16, 10), 'crust', { bevel: 3 }),
      ),
    ),
  ];
}

/** A disc of `radius` with `fluteCount` scallops: a tart shell, wrapper or moulded cake. `isEmbossed` adds a flower relief. */
export function drawFlutedDisc(context, { radius = 40, ramp, fluteCount = 12, isEmbossed = false }) {
  const pointCount = fluteCount * 3;
  const path = createClosedPath(mapRange(pointCount, (index) => getPolarPoint((index / pointCount) * TAU, radius * (index % 3 ? 1.02 : 0.86))));
  const petalPaths = mapRange(6, (index) => {
    const angle = (index / 6) * TAU;
    return createClosedPath(
      [
        [0, 0.1],
        [-0.48, 0.46],
        [0, 0.66],
        [0.48, 0.46],
      ].map(([offset, distance]) => getPolarPoint(angle + offset, radius * distance)),
    );
  });
  return [
    drawSolid(context, path, ramp, { elevation: 4, bevel: radius * 0.12 }),
    isEmbossed && [
      fillPath(createEllipsePath(radius * 0.72), getRamp(ramp)[2], 0.6),
      drawStrands(context, [createEllipsePath(radius * 0.72), ...petalPaths, createEllipsePath(radius * 0.08)], ramp, radius * 0.07),
    ],
  ];
}
