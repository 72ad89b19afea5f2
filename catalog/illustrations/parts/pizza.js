import { formatPoint, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { drawBrowning, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { strokePath, translateGroup } from '../svg.js';
import { drawSauce } from './liquids.js';
import { drawMince } from './meat.js';
import { drawBlob } from './shapes.js';

/** A slice of cheese pizza with the tip downward, about 130 by 180 units. */
export const drawPizzaWedge = (context) => [
  drawSolid(context, 'M-62 -68Q0 -94 62 -68L4 88Q0 94 -4 88Z', 'ragu', { elevation: 5 }),
  drawSolid(
    context,
    'M-56 -50Q-46 -64 -32 -59Q-18 -70 -2 -63Q16 -70 30 -60Q48 -63 56 -50L44 -20Q47 -6 37 -2L4 88Q0 94 -4 88L-26 30Q-36 24 -33 10Z',
    '#fbd56a',
    {
      elevation: 1,
      bevel: 3,
      details: drawBrowning(context, { count: 26, spread: [50, 76], radius: 8, color: '#dd7a1c', opacity: 0.65 }),
    },
  ),
  drawStrands(context, 'M-58 -72Q0 -96 58 -72', 'crust', 17),
];

/** A slice of deep-dish pizza from the side with the tip to the left, about 150 by 104 units. */
export const drawDeepDishWedge = (context) => [
  drawSolid(context, 'M-72 2L60 -4V42L-68 48Q-73 48 -73 42Z', 'crust', { elevation: 5, bevel: 3 }),
  drawSolid(context, 'M-72 4L56 -2V29L34 31Q30 46 22 44Q16 42 14 32L-20 34Q-22 54 -32 53Q-40 52 -42 35L-64 36Q-80 42 -76 24Z', 'noodle', {
    elevation: 1.5,
    bevel: 3,
  }),
  translateGroup([-6, 20], drawMince(context, { count: 8, spread: [54, 5], size: 4.5, ramp: 'beef' })),
  drawSolid(context, 'M-74 2L22 -50Q54 -38 58 -4V8Q44 14 32 9Q20 18 6 11Q-14 10 -24 15Q-38 10 -52 14Q-72 14 -74 2Z', 'ragu', { elevation: 1.5, bevel: 4 }),
  translateGroup(
    [10, -14],
    [drawMince(context, { count: 20, spread: [38, 15], size: 4, ramp: 'tomato' }), drawSpeckles(context, { count: 40, spread: [36, 15], color: '#fff3c9' })],
  ),
  drawSolid(context, 'M18 -52Q20 -62 32 -58Q70 -44 73 -8V32Q73 43 54 42V-6Q52 -36 18 -52Z', 'crust', {
    bevel: 5,
    details: translateGroup([56, -12], drawBrowning(context, { count: 9, spread: [20, 46], radius: 12, color: '#a95416', opacity: 0.5 })),
  }),
];

/** A pizza of radius 118 with sauce, cut into `sliceCount` slices. */
export function drawPizza(context, { sauceRamp = 'ragu', sliceCount = 6, isCheeseCovered = false }) {
  const cutPaths = mapRange(sliceCount, (index) => `M0 0L${formatPoint(getPolarPoint((index / sliceCount) * TAU + 0.3, 115))}`);
  return [
    drawBlob(context, { radii: [120], ramp: 'crust', jitter: 0.015, vertexCount: 22, elevation: 4 }),
    drawSpeckles(context, { count: 90, spread: [110], color: '#8f5018', width: 5, length: 3, opacity: 0.35 }),
    drawSauce(context, { radii: [101, 101], ramp: sauceRamp, jitter: 0.025 }),
    isCheeseCovered && drawBlob(context, { radii: [94], ramp: 'noodle', jitter: 0.06, vertexCount: 30, elevation: 0, bevel: 2, browning: 0.25 }),
    strokePath(cutPaths, '#6e2c0c', 1.6, 0.55),
  ];
}
