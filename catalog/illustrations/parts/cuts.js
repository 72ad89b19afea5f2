import {
  addPoints,
  createBlobPath,
  createClosedPath,
  createEllipsePath,
  createOpenPath,
  createSegmentPath,
  getPolarPoint,
  mapRange,
  rotatePoint,
  scatterPoints,
  TAU,
} from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawCoatedSolid, drawHighlight, drawSolid, drawStrands } from '../shading.js';
import { fillPath, strokePath } from '../svg.js';

export function drawCube(context, { ramp = 'ivory', size: [width, height] = [25, 25], sauce }) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([x, y]) => [x * width * context.random(0.46, 0.54), y * height * context.random(0.46, 0.54)]);
  return drawCoatedSolid(context, createClosedPath(corners, 0.16), ramp, {
    sauce,
    radius: Math.max(width, height) * 0.58,
    bevel: Math.min(width, height) * 0.19,
  });
}

export function drawChunk(context, { ramp, radius = 18, sauce, isFibrous = false }) {
  const { random } = context;
  const corners = mapRange(5, (index) => getPolarPoint((index / 5) * TAU + random(-0.3, 0.3), radius * random(1, 1.25), radius * random(0.85, 1.05)));
  const path = isFibrous ? createBlobPath(random, radius * 1.15, radius * 0.85, { jitter: 0.2, vertexCount: 16 }) : createClosedPath(corners, 0.3);
  const fiberPaths = mapRange(6, (column) =>
    createOpenPath(mapRange(4, (row) => [((column - 2.5) * radius) / 3 + random(-2.5, 2.5), (row - 1.5) * radius * 0.4])),
  );
  return [
    drawCoatedSolid(context, path, ramp, {
      sauce,
      radius,
      elevation: 1.5,
      bevel: radius * 0.26,
      details: isFibrous && strokePath(fiberPaths, getRamp(ramp)[3], 1.2, 0.5),
    }),
    drawHighlight(context, radius * 0.5, 1.8, { opacity: 0.6 }),
  ];
}

/** Pile of thin strips; `disorder` is the angular range in radians and `tipRamp` adds sprout heads. */
export function drawShreds(context, { ramp, count, spread, length = 30, width = 3, disorder = 3, curl = 6, tipRamp, layerCount = 3, shadowOpacity }) {
  const { random } = context;
  return mapRange(layerCount, () => {
    const strands = scatterPoints(random, Math.ceil(count / layerCount), ...spread).map((center) => {
      const angle = random(-disorder, disorder);
      const halfLength = length * random(0.38, 0.58);
      return [
        [-halfLength, 0],
        [0, random(-curl, curl)],
        [halfLength, 0],
      ].map((point) => addPoints(center, rotatePoint(point, angle)));
    });
    return [
      drawStrands(context, strands.map(createOpenPath), ramp, width, shadowOpacity),
      tipRamp &&
        drawStrands(
          context,
          strands.map((points) => createSegmentPath(points[2], random(0, TAU), 2.4)),
          tipRamp,
          width + 2,
          0,
        ),
    ];
  });
}

export function drawRoundSlice(context, { ramp = 'cabbage', skinRamp = 'herb', radius = 15 }) {
  const seedPaths = mapRange(6, (index) => createSegmentPath(getPolarPoint((index / 6) * TAU, radius * 0.36), (index / 6) * TAU, radius * 0.18));
  return [
    drawSolid(context, createEllipsePath(radius), skinRamp, { elevation: 2 }),
    fillPath(createEllipsePath(radius - 2.2), context.addRadialGradient([getRamp(ramp)[1], getRamp(ramp)[0], getRamp(ramp)[1]])),
    strokePath(seedPaths, getRamp(ramp)[2], 1.8),
  ];
}

/** A heap of glossy beans, peas, kernels or berries with the half size `radii`, over an ellipse of radii `spread`. */
export const drawGlossyHeap = (context, { count, spread, ramp, radii = [6] }) =>
  scatterPoints(context.random, count, ...spread).map((center) =>
    context.transformGroup([...center, context.random(0, 180)], (pieceContext) => [
      drawSolid(pieceContext, createEllipsePath(...radii), ramp, { elevation: 1.5, bevel: radii.at(-1) * 0.25 }),
      drawHighlight(pieceContext, radii.at(-1) * 0.5, 1.5, { opacity: 0.65 }),
    ]),
  );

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
