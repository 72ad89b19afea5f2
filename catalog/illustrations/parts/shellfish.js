import { createEllipsePath, createArcPath, createBlobPath, createSegmentPath, getPolarPoint, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawSolid } from '../shading.js';
import { fillPath, strokePath } from '../svg.js';

export const RAMPS = {
  shrimp: ['#ffe0c4', '#ffab7e', '#f0784a', '#bd4a26'],
  shell: ['#e3d3ba', '#b39a7c', '#86705a', '#5d4b3a'],
};

/** A tail fan that starts at the origin and points right. */
export const drawShrimpTail = (context) =>
  drawSolid(context, 'M-4 -4Q10 -6 21 -14Q28 -6 17 0Q28 6 21 14Q10 6 -4 4Z', 'tomato', {
    elevation: 2,
    details: strokePath('M2 0h15M6 -2l14 -7M6 2l14 7', '#ffb08a', 1.1, 0.8),
  });

/** A peeled, curled shrimp, about 60 units across. */
export function drawShrimp(context, { ramp = 'shrimp' }) {
  const path = 'M-14 -26C8 -36 32 -20 30 3C29 22 10 32 -8 25L-7 16C3 18 11 12 11 2C11 -7 2 -11 -9 -7C-21 -4 -25 -21 -14 -26Z';
  const bandPaths = mapRange(6, (index) => createSegmentPath(getPolarPoint(index * 0.62 - 1.85, 23), index * 0.62 - 1.7, 20));
  return [
    context.transformGroup([-6, 20, 205, 0.8], drawShrimpTail),
    drawSolid(context, path, ramp, { bevel: 2.5, details: [strokePath(bandPaths, '#f4602f', 5, 0.6), strokePath(bandPaths, '#fff1e0', 1.1, 0.9)] }),
    strokePath(createArcPath(23, -1.5, -0.8), HIGHLIGHT_COLOR, 1.8, 0.7),
  ];
}

/** An open clam, about 44 by 56 units. */
export function drawClam(context, { ramp = 'shell' }) {
  const path = 'M0 0C-12 1 -24 10 -21 19C-16 31 16 31 21 19C24 10 12 1 0 0Z';
  const drawValve = (valveContext) => drawSolid(valveContext, path, ramp, { fill: '#fbf3e4', details: strokePath(path, getRamp(ramp)[1], 6) });
  return [
    context.transformGroup([0, 0, 180, 0.92], drawValve),
    drawValve(context),
    drawSolid(context, createBlobPath(context.random, 13, 8, { center: [0, 15] }), 'glazedTofu', { elevation: 1.2, bevel: 2 }),
  ];
}

/** A curled, crosshatched piece of squid, about 58 by 26 units. */
export const drawCrosshatchedSquid = (context, { ramp = 'ivory' }) =>
  drawSolid(context, 'M-28 -8Q0 -19 28 -8Q33 2 26 12Q0 5 -26 12Q-33 2 -28 -8Z', ramp, {
    bevel: 3,
    details: strokePath(
      mapRange(8, (index) => `M${index * 10 - 44} -16l20 30m0 -30l-20 30`),
      getRamp(ramp)[3],
      1.1,
      0.55,
    ),
  });

/** A cooked, shucked oyster, about 46 by 32 units. */
export const drawCookedOyster = (context) => [
  drawSolid(context, createBlobPath(context.random, 22, 16, { jitter: 0.14, vertexCount: 26, center: [3, 2] }), '#a8957a', { elevation: 1.5 }),
  drawSolid(context, 'M-22 0C-22 -18 4 -17 18 -4C14 10 -22 18 -22 0Z', 'dough', { elevation: 0, bevel: 3 }),
  strokePath('M-15 -4q4 -6 12 -5', '#ffffff', 2.2, 0.9),
];

/** A curled octopus arm with a row of suckers, about 70 by 56 units. */
export function drawOctopusArm(context, { ramp = '#f58a66' }) {
  const suckerPaths = mapRange(7, (index) => createEllipsePath(4 - index * 0.3, 4 - index * 0.3, getPolarPoint(2.9 + index * 0.52, 25 - index * 0.5)));
  return drawSolid(context, 'M-34 22C-44 -14 -20 -34 4 -31C34 -27 38 10 16 18C2 22 -4 8 6 4C8 12 20 8 18 -2C14 -20 -20 -16 -13 18Q-22 27 -34 22Z', ramp, {
    elevation: 3,
    bevel: 3,
    details: [fillPath(suckerPaths, '#ffe6cf'), strokePath(suckerPaths, getRamp(ramp)[2], 1)],
  });
}
