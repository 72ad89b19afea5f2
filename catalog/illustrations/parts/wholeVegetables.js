import { createBlobPath, createEllipsePath, createRectanglePath, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

/** A carrot or daikon with the leaves to the left, about 190 by 42 units. */
export const drawTaproot = (context, { ramp = 'carrot' }) => [
  [-24, 22, 0].map((degrees) =>
    context.transformGroup([-60, 0, degrees], (leafContext) =>
      drawSolid(leafContext, 'M0 -2L-16 -3Q-20 -11 -27 -7Q-34 -13 -39 -6Q-52 0 -39 6Q-34 13 -27 7Q-20 11 -16 3L0 2Z', 'lettuce', {
        details: strokePath('M0 0H-40', '#e4f5b4', 1.4),
      }),
    ),
  ),
  drawSolid(context, 'M-48 -21C-6 -22 50 -12 80 -2Q84 0 80 2C50 12 -6 22 -48 21C-70 20 -70 -20 -48 -21Z', ramp, {
    elevation: 4,
    bevel: 5,
    details: strokePath('M-38 -20q4 8 3 16M-18 20q4 -8 3 -15M2 -18q3 6 2 13M24 14q3 -5 2 -11M44 -10q2 4 1 8', getRamp(ramp)[3], 1.2, 0.5),
  }),
];

/** An eggplant with the stem to the left, about 160 by 60 units. */
export const drawWholeEggplant = (context) => [
  drawSolid(context, 'M-56 -18C-24 -14 4 -22 36 -28C86 -34 90 28 40 31C0 33 -40 22 -60 8Z', '#63307e', { elevation: 4, bevel: 7 }),
  strokePath('M-12 -8Q14 -11 42 -17', HIGHLIGHT_COLOR, 4, 0.45),
  drawStrands(context, 'M-60 -6Q-72 -10 -78 -18', 'herb', 6),
  drawSolid(context, 'M-54 -20L-30 -16L-44 -8L-28 2L-46 4L-38 19C-66 14 -72 -14 -54 -20Z', 'herb'),
];

/** A bell pepper from the side, about 80 by 100 units. */
export const drawWholeBellPepper = (context, { ramp = 'tomato' }) => [
  drawSolid(context, 'M0 -34C22 -50 44 -36 40 -6C38 22 34 48 16 42Q0 52 -16 42C-34 48 -38 22 -40 -6C-44 -36 -22 -50 0 -34Z', ramp, {
    elevation: 4,
    bevel: 6,
    details: strokePath('M-6 -32C-22 -20 -20 16 -16 42M6 -32C22 -20 20 16 16 42', getRamp(ramp)[2], 2.4, 0.8),
  }),
  strokePath('M-30 -24q-3 10 -1 22M-7 -18q-3 8 -2 18', HIGHLIGHT_COLOR, 3.4, 0.55),
  drawSolid(context, createEllipsePath(12, 5, [0, -35]), 'herb', { elevation: 1 }),
  drawStrands(context, 'M0 -36Q-1 -48 7 -53', 'herb', 6),
];

/** An ear of corn, about 210 by 60 units. */
export function drawCornEar(context) {
  const kernelPath = createRectanglePath(11, 11, 4);
  const kernelFill = context.addLinearGradient(['#fff2a0', '#ffd338', '#f3b31c']);
  const kernels = mapRange(20, (column) =>
    mapRange(5, (row) => {
      const rowHeight = 12 - Math.max(0, column - 10) ** 2 * 0.045;
      return translateGroup(
        [column * 11.5 - 106 + (row % 2) * 3, (row - 2) * rowHeight],
        [fillPath(kernelPath, kernelFill), strokePath(kernelPath, '#d99a14', 0.7)],
      );
    }),
  );
  return drawSolid(context, 'M-86 -29C-20 -32 50 -30 90 -19C110 -12 110 12 90 19C50 30 -20 32 -86 29C-110 26 -110 -26 -86 -29Z', '#e8a91c', {
    elevation: 4,
    details: kernels,
  });
}

/** Half a cooked tuber with its flesh to the right, about 120 by 64 units. */
export const drawSweetPotatoHalf = (context) => [
  drawSolid(context, 'M34 -31C-4 -36 -44 -24 -68 -4Q-72 1 -66 5C-42 26 -4 36 34 31Z', '#a03c5a', {
    elevation: 4,
    bevel: 7,
    details: [
      drawBrowning(context, { count: 5, spread: [46, 20], radius: 16, color: '#4d1c22', opacity: 0.45 }),
      strokePath('M-40 -8q2 4 0 8M-18 8q2 4 0 9M-8 -20q2 4 0 8', '#e09aa4', 1.4, 0.7),
    ],
  }),
  translateGroup(
    [32, 0],
    drawSolid(context, createBlobPath(context.random, 25, 32, { jitter: 0.1, vertexCount: 18 }), '#ffc93a', {
      elevation: 1,
      bevel: 4,
      details: [
        drawBrowning(context, { count: 4, spread: [14, 20], radius: 12, color: '#f59a14', opacity: 0.6 }),
        drawSpeckles(context, { count: 20, spread: [19, 26], color: '#fff0a8', length: 4 }),
      ],
    }),
  ),
];

/** A pod of three soybeans, about 76 by 22 units. */
export const drawSoybeanPod = (context) =>
  drawSolid(context, 'M-38 -4Q-24 -14 -12 -8Q0 -13 11 -8Q26 -14 39 -9C34 8 22 12 12 9Q0 15 -11 9C-22 13 -34 8 -38 -4Z', '#82bf42', {
    bevel: 3,
    details: [-22, 0, 22].map((x) =>
      fillPath(
        createEllipsePath(9, 7, [x, -1]),
        context.addRadialGradient([
          [0.2, '#d5ee8c', 0.9],
          [1, '#d5ee8c', 0],
        ]),
      ),
    ),
  });

/** A cooked bean, about 24 by 15 units. */
export const drawCookedBean = (context, { ramp = '#9c3430' }) => [
  drawSolid(context, 'M0 -5C14 -12 17 8 0 8S-14 -12 0 -5Z', ramp, { elevation: 1.5, bevel: 2 }),
  strokePath('M-7 0q2 3 6 3', HIGHLIGHT_COLOR, 1.3, 0.5),
];
