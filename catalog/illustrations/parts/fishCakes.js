import { createClosedPath, createOpenPath, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { drawBrowning, drawSolid, drawStrands } from '../shading.js';
import { strokePath } from '../svg.js';

export function drawFishCake(context) {
  const path = createClosedPath(mapRange(24, (index) => getPolarPoint((index / 24) * TAU, index % 2 ? 15 : 21)));
  return [
    drawSolid(context, path, 'ivory'),
    strokePath(createOpenPath(mapRange(16, (index) => getPolarPoint(index * 0.75, 0.5 + index * 0.76))), '#f0608a', 2.8),
  ];
}

/** A slice of pink-rimmed fish cake, 60 by 32 units. */
export const drawKamaboko = (context) =>
  drawSolid(context, 'M-30 14C-32 -28 32 -28 30 14Z', 'rose', { fill: '#fffaf0', details: strokePath('M-30 14C-32 -28 32 -28 30 14', '#f5809f', 11) });

/** A sheet of fish cake folded onto a horizontal skewer, about 240 by 44 units. */
export const drawFoldedFishCake = (context) => [
  drawStrands(context, 'M-104 0H136', 'birch', 4),
  mapRange(7, (index) =>
    context.transformGroup([index * 23 - 78, 0, index % 2 ? 24 : -24], (foldContext) =>
      drawSolid(foldContext, 'M-13 -14C-13 -29 13 -29 13 -14V14C13 29 -13 29 -13 14Z', 'onion', {
        bevel: 4,
        details: drawBrowning(foldContext, { count: 4, spread: [8, 18], radius: 8, color: '#c97420', opacity: 0.45 }),
      }),
    ),
  ),
];
