import { createBlobPath } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawSolid, drawSpeckles } from '../shading.js';
import { strokePath } from '../svg.js';

/** An almond, about 20 by 34 units. */
export const drawAlmondKernel = (context) =>
  drawSolid(context, 'M0 -18C9 -11 16 15 0 16S-9 -11 0 -18Z', '#c47a3c', {
    elevation: 1.8,
    bevel: 2.2,
    details: strokePath('M0 -12V12M-3 -9Q-7 2 -5 10M3 -9Q7 2 5 10', '#8c4a1e', 0.7, 0.6),
  });

/** A cashew, about 34 by 24 units. */
export const drawCashewKernel = (context) =>
  drawSolid(context, 'M-16 -7C-13 -13 -6 -10 -5 -5Q0 1 5 -5C8 -13 18 -11 17 -2C15 18 -19 17 -16 -7Z', '#f3d39a', { elevation: 1.8, bevel: 2.6 });

/** A walnut half, about 32 by 36 units. */
export const drawWalnutKernel = (context) =>
  drawSolid(context, 'M0 -15Q8 -21 11 -12Q18 -9 15 -2Q19 5 13 9Q11 20 3 16L0 12L-3 16Q-11 20 -13 9Q-19 5 -15 -2Q-18 -9 -11 -12Q-8 -21 0 -15Z', '#d39c55', {
    elevation: 1.8,
    bevel: 2.2,
    details: strokePath('M0 -14V12M6 -12q-3 5 2 6q3 3 -2 6q5 3 1 10M-6 -12q3 5 -2 6q-3 3 2 6q-5 3 -1 10', '#94591f', 1.3, 0.75),
  });

/** A wrinkled piece of dried fruit with the half size `radii`. */
export const drawDriedFruitPiece = (context, { ramp, radii }) =>
  drawSolid(context, createBlobPath(context.random, ...radii, { jitter: 0.1, vertexCount: 14 }), ramp, {
    elevation: 1.8,
    bevel: 2,
    details: [0, 2].map((rampIndex) =>
      drawSpeckles(context, {
        count: 6,
        spread: radii.map((radius) => radius * 0.7),
        color: getRamp(ramp)[rampIndex],
        width: 0.9,
        length: radii[1] * 0.5,
        opacity: 0.8,
      }),
    ),
  });
