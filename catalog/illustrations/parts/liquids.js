import { createBlobPath, createEllipsePath, createOpenPath, getPolarPoint, mapRange, scatterPoints } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawHighlight, drawSolid, getShadowOffset } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawBlob } from './shapes.js';

export function drawBroth(context, { radius = 112, ramp, oilColor = '#ffe08a' }) {
  const { random } = context;
  const [light, base, shade] = getRamp(ramp);
  const droplets = scatterPoints(random, Math.round(radius ** 2 / 170) + 4, radius * 0.92).map((point) =>
    createEllipsePath(1 + random() ** 2 * 3.6, undefined, point),
  );
  return [
    drawSolid(context, createEllipsePath(radius), ramp, {
      elevation: 0,
      bevel: -radius * 0.05,
      fill: context.addRadialGradient([
        [0.35, light],
        [0.88, base],
        [1, base],
      ]),
      details: [strokePath(createEllipsePath(radius), shade, 4, 0.5), fillPath(droplets, oilColor, 0.35), strokePath(droplets, oilColor, 0.7, 0.7)],
    }),
    drawHighlight(context, radius * 0.87, 2, { opacity: 0.45, span: 0.2 }),
  ];
}

/** Translucent broth that submerges the outer edges of the layers below it. */
export function drawBrothOverlay(context, { radius, ramp }) {
  const [light, base] = getRamp(ramp);
  return fillPath(
    createEllipsePath(radius),
    context.addRadialGradient([
      [0.4, light, 0.04],
      [0.7, light, 0.22],
      [0.9, base, 0.6],
      [1, base, 0],
    ]),
  );
}

export function drawSauce(context, { radii: [radiusX, radiusY], ramp, jitter = 0.07 }) {
  const { random } = context;
  const [light, , shade] = getRamp(ramp);
  const centers = scatterPoints(random, Math.ceil((radiusX * radiusY) / 260), radiusX * 0.85, radiusY * 0.85);
  const lumps = centers.map((center) => createBlobPath(random, random(5, 10), random(5, 8), { center, vertexCount: 6, jitter: 0.25 }));
  return drawSolid(context, createBlobPath(random, radiusX, radiusY, { jitter, vertexCount: 18 }), ramp, {
    elevation: 1.8,
    bevel: 3,
    details: [
      translateGroup(getShadowOffset(context, 2), fillPath(lumps, shade, 0.4)),
      fillPath(lumps, light, 0.6),
      drawHighlight(context, 5, 1.6, { centers: centers.filter((_, index) => index % 2 === 0), opacity: 0.55, span: 0.5 }),
    ],
  });
}

/** A swirled mound of mash, cream or dip of `radius`. */
export function drawSwirledMound(context, { radius = 20, ramp = 'ivory' }) {
  const spiralPath = createOpenPath(mapRange(17, (index) => getPolarPoint(index * 0.75, radius * (0.08 + index * 0.044 + context.random(-0.03, 0.03)))));
  const width = 1 + radius * 0.06;
  return [
    drawBlob(context, { radii: [radius], ramp, jitter: 0.08, vertexCount: 16, elevation: 2 }),
    strokePath(spiralPath, getRamp(ramp)[2], width, 0.7),
    translateGroup([-width * 0.6, -width * 0.8], strokePath(spiralPath, getRamp(ramp)[0], width * 0.8)),
  ];
}
