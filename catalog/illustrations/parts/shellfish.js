import { createArcPath, createBlobPath, createSegmentPath, getPolarPoint, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawSolid } from '../shading.js';
import { strokePath } from '../svg.js';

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
