import { createOpenPath, formatPoint, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawSauce } from './liquids.js';
import { drawBlob, drawSlab } from './shapes.js';

export const RAMPS = { crust: ['#f8cf7f', '#e5a045', '#c4782a', '#8f5018'] };

const createRufflePath = (width, y, amplitude) =>
  createOpenPath(mapRange(15, (index) => [(index / 14 - 0.5) * width, y + (index % 2 ? amplitude : -amplitude)]));

const drawBand = (context, y, size, options) =>
  context.transformGroup([0, y], (bandContext) => drawSlab(bandContext, { size, cornerRadius: size[1] / 2, ...options }));

/** A burger from the side, about 150 by 130 units. */
export function drawBurger(context, { pattyRamp = 'seared', hasCheese = false }) {
  return [
    drawSolid(context, 'M-68 36H68Q72 66 44 66H-44Q-72 66 -68 36Z', 'crust', { elevation: 5, bevel: 5 }),
    drawBand(context, 27, [148, 28], { ramp: pattyRamp }),
    translateGroup([0, 28], drawSpeckles(context, { count: 36, spread: [66, 9], color: getRamp(pattyRamp)[3], width: 2, length: 2, opacity: 0.5 })),
    hasCheese && drawSolid(context, 'M-70 10H70L66 22L40 20L14 36L-20 20L-66 24Z', 'yolk', { elevation: 1.5 }),
    drawBand(context, 8, [136, 14], { ramp: 'tomato' }),
    drawStrands(context, createRufflePath(144, -3, 5), 'lettuce', 10),
    drawSolid(context, 'M-72 -16C-72 -82 72 -82 72 -16Q72 -6 58 -6H-58Q-72 -6 -72 -16Z', 'crust', { bevel: 6 }),
    translateGroup([0, -38], drawSpeckles(context, { count: 22, spread: [48, 18], color: '#fff4d2', width: 2.6, length: 2.6 })),
  ];
}

/** A triangular sandwich showing its cut face, about 150 by 115 units, with one ramp for each of `fillings`. */
export function drawSandwich(context, { fillings, breadRamp = 'dough' }) {
  const thickness = 26 / fillings.length;
  const drawFilling = (ramp, index) =>
    drawStrands(context, createRufflePath(146 - thickness, 18 + (index + 0.5) * thickness, ramp === 'lettuce' ? 3 : 0.7), ramp, thickness, 0);
  return [
    drawBand(context, 50, [150, 15], { ramp: 'dough', cornerRadius: 4, elevation: 5 }),
    fillings.map(drawFilling),
    drawBand(context, 11, [150, 15], { ramp: 'dough', cornerRadius: 4, elevation: 1.5 }),
    drawSolid(context, 'M-75 5L-7 -56Q0 -62 7 -56L75 5Z', breadRamp, {
      elevation: 0,
      details: [
        drawSpeckles(context, { count: 70, spread: [64, 56], color: getRamp(breadRamp)[2], width: 1.8, length: 1.6, opacity: 0.7 }),
        strokePath('M-75 5L-7 -56Q0 -62 7 -56L75 5', getRamp('crust')[1], 8),
      ],
    }),
  ];
}

/** A long loaf, about 230 by 66 units. Two of them around fillings make a sub or hot dog. */
export function drawBaguette(context, { ramp = 'crust', isScored = true }) {
  const scorePaths = [-62, 0, 62].map((x) => `M${x - 26} 8Q${x - 8} -16 ${x + 26} -11Q${x + 8} 12 ${x - 26} 8Z`);
  return drawSolid(context, 'M-116 0C-112 -26 -70 -33 0 -33S112 -26 116 0C112 26 70 33 0 33S-112 26 -116 0Z', ramp, {
    elevation: 4,
    bevel: 7,
    details: [
      drawBrowning(context, { count: 7, spread: [92, 18], radius: 22, color: '#b5601a', opacity: 0.35 }),
      isScored && [strokePath(scorePaths, getRamp(ramp)[2], 3), fillPath(scorePaths, '#fdebbd')],
    ],
  });
}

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
