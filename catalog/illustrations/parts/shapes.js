// General-purpose parts, for foods that need no part of their own.
import { createBlobPath, createEllipsePath, createOpenPath, createRectanglePath, mapRange } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawStrands } from '../shading.js';
import { strokePath } from '../svg.js';

/** Draws nothing; it moves or repeats its child layers together. */
export const drawGroup = () => [];

/** `browning` is the opacity of seared patches; `hasGrillMarks` adds diagonal stripes. */
function drawSurface(
  context,
  path,
  [radiusX, radiusY],
  { ramp, elevation = 3, bevel = Math.min(6, radiusY * 0.2), browning, hasGrillMarks, isGlossy, isShaded },
) {
  const radius = Math.min(radiusX, radiusY);
  const grillPaths = mapRange(11, (index) => `M${(index - 5) * 24 - radiusY * 0.4} ${-radiusY * 0.62}l${radiusY * 0.8} ${radiusY * 1.24}`);
  return drawSolid(context, path, ramp, {
    elevation,
    bevel,
    fill: isShaded ? getRamp(ramp)[2] : undefined,
    details: [
      browning && drawBrowning(context, { count: 9, spread: [radiusX * 0.85, radiusY * 0.85], radius: radius * 0.42, color: '#9a450e', opacity: browning }),
      hasGrillMarks && [strokePath(grillPaths, '#7a330c', 9, 0.25), strokePath(grillPaths, '#54200a', 4, 0.6)],
      isGlossy && drawHighlight(context, radius * 0.66, Math.min(4, radius * 0.16), { opacity: 0.65 }),
    ],
  });
}

export const drawDisc = (context, { radii: [radiusX, radiusY = radiusX], ...options }) =>
  drawSurface(context, createEllipsePath(radiusX, radiusY), [radiusX, radiusY], options);

export const drawBlob = (context, { radii: [radiusX, radiusY = radiusX], jitter = 0.08, vertexCount = 14, ...options }) =>
  drawSurface(context, createBlobPath(context.random, radiusX, radiusY, { jitter, vertexCount }), [radiusX, radiusY], options);

export const drawSlab = (context, { size: [width, height], cornerRadius = 6, ...options }) =>
  drawSurface(context, createRectanglePath(width, height, cornerRadius), [width / 2, height / 2], options);

/** A solid with the SVG outline `path`; `radii` is its approximate half size. */
export const drawShape = (context, { path, radii = [30, 30], ...options }) => drawSurface(context, path, radii, options);

/** A flat stroke along the SVG `path`. */
export const drawLine = (_context, { path, color, width = 2, opacity }) => strokePath(path, color, width, opacity);

/** A zigzag of sauce over an area of `size`, or a strand along the SVG `path`. */
export function drawDrizzle(context, { ramp, size: [width, height] = [90, 40], turnCount = 8, thickness = 3.5, path }) {
  const points = mapRange(turnCount + 1, (index) => [
    (index / turnCount - 0.5) * width,
    (index % 2 ? 1 : -1) * height * (index % turnCount ? context.random(0.8, 1) : 0.4),
  ]);
  return drawStrands(context, path ?? createOpenPath(points), ramp, thickness, 0.1);
}
