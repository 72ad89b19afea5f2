import { createClosedPath, createEllipsePath, mapRange, rotatePoint } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawMince } from './meat.js';

/** A ridged tube of penne, about 48 by 15 units. */
export const drawPenneTube = (context, { ramp = 'noodle' }) => [
  drawSolid(context, 'M-16 -7H25L16 7H-25Z', ramp, {
    elevation: 2,
    bevel: 2.5,
    details: strokePath('M-24 -3.5H24M-24 0H24M-24 3.5H24', getRamp(ramp)[2], 1, 0.8),
  }),
  strokePath('M21 -4.5L15.5 4.5', getRamp(ramp)[3], 2.6, 0.8),
];

/** An elbow of macaroni, about 32 by 20 units. */
export const drawMacaroniElbow = (context, { ramp = '#fcc545' }) => [
  drawStrands(context, 'M-11 5C-9 -9 9 -9 11 5', ramp, 10),
  fillPath(createEllipsePath(2.6, 1.8, [11, 6.5]), getRamp(ramp)[3], 0.8),
];

/** A square of filled pasta with a crimped edge, 60 units across. */
export function drawRaviolo(context) {
  const points = mapRange(48, (index) => rotatePoint([(index % 12) * 4.8 - 28, index % 2 ? -31 : -27], (Math.floor(index / 12) * Math.PI) / 2));
  return [
    drawSolid(context, createClosedPath(points), 'noodle', { bevel: 2 }),
    fillPath(createEllipsePath(19, 19, [1, 1]), getRamp('noodle')[2]),
    fillPath(createEllipsePath(17), context.addRadialGradient(getRamp('noodle').slice(0, 2))),
    drawHighlight(context, 11, 2.4),
  ];
}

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

/** A round of cured sausage of `radius`. */
export const drawPepperoniRound = (context, { radius = 14 }) => [
  drawSolid(context, createEllipsePath(radius), '#c93a22', { elevation: 1.2, bevel: -2 }),
  drawSpeckles(context, { count: 10, spread: [radius * 0.72], color: '#f6a583', width: 2, length: 0.6 }),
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
