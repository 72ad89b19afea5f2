import { createBlobPath, createRectanglePath, createSegmentPath, getPolarPoint, mapRange, scatterPoints, TAU } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawShadow, drawSolid, getShadowOffset } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawSlab } from './shapes.js';

/** Rice pressed into a rectangle of `size`. */
export const drawPackedRice = (context, { size: [width, height] }) =>
  drawSolid(context, createRectanglePath(width, height, 18), 'ivory', { details: drawRice(context, { radii: [width * 0.7, height * 0.7] }) });

/** A lunch box with rice in its left half, centered at (-76, 0), and an empty right half, centered at (76, 0). Each half is 144 by 224 units. */
export const drawRiceBentoBox = (context, { ramp = 'charcoal', innerRamp = 'lacquer' }) => [
  drawSlab(context, { size: [316, 244], cornerRadius: 26, ramp, elevation: 8 }),
  [-76, 76].map((x) =>
    context.transformGroup([x, 0], (halfContext) => drawSlab(halfContext, { size: [144, 224], cornerRadius: 18, ramp: innerRamp, elevation: 0, bevel: -5 })),
  ),
  context.transformGroup([-76, 0], (riceContext) => drawPackedRice(riceContext, { size: [134, 214] })),
];

/** A mound of rice, white unless `ramp` is given. */
export function drawRice(context, { radii: [radiusX, radiusY = radiusX], grainSize = 4.6, ramp }) {
  const { random } = context;
  const [light, base, shade] = ramp ? getRamp(ramp) : [];
  const path = createBlobPath(random, radiusX, radiusY, { jitter: 0.03, vertexCount: 20 });
  const drawGrains = (points, color, shadeColor) => {
    const paths = points.map((point) => createSegmentPath(point, random(0, TAU), grainSize * 1.2));
    return [translateGroup(getShadowOffset(context, 0.7), strokePath(paths, shadeColor, grainSize + 1)), strokePath(paths, color, grainSize)];
  };
  const edgeCount = Math.round(((radiusX + radiusY) * 2) / grainSize);
  const grainCount = Math.round((radiusX * radiusY) / grainSize ** 2 / 2);
  return [
    drawShadow(context, path, 4.5, 0.18),
    fillPath(
      path,
      context.addRadialGradient([
        [0.4, base ?? '#fffef9'],
        [0.8, base ?? '#f9f1de'],
        [1, shade ?? '#eadcbd'],
      ]),
    ),
    drawGrains(
      mapRange(edgeCount, (index) => getPolarPoint((index / edgeCount) * TAU, radiusX - random(0, 3), radiusY - random(0, 3))),
      base ?? '#fdf7e8',
      shade ?? '#d3c19a',
    ),
    drawGrains(scatterPoints(random, grainCount, radiusX - 5, radiusY - 5), base ?? '#fffcf3', shade ?? '#e3d5b5'),
    drawGrains(scatterPoints(random, Math.round(grainCount / 2), radiusX * 0.75, radiusY * 0.75), light ?? '#ffffff', shade ?? '#ebe0c8'),
  ];
}
