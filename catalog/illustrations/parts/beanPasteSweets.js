import { createBlobPath, createEllipsePath, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

export const RAMPS = { anko: ['#96504a', '#71322f', '#552220', '#3b1615'] };

const drawAnko = (context, path, spread) =>
  drawSolid(context, path, 'anko', {
    elevation: 0,
    details: drawSpeckles(context, { count: 22, spread, color: '#b06e64', width: 3.2, length: 2.6, opacity: 0.7 }),
  });

/** The cut face of a sweet filled with bean paste, about 76 by 58 units. `skinRamp` colors its crust. */
export function drawAnkoHalf(context, { ramp = 'ivory', skinRamp = ramp }) {
  const path = 'M-38 10C-40 -42 40 -42 38 10C36 32 -36 32 -38 10Z';
  return [
    drawSolid(context, path, skinRamp, { elevation: 4, fill: getRamp(ramp)[0], details: strokePath(path, getRamp(skinRamp)[2], 5) }),
    drawAnko(context, 'M-28 7C-29 -27 29 -27 28 7C26 21 -26 21 -28 7Z', [24, 16]),
  ];
}

/** Two pancakes around bean paste, from the side, about 116 by 84 units. */
export const drawDorayaki = (context) => [
  drawSolid(context, createEllipsePath(58, 32, [0, 14]), 'sponge', { elevation: 4, details: strokePath('M-58 18C-48 56 48 56 58 18', '#b96a24', 7) }),
  translateGroup([0, 8], drawAnko(context, createBlobPath(context.random, 54, 29, { jitter: 0.04, vertexCount: 24 }), [52, 32])),
  drawSolid(context, createEllipsePath(58, 34, [0, -7]), 'sponge', { elevation: 1 }),
  fillPath(createEllipsePath(54, 29, [0, -10]), context.addRadialGradient(['#a5541a', '#b5641f', '#d68f3a'])),
  strokePath('M-38 -20q10 -11 28 -13', HIGHLIGHT_COLOR, 2.4, 0.45),
];

/** A fish-shaped cake facing left, about 140 by 88 units. */
export function drawTaiyaki(context) {
  const path =
    'M-68 2C-62 -24 -44 -33 -30 -35Q-14 -52 26 -38L28 -24L40 -14L62 -32Q74 -20 66 0Q74 20 62 32L40 16L26 26L22 40Q6 42 -4 35C-34 40 -60 30 -68 10L-61 6Z';
  const scalePaths = mapRange(9, (index) => `M${Math.floor(index / 3) * 14 - 14} ${(index % 3) * 13 - 19}q9 6 0 12`);
  const groovePaths = [
    ...scalePaths,
    'M-32 -26Q-16 0 -32 28M-24 -32Q6 -32 24 -22M-8 -35l4 -7M4 -33l5 -8M15 -29l5 -8M46 -8l15 -13M47 0h14M46 9l15 12M4 30l5 6M14 27l4 7',
    createEllipsePath(5.5, 5.5, [-45, -8]),
  ];
  return drawSolid(context, path, 'crust', {
    elevation: 4,
    bevel: 4,
    details: [
      drawBrowning(context, { count: 8, spread: [52, 24], radius: 20, color: '#b5601a', opacity: 0.4 }),
      translateGroup([1, 1.2], strokePath(groovePaths, '#fde2a2', 2)),
      strokePath(groovePaths, '#9c571a', 1.8),
      fillPath(createEllipsePath(2.4, 2.4, [-45, -8]), '#8f5018'),
    ],
  });
}
