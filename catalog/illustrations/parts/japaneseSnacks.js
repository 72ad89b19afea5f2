import { createBlobPath, createEllipsePath, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawBlob, drawDrizzle } from './shapes.js';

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

/** A sugared bun with a crosshatched cookie crust, 128 units across. */
export function drawMelonPan(context) {
  const groovePaths = [-38, -13, 13, 38].map(
    (offset) => `M${offset * 0.7} -66Q${offset * 1.4} 0 ${offset * 0.7} 66M-66 ${offset * 0.7}Q0 ${offset * 1.4} 66 ${offset * 0.7}`,
  );
  return drawSolid(context, createBlobPath(context.random, 65, 64, { jitter: 0.02, vertexCount: 22 }), 'sponge', {
    elevation: 5,
    bevel: 7,
    details: [
      drawBrowning(context, { count: 12, spread: [58], radius: 20, color: '#e5a045', opacity: 0.4 }),
      strokePath(groovePaths, '#fff6cf', 6, 0.7),
      strokePath(groovePaths, '#d29c42', 2.6),
      drawSpeckles(context, { count: 120, spread: [58], color: '#ffffff', width: 1.4, length: 0.3 }),
    ],
  });
}

/** An octopus ball with sauce, mayonnaise and green laver, 68 units across. */
export const drawTakoyaki = (context) => [
  drawBlob(context, { radii: [35], ramp: 'crust', jitter: 0.04, elevation: 5, browning: 0.4 }),
  translateGroup([-2, -3], drawBlob(context, { radii: [25, 23], ramp: '#7a3316', jitter: 0.2, elevation: 0, bevel: 2, isGlossy: true })),
  drawDrizzle(context, { ramp: 'dough', size: [42, 26], turnCount: 5, thickness: 2.4 }),
  drawSpeckles(context, { count: 22, spread: [21], color: '#5ea832', width: 2, length: 1.4 }),
];

/** A cuboid of tofu or jelly in three-quarter view, about 92 by 78 units; its top face is centered at (0, -14). */
export function drawCutBlock(context, { ramp = 'ivory' }) {
  const [light, base, shade] = getRamp(ramp);
  return drawSolid(context, 'M-46 -20L10 -38L46 -10V18L-10 40L-46 8Z', ramp, {
    elevation: 4,
    fill: context.addLinearGradient([light, base]),
    details: [
      fillPath('M-46 -20L-10 10V40L-46 8Z', shade, 0.5),
      fillPath('M-10 10L46 -10V18L-10 40Z', shade),
      strokePath('M-42 -17L-10 10L42 -8.5M-10 10V34', HIGHLIGHT_COLOR, 1.4, 0.55),
    ],
  });
}

/** A pouch of seasoned fried tofu stuffed with rice, about 60 by 104 units. */
export const drawInari = (context) =>
  drawSolid(context, 'M-24 -52Q0 -48 24 -52C35 -24 35 24 24 52Q0 48 -24 52C-35 24 -35 -24 -24 -52Z', '#d9923a', {
    elevation: 5,
    bevel: 7,
    details: [
      drawBrowning(context, { count: 6, spread: [24, 44], radius: 14, color: '#a8500f', opacity: 0.35 }),
      drawSpeckles(context, { count: 60, spread: [30, 52], color: '#a9601a', width: 1.2, length: 4, opacity: 0.5 }),
      strokePath('M-22 -50l9 13M22 -50l-9 13M-22 50l9 -13M22 50l-9 -13', '#8a4c13', 1.3, 0.7),
      strokePath('M-19 -26q-4 12 -3 26', HIGHLIGHT_COLOR, 2.6, 0.6),
    ],
  });
