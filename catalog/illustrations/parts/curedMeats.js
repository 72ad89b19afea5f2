import { createBlobPath, createEllipsePath } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { strokePath } from '../svg.js';

/** A slice of blood sausage filled with glass noodles, 50 units across. */
export function drawBloodSausageSlice(context) {
  const path = createBlobPath(context.random, 26, 23, { jitter: 0.04 });
  return drawSolid(context, path, '#84493c', {
    elevation: 3,
    details: [
      drawSpeckles(context, { count: 34, spread: [20, 17], color: '#d9ad98', width: 2.8, length: 3, opacity: 0.85 }),
      drawSpeckles(context, { count: 5, spread: [16], color: '#92cc4c', width: 2.4 }),
      strokePath(path, '#c79c82', 6),
    ],
  });
}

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

/** A scored sausage, about 96 by 26 units. */
export const drawSausage = (context, { ramp = 'sausage' }) =>
  drawSolid(context, 'M-40 -6Q0 -22 40 -6C54 0 48 18 34 14Q0 2 -34 14C-48 18 -54 0 -40 -6Z', ramp, {
    elevation: 3,
    bevel: 4,
    details: [
      strokePath('M-24 -6l8 9M-4 -9l8 10M17 -7l7 10', getRamp(ramp)[3], 3.6, 0.6),
      strokePath('M-24 -6l8 9M-4 -9l8 10M17 -7l7 10', '#fbc9a4', 1.6),
      strokePath('M-40 0l9 -4', HIGHLIGHT_COLOR, 2, 0.7),
    ],
  });

/** A round of cured sausage of `radius`. */
export const drawPepperoniRound = (context, { radius = 14 }) => [
  drawSolid(context, createEllipsePath(radius), '#c93a22', { elevation: 1.2, bevel: -2 }),
  drawSpeckles(context, { count: 10, spread: [radius * 0.72], color: '#f6a583', width: 2, length: 0.6 }),
];
