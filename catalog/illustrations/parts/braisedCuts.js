import { createBlobPath, createEllipsePath, createRectanglePath, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawCoatedSolid, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath } from '../svg.js';
import { drawChunk } from './cuts.js';
import { drawSlab } from './shapes.js';

/** A piece of rib with the bone to the right, about 80 by 46 units. */
export const drawBoneInRib = (context, { ramp = 'beef' }) => [
  context.transformGroup([12, 0], (boneContext) => drawSlab(boneContext, { size: [64, 15], cornerRadius: 5, ramp: 'dough' })),
  context.transformGroup([-6, 0], (meatContext) => drawChunk(meatContext, { ramp, radius: 27, isFibrous: true })),
];

/** A grilled strip of short rib cut across three bones, about 150 by 50 units. */
export const drawFlankenRib = (context) => [
  drawSolid(context, 'M-70 -20Q-30 -27 0 -22T68 -22Q80 -4 72 18Q46 30 22 22Q0 30 -24 22Q-50 30 -72 18Q-80 0 -70 -20Z', 'mince', {
    elevation: 4,
    bevel: 4,
    details: [
      drawBrowning(context, { count: 8, spread: [62, 18], radius: 13, color: '#54200a', opacity: 0.45 }),
      strokePath(
        mapRange(6, (index) => `M${index * 23 - 64} 0l10 18`),
        '#54200a',
        4,
        0.6,
      ),
      strokePath('M-52 6l14 -1M8 5l16 -1', HIGHLIGHT_COLOR, 2, 0.6),
    ],
  }),
  [-46, 0, 46].map((x) => [
    drawSolid(context, createEllipsePath(14, 8, [x, -12]), 'dough', { elevation: 1 }),
    fillPath(createEllipsePath(8, 3.5, [x, -12]), '#d9a877'),
  ]),
];

/** A whole chicken or duck with its legs crossed downward, about 150 by 170 units. */
export function drawTrussedBird(context, { ramp = 'dough' }) {
  const drawSkin = (path, details) => drawSolid(context, path, ramp, { elevation: 4, bevel: 6, details });
  const sides = [-1, 1];
  return [
    sides.map((side) => drawSkin(`M${side * 36} -62Q${side * 82} -62 ${side * 72} -8Q${side * 56} -2 ${side * 40} -20Z`)),
    drawSkin('M0 -80C44 -82 62 -44 56 0C52 36 24 58 0 58S-52 36 -56 0C-62 -44 -44 -82 0 -80Z', [
      strokePath('M0 -62Q3 -14 0 34', getRamp(ramp)[2], 3),
      drawSpeckles(context, { count: 50, spread: [48, 62], color: getRamp(ramp)[2] }),
    ]),
    sides.map((side) =>
      context.transformGroup([side * 42, 26, side * 42], (legContext) =>
        drawSolid(legContext, 'M0 -34C34 -34 30 16 7 42V64C18 72 8 84 0 77C-8 84 -18 72 -7 64V42C-30 16 -34 -34 0 -34Z', ramp, { elevation: 3, bevel: 5 }),
      ),
    ),
  ];
}

/** A cube of red-braised pork belly with the skin upward, 50 units across. */
export const drawBraisedBellyCube = (context) =>
  drawSolid(context, createRectanglePath(50, 50, 11), 'mince', {
    elevation: 4,
    bevel: 4,
    details: [
      strokePath('M-26 -5Q0 -1 26 -6', '#eeb06a', 9, 0.9),
      strokePath('M-26 13Q0 16 26 11', '#e39c56', 4, 0.8),
      fillPath('M-26 -26H26V-10Q0 -6 -26 -9Z', '#96290f'),
      strokePath('M-15 -18q9 -3 19 -1', HIGHLIGHT_COLOR, 2.6, 0.75),
    ],
  });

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

/** A curled, crosshatched piece of squid, about 58 by 26 units. */
export const drawCrosshatchedSquid = (context, { ramp = 'ivory' }) =>
  drawSolid(context, 'M-28 -8Q0 -19 28 -8Q33 2 26 12Q0 5 -26 12Q-33 2 -28 -8Z', ramp, {
    bevel: 3,
    details: strokePath(
      mapRange(8, (index) => `M${index * 10 - 44} -16l20 30m0 -30l-20 30`),
      getRamp(ramp)[3],
      1.1,
      0.55,
    ),
  });

/** A crosscut of a blue-backed fish with the skin upward, about 84 by 64 units. `sauce` is the ramp of its coating. */
export const drawFishCrosscut = (context, { sauce }) =>
  drawCoatedSolid(context, 'M-36 -30Q4 -37 44 -27L36 28Q-4 37 -44 29Z', 'steel', {
    sauce,
    radius: 36,
    elevation: 4,
    bevel: 4,
    details: [
      fillPath('M-46 -38H46V-4Q0 2 -46 -4Z', '#5d7f96', 0.9),
      strokePath(
        mapRange(6, (index) => `M${index * 13 - 28} -33q-7 7 -1 13t-4 12`),
        '#2d4457',
        2.6,
        0.8,
      ),
      strokePath('M44 -27L36 28', '#f0cfa4', 13),
    ],
  });

/** A peeled tea egg with its marbling, about 60 by 78 units. */
export const drawMarbledEgg = (context) =>
  drawSolid(context, 'M0 -40C20 -40 30 -10 30 8C30 28 16 38 0 38S-30 28 -30 8C-30 -10 -20 -40 0 -40Z', '#dba566', {
    elevation: 4,
    bevel: 6,
    details: [
      strokePath(
        'M-22 -24L-6 -16L8 -26L6 -40M8 -26L24 -16M-6 -16L-4 2L-20 10L-30 2M-4 2L14 6L24 -16M14 6L18 22L30 20M18 22L0 26L-4 38M0 26L-14 22L-20 10M-14 22L-22 30M-4 2L0 26',
        '#8a4a1c',
        1.8,
        0.65,
      ),
      strokePath('M-19 -8Q-17 -24 -7 -30', HIGHLIGHT_COLOR, 3, 0.7),
    ],
  });
