import { createClosedPath, createEllipsePath, createSegmentPath, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

const createStarPath = (pointCount, outerRadius, innerRadius, rounding) =>
  createClosedPath(
    mapRange(pointCount * 2, (index) => getPolarPoint((index / pointCount) * Math.PI, index % 2 ? innerRadius : outerRadius)),
    rounding,
  );

const createRadialPaths = (count, getRadius, length) =>
  mapRange(count, (index) => createSegmentPath(getPolarPoint((index / count) * TAU, getRadius(index)), (index / count) * TAU, length));

/** A citrus fruit or Asian pear, about 84 units across. */
export const drawSpeckledFruit = (context, { ramp, speckleColor = getRamp(ramp)[2], radii = [42, 38] }) => [
  drawSolid(context, createEllipsePath(...radii), ramp, {
    elevation: 4,
    bevel: 6,
    details: drawSpeckles(context, { count: 70, spread: radii, color: speckleColor, width: 1.2, length: 0.2, opacity: 0.7 }),
  }),
  drawHighlight(context, radii[1] * 0.76, 3.6, { opacity: 0.55, span: 0.3 }),
];

/** A leaf that starts at the origin and points right, 44 units long. */
export const drawFruitLeaf = (context, { ramp = 'herb' }) =>
  drawSolid(context, 'M0 0Q18 -19 44 0Q18 19 0 0Z', ramp, {
    details: strokePath('M2 0H38M10 0l8 -6M10 0l8 6M21 0l7 -5M21 0l7 5', '#c4e996', 0.9, 0.8),
  });

/** A star-shaped calyx of `radius`. */
export const drawCalyx = (context, { ramp = 'herb', pointCount = 5, radius = 20, innerRatio = 0.3, rounding = 0.15 }) => [
  drawSolid(context, createStarPath(pointCount, radius, radius * innerRatio, rounding), ramp, { elevation: 1.2 }),
  drawSolid(context, createEllipsePath(radius * 0.14), ramp, { elevation: 1 }),
];

/** The cut face of a citrus fruit, 76 units across. */
export function drawCitrusHalf(context, { ramp = '#ffa11f', skinRamp = ramp }) {
  const segmentPaths = mapRange(10, (index) => {
    const getPoint = (offset, radius) => getPolarPoint(((index + offset) / 10) * TAU, radius);
    return createClosedPath([getPoint(0.5, 3), getPoint(0.05, 31), getPoint(0.5, 32), getPoint(0.95, 31)], 0.2);
  });
  return [
    drawSolid(context, createEllipsePath(38), skinRamp, { elevation: 4 }),
    fillPath(createEllipsePath(34.5), '#fff4d6'),
    fillPath(segmentPaths, context.addRadialGradient(getRamp(ramp).slice(0, 2))),
    strokePath(
      createRadialPaths(37, () => context.random(15, 27), 4),
      '#fff4d6',
      0.9,
      0.55,
    ),
  ];
}

/** A peeled mandarin segment, about 44 by 26 units. */
export const drawMandarinSegment = (context) =>
  drawSolid(context, 'M-22 -6Q-21 -12 -12 -9Q0 -6 12 -9Q21 -12 22 -6C20 22 -20 22 -22 -6Z', '#ffa526', {
    bevel: 3,
    details: strokePath('M-14 -7Q0 -3 14 -7M-5 -4l-8 9M0 -4v13M5 -4l8 9', '#fff0cc', 1, 0.8),
  });

/** A blueberry, 22 units across. */
export const drawCrownedBlueberry = (context) => [
  drawSolid(context, createEllipsePath(11, 10.4), 'blueberry', { bevel: 2.4, elevation: 1.6 }),
  translateGroup([2, -2], [strokePath(createEllipsePath(3.8), '#a3aee0', 1, 0.6), fillPath(createStarPath(5, 4, 2, 0.1), '#2c3263')]),
  drawHighlight(context, 8, 1.3, { opacity: 0.4 }),
];

/** Two cherries on joined stems, about 66 by 78 units. */
export const drawCherryPair = (context) => [
  [
    [-17, 18, 12],
    [17, 22, -10],
  ].map((transform) =>
    context.transformGroup(transform, (cherryContext) => [
      drawSolid(cherryContext, 'M0 -12C20 -22 24 16 0 16S-20 -22 0 -12Z', '#cf1f35', { bevel: 3.5 }),
      drawHighlight(cherryContext, 10.5, 2.4),
    ]),
  ),
  drawStrands(context, 'M-15 9Q-10 -18 4 -36Q14 -14 15 13', 'lettuce', 1.8),
];

/** A whole peach, about 92 units across. */
export const drawWholePeach = (context) => [
  drawSolid(context, 'M0 -36C24 -52 48 -32 46 -2C44 28 16 40 0 46C-16 40 -44 28 -46 -2C-48 -32 -24 -52 0 -36Z', '#ffc294', {
    elevation: 4,
    bevel: 6,
    details: [
      translateGroup([2, -10], drawBrowning(context, { count: 4, spread: [28, 18], radius: 40, color: '#f4586a', opacity: 0.6 })),
      strokePath('M0 -36C18 -16 18 20 1 44', '#d9505a', 1.8, 0.6),
    ],
  }),
  drawHighlight(context, 34, 4, { opacity: 0.4, span: 0.3 }),
];

/** The cut face of a kiwi, about 64 units across. */
export const drawKiwiHalf = (context) => [
  drawSolid(context, createEllipsePath(32), '#96703c', { elevation: 3 }),
  fillPath(
    createEllipsePath(29.6),
    context.addRadialGradient([
      [0.25, '#dcee86'],
      [0.65, '#9ccf3e'],
      [1, '#74b52e'],
    ]),
  ),
  strokePath(
    createRadialPaths(22, () => 18, 15),
    '#eaf6b0',
    0.9,
    0.7,
  ),
  strokePath(
    createRadialPaths(26, (index) => (index % 2 ? 12.5 : 16), 1.3),
    '#2e2412',
    1.6,
  ),
  fillPath(createEllipsePath(8.5, 7.5), '#fbfad8'),
];

/** A triangle of watermelon with the tip upward, about 90 by 96 units. */
export function drawWatermelonSlice(context) {
  const rindPath = 'M-52 29Q0 64 52 29';
  const seedPaths = [
    [0, -16],
    [-10, 2],
    [9, 1],
    [-19, 18],
    [0, 19],
    [19, 17],
  ].map((center) => createSegmentPath(center, TAU / 4 - center[0] / 50, 2.6));
  return drawSolid(context, 'M-3 -46Q0 -51 3 -46L46 33Q0 62 -46 33Z', '#f8505a', {
    elevation: 4,
    details: [
      drawSpeckles(context, { count: 40, spread: [36, 40], color: '#ffb3a8', opacity: 0.6 }),
      strokePath(rindPath, '#fbf7d6', 22),
      strokePath(rindPath, '#b8dc7c', 14),
      strokePath(rindPath, '#2f8136', 9),
      strokePath(seedPaths, '#46231a', 2.8),
    ],
  });
}

/** A crescent of melon with a scored top, about 130 by 56 units. */
export function drawMelonCrescent(context, { ramp = '#ffab55', skinRamp = '#8fb565' }) {
  const rindPath = 'M-66 -16C-48 48 48 48 66 -16';
  return drawSolid(context, `${rindPath}L44 -18C24 2 -24 2 -44 -18Z`, ramp, {
    elevation: 4,
    details: [
      strokePath('M-30 -10l-9 28M-10 -4l-3 32M10 -4l3 32M30 -10l9 28', getRamp(ramp)[2], 1.2, 0.8),
      strokePath('M44 -16C24 4 -24 4 -44 -16', '#fff6d8', 3, 0.5),
      strokePath(rindPath, '#e4f0a6', 15),
      strokePath(rindPath, getRamp(skinRamp)[1], 7),
    ],
  });
}

/** A bunch of grapes with the stem upward, about 104 by 144 units. */
export function drawGrapeBunch(context, { ramp }) {
  const drawRows = (rows, berryRamp) =>
    rows.map(([y, count]) =>
      mapRange(count, (index) =>
        translateGroup(
          [(index - (count - 1) / 2) * 25, y + context.random(-3, 3)],
          [drawSolid(context, createEllipsePath(14.5, 15.5), berryRamp, { bevel: 3 }), drawHighlight(context, 9.5, 2.2, { opacity: 0.6 })],
        ),
      ),
    );
  return [
    drawStrands(context, 'M0 -40Q-2 -58 4 -70', '#8a9a3c', 4),
    [-16, 200].map((degrees) => context.transformGroup([0, -54, degrees, 0.9], (leafContext) => drawFruitLeaf(leafContext, {}))),
    drawRows(
      [
        [58, 1],
        [40, 2],
        [18, 3],
        [-12, 4],
      ],
      getRamp(ramp)[2],
    ),
    drawRows(
      [
        [30, 1],
        [8, 2],
        [-34, 3],
        [-13, 3],
      ],
      ramp,
    ),
  ];
}
