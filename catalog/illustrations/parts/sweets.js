import { createBlobPath, createEllipsePath, formatNumber, mapRange } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawSolid } from '../shading.js';
import { fillPath, strokePath } from '../svg.js';
import { drawBlob } from './shapes.js';

export const RAMPS = {
  sponge: ['#fff0b8', '#fbdc86', '#e8bd5c', '#b98d3a'],
  chocolate: ['#8f5a3a', '#673a22', '#4a2715', '#32190d'],
};

/** A wedge of cake from the side, about 120 by 100 units. `layerRamps` run from top to bottom. */
export function drawCakeSlice(context, { topRamp = 'ivory', layerRamps = ['sponge', 'ivory', 'sponge'], fruitRamp }) {
  const layerHeight = 52 / layerRamps.length;
  const layers = layerRamps.map((ramp, index) => fillPath(`M-60 ${formatNumber(index * layerHeight)}l120 -12v60h-120Z`, getRamp(ramp)[1]));
  const fruitPaths = mapRange(4, (index) => createEllipsePath(10, 5.5, [index * 28 - 42, 24.2 - index * 2.8]));
  return [
    drawSolid(context, 'M-60 -4L60 -16V36Q60 40 56 40.5L-56 52Q-60 52 -60 48Z', layerRamps[0], {
      elevation: 5,
      details: [layers, fruitRamp && [fillPath(fruitPaths, getRamp(fruitRamp)[0]), strokePath(fruitPaths, getRamp(fruitRamp)[1], 2.4)]],
    }),
    drawSolid(context, 'M-61 -5L24 -50Q56 -42 61 -17V-10L-61 2Z', topRamp, { elevation: 0, bevel: 5 }),
  ];
}

/** A pancake of `radius`, from above. */
export const drawPancake = (context, { radius = 80 }) => [
  drawBlob(context, { radii: [radius, radius * 0.92], ramp: 'sponge', jitter: 0.015, elevation: 4 }),
  fillPath(
    createBlobPath(context.random, radius * 0.91, radius * 0.82, { jitter: 0.025, vertexCount: 18, center: [-1, -3] }),
    context.addRadialGradient([
      [0, '#cf7f2a'],
      [0.8, '#df9a3e'],
      [1, '#f3c56c'],
    ]),
  ),
];
