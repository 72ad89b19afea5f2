import { createBlobPath, createClosedPath, createEllipsePath, createOpenPath, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawBlob, drawDisc } from './shapes.js';

export function drawDumpling(context) {
  const { random } = context;
  const crimpPoints = mapRange(15, (index) => {
    const [x, y] = getPolarPoint(Math.PI * (1.06 + (index / 14) * 0.88), index % 2 ? 57 : 53, index % 2 ? 47 : 40);
    return [x, y + 13];
  });
  const path = createClosedPath([[-64, 20], ...crimpPoints, [64, 20], [30, 20], [0, 23], [-30, 20]]);
  const searPath = createClosedPath(
    [
      [-56, 16],
      [-34, -3],
      [-14, -9],
      [12, -9],
      [34, -3],
      [56, 16],
      [26, 17],
      [0, 19],
      [-26, 17],
    ].map(([x, y]) => [x, y + random(-1.5, 1.5)]),
  );
  const pleatPaths = [2, 4, 6, 8, 10, 12].map((index) => {
    const [x, y] = crimpPoints[index];
    return createOpenPath([
      [x, y - 2],
      [x * 0.95 + 5, y + 6],
      [x * 0.82 + 3, y + 15],
    ]);
  });
  return drawSolid(context, path, 'dough', {
    elevation: 4,
    bevel: 2.5,
    details: [
      translateGroup([-1.5, 0], strokePath(pleatPaths, getRamp('dough')[2], 4, 0.7)),
      strokePath(pleatPaths, getRamp('dough')[3], 1.2),
      strokePath(searPath, '#f3c566', 6, 0.75),
      fillPath(
        searPath,
        context.addRadialGradient([
          [0, '#a04c14'],
          [0.6, '#c97420'],
          [1, '#e8a43e'],
        ]),
      ),
      translateGroup(
        [0, 6],
        [
          drawBrowning(context, { count: 7, spread: [36, 8], radius: 7, color: '#6a2a0a', opacity: 0.6 }),
          drawSpeckles(context, { count: 28, spread: [40, 10], color: '#fbd684', width: 1.7, length: 0.5, opacity: 0.55 }),
        ],
      ),
      strokePath('M-26 1q10 -5 20 -5', HIGHLIGHT_COLOR, 1.8, 0.55),
    ],
  });
}

/** A round bun from above. A steamed one is pleated; set `isPleated` to false and `ramp` to `crust` for a baked one. */
export function drawBun(context, { radius = 36, ramp = 'ivory', isPleated = true }) {
  const pleatPaths = mapRange(10, (index) =>
    createOpenPath([0.1, 0.45, 0.72].map((distance) => getPolarPoint((index / 10) * TAU + distance * distance * 1.1, radius * distance))),
  );
  const [, , shade, outline] = getRamp(ramp);
  return [
    drawBlob(context, { radii: [radius], ramp, jitter: 0.03, elevation: 4, bevel: radius * 0.16, isGlossy: !isPleated }),
    isPleated && [
      strokePath(pleatPaths, shade, radius * 0.1, 0.8),
      strokePath(pleatPaths, outline, 1),
      drawDisc(context, { radii: [radius * 0.13], ramp, elevation: 1 }),
    ],
  ];
}

/** The filling of a dumpling, seen through its wrapper. */
const drawFillingTint = (context, path, color) =>
  fillPath(
    path,
    context.addRadialGradient([
      [0.3, color, 0.7],
      [1, color, 0],
    ]),
  );

/** A boiled or steamed dumpling with its pleats upward, about 84 by 54 units. */
export function drawCrescentDumpling(context, { ramp = 'ivory', fillingColor = '#f6c9a0' }) {
  const pleatPaths = mapRange(5, (index) => `M${(index - 2) * 14} ${Math.abs(index - 2) ** 2 * 2.6 - 27}q4 7 ${(2 - index) * 2.5} 15`);
  const [, , shade, outline] = getRamp(ramp);
  return drawSolid(context, 'M-43 6Q-41 -14 -29 -17Q-25 -28 -14 -25Q-7 -33 0 -28Q8 -33 14 -25Q26 -28 29 -17Q41 -14 43 6C30 32 -30 32 -43 6Z', ramp, {
    elevation: 4,
    bevel: 4,
    details: [
      drawFillingTint(context, createEllipsePath(32, 16, [0, 7]), fillingColor),
      strokePath([...pleatPaths, 'M-36 4Q0 -24 36 4'], shade, 3, 0.8),
      strokePath(pleatPaths, outline, 1),
      strokePath('M-20 3q8 -6 18 -6', HIGHLIGHT_COLOR, 2.4, 0.9),
    ],
  });
}

/** A boiled wonton with its loose wrapper upward, about 64 by 58 units. */
export const drawBoiledWonton = (context, { ramp = 'dough' }) => [
  drawSolid(context, 'M-18 10Q-38 0 -32 -16Q-22 -16 -19 -28Q-8 -23 2 -34Q10 -22 23 -27Q23 -15 34 -12Q34 4 18 10Z', ramp, {
    bevel: 2,
    details: strokePath('M-10 -4L-22 -14M-3 -8L-7 -22M5 -8L11 -21M12 -3L24 -10', getRamp(ramp)[2], 2),
  }),
  drawSolid(context, createBlobPath(context.random, 22, 18, { center: [0, 8], jitter: 0.06 }), ramp, {
    elevation: 1.5,
    bevel: 3,
    details: drawFillingTint(context, createEllipsePath(19, 15, [0, 8]), '#ee9f80'),
  }),
  drawHighlight(context, 12, 2, { centers: [[0, 8]] }),
];

/** An unwrapped sticky rice dumpling on bamboo leaves, about 230 by 160 units. */
export const drawZongzi = (context) => [
  [-24, 16].map((degrees) =>
    context.transformGroup([0, 16, degrees], (leafContext) =>
      drawSolid(leafContext, 'M-122 0Q0 -84 122 0Q0 84 -122 0Z', '#5f8f3a', {
        details: strokePath(
          mapRange(7, (index) => `M-122 0Q0 ${(index - 3) * 21} 122 0`),
          '#3c6624',
          1,
          0.6,
        ),
      }),
    ),
  ),
  drawSolid(
    context,
    createClosedPath(
      [
        [0, -88],
        [80, 44],
        [14, 70],
        [-78, 46],
      ],
      0.16,
    ),
    '#d69a4e',
    {
      elevation: 6,
      details: [
        drawSpeckles(context, { count: 260, spread: [84], color: '#b47430', width: 4.6, length: 5 }),
        drawSpeckles(context, { count: 260, spread: [84], color: '#f0c583', width: 3.8, length: 5 }),
        fillPath('M0 -88L84 44L14 72Z', '#7a3a0c', 0.25),
      ],
    },
  ),
];

/** A translucent tapioca dumpling with a shrimp inside, about 72 by 42 units. */
export const drawTapiocaDumpling = (context) =>
  drawSolid(context, 'M-36 12C-34 -32 34 -32 36 12Q0 28 -36 12Z', '#f7e6cc', {
    bevel: 3,
    details: [
      strokePath('M-15 6Q0 -12 15 6', '#f79a5a', 20, 0.4),
      strokePath('M-15 6Q0 -12 15 6', '#ee6230', 11, 0.8),
      strokePath('M-10 -5l4 8M0 -8v10M10 -5l-4 8', '#fbd2ae', 1.4),
      strokePath('M-26 0Q-20 -13 -8 -15', '#ffffff', 3, 0.9),
    ],
  });
