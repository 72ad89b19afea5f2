import { createClosedPath, createOpenPath, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid } from '../shading.js';
import { strokePath, translateGroup } from '../svg.js';

export function drawFishCake(context) {
  const path = createClosedPath(mapRange(24, (index) => getPolarPoint((index / 24) * TAU, index % 2 ? 15 : 21)));
  return [
    drawSolid(context, path, 'ivory'),
    strokePath(createOpenPath(mapRange(16, (index) => getPolarPoint(index * 0.75, 0.5 + index * 0.76))), '#f0608a', 2.8),
  ];
}

export function drawSalmon(context) {
  const path = 'M-84 4C-88 -22 -62 -36 -28 -35C20 -34 66 -18 90 16Q95 30 81 29C58 24 42 11 20 13C-2 15 -14 32 -48 32Q-80 32 -84 4Z';
  const skinPath = 'M-86 0C-88 -22 -62 -36 -28 -35C20 -34 66 -18 92 18';
  const grillPath = 'M-66 -10l22 30M-40 -18l22 30M-10 -20l17 23M22 -15l14 19';
  const flakePaths = mapRange(11, (index) => `M${index * 14 - 62} -34q${index * 1.5 - 30} 30 ${index - 6} 66`);
  return drawSolid(context, path, 'salmon', {
    elevation: 4.5,
    bevel: 5,
    details: [
      translateGroup([2, 0], strokePath(flakePaths, getRamp('salmon')[2], 1.6, 0.55)),
      strokePath(flakePaths, '#ffe3c0', 1.4, 0.65),
      drawBrowning(context, { count: 9, spread: [74, 20], radius: 17, color: '#ad4f10', opacity: 0.5 }),
      strokePath(path, '#b65a1a', 7, 0.4),
      strokePath(grillPath, '#a34812', 8, 0.3),
      strokePath(grillPath, '#6e2c0c', 3.6, 0.6),
      strokePath(skinPath, '#f7d9ac', 20),
      strokePath(skinPath, '#a19a92', 16),
      strokePath(skinPath, '#504540', 9),
      strokePath('M-62 -26l9 -3M-24 -30h13M22 -25l10 3M60 -8l7 5', '#b9772e', 3.6, 0.9),
      strokePath('M-70 -4q3 -9 13 -13M-28 -18h12', HIGHLIGHT_COLOR, 2.2, 0.7),
    ],
  });
}
