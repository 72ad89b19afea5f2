import { createBlobPath, createClosedPath, createEllipsePath, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawHighlight, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { fillPath, strokePath } from '../svg.js';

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

/** A disc of `radius` with `fluteCount` scallops: a tart shell, wrapper or moulded cake. `isEmbossed` adds a flower relief. */
export function drawFlutedDisc(context, { radius = 40, ramp, fluteCount = 12, isEmbossed = false }) {
  const pointCount = fluteCount * 3;
  const path = createClosedPath(mapRange(pointCount, (index) => getPolarPoint((index / pointCount) * TAU, radius * (index % 3 ? 1.02 : 0.86))));
  const petalPaths = mapRange(6, (index) => {
    const angle = (index / 6) * TAU;
    return createClosedPath(
      [
        [0, 0.1],
        [-0.48, 0.46],
        [0, 0.66],
        [0.48, 0.46],
      ].map(([offset, distance]) => getPolarPoint(angle + offset, radius * distance)),
    );
  });
  return [
    drawSolid(context, path, ramp, { elevation: 4, bevel: radius * 0.12 }),
    isEmbossed && [
      fillPath(createEllipsePath(radius * 0.72), getRamp(ramp)[2], 0.6),
      drawStrands(context, [createEllipsePath(radius * 0.72), ...petalPaths, createEllipsePath(radius * 0.08)], ramp, radius * 0.07),
    ],
  ];
}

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
