import { createBlobPath, createEllipsePath, createOpenPath, getPolarPoint, mapRange } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { strokePath, translateGroup } from '../svg.js';
import { drawFritter } from './fried.js';

/** A sheet of fish cake folded onto a horizontal skewer, about 240 by 44 units. */
export const drawFoldedFishCake = (context) => [
  drawStrands(context, 'M-104 0H136', 'birch', 4),
  mapRange(7, (index) =>
    context.transformGroup([index * 23 - 78, 0, index % 2 ? 24 : -24], (foldContext) =>
      drawSolid(foldContext, 'M-13 -14C-13 -29 13 -29 13 -14V14C13 29 -13 29 -13 14Z', 'onion', {
        bevel: 4,
        details: drawBrowning(foldContext, { count: 4, spread: [8, 18], radius: 8, color: '#c97420', opacity: 0.45 }),
      }),
    ),
  ),
];

/** A fried dough stick of two joined strips, about 230 by 56 units. */
export const drawTwinDoughStick = (context) =>
  [-12, 12].map((y) =>
    context.transformGroup([0, y], (stripContext) =>
      drawSolid(stripContext, 'M-106 -13Q-70 -19 -36 -15T36 -16T106 -13Q122 0 106 13Q70 19 36 15T-36 16T-106 13Q-122 0 -106 -13Z', 'crumb', {
        elevation: 3,
        bevel: 5,
        details: [
          drawBrowning(stripContext, { count: 12, spread: [104, 9], radius: 12, color: '#b9601a', opacity: 0.4 }),
          drawSpeckles(stripContext, { count: 36, spread: [104, 9], color: '#ffe39a', width: 2.6, length: 3, opacity: 0.8 }),
        ],
      }),
    ),
  );

/** A pan-fried flatbread or savory pancake of `radius`. `isCoiled` adds the spiral of a laminated dough. */
export function drawGriddleCake(context, { radius = 104, ramp = 'potato', isCoiled = false }) {
  const path = createBlobPath(context.random, radius, radius, { jitter: 0.04, vertexCount: isCoiled ? 14 : 34 });
  const spiralPath = createOpenPath(mapRange(40, (index) => getPolarPoint(index * 0.7, radius * (index / 43 + context.random(0, 0.04)))));
  return drawSolid(context, path, ramp, {
    elevation: 4,
    bevel: 3,
    details: [
      strokePath(path, '#b9601a', radius * 0.12, 0.4),
      drawBrowning(context, { count: 22, spread: [radius * 0.9], radius: radius * 0.15, color: '#b0540f', opacity: 0.55 }),
      isCoiled && [strokePath(spiralPath, getRamp(ramp)[3], 1.6, 0.5), translateGroup([-2, -2], strokePath(spiralPath, '#fff1c4', 2.4, 0.7))],
    ],
  });
}

/** A crumbed corn dog with its stick to the right, about 230 by 60 units. */
export const drawCrumbedCornDog = (context) => [
  drawStrands(context, 'M60 0H146', 'birch', 7),
  drawFritter(context, { radii: [84, 30], squareness: 0.5 }),
  drawSpeckles(context, { count: 90, spread: [76, 24], color: '#fffdf4', opacity: 0.9 }),
];

/** A mound of shaved ice in a footed bowl, from the side, about 200 by 210 units. The summit is at (0, -90). */
export const drawSnowIceBowl = (context, { ramp = 'ivory', bowlRamp = 'brass' }) => [
  drawSolid(context, createEllipsePath(48, 12, [0, 100]), bowlRamp, { elevation: 4, bevel: 3 }),
  drawSolid(context, createEllipsePath(100, 22, [0, 18]), bowlRamp, { elevation: 0 }),
  drawSolid(context, createBlobPath(context.random, 88, 84, { center: [0, -4], jitter: 0.035, vertexCount: 44 }), ramp, {
    elevation: 0,
    bevel: 9,
    details: drawSpeckles(context, { count: 130, spread: [84], color: getRamp(ramp)[2], width: 1.6, length: 5 }),
  }),
  drawSolid(context, 'M-100 18C-80 50 80 50 100 18C98 122 -98 122 -100 18Z', bowlRamp, { elevation: 2, bevel: 9 }),
  strokePath('M-80 50Q-70 74 -46 83', '#fffdf4', 4, 0.6),
];

/** A wide, flat noodle in a loose curve, about 110 by 50 units. */
export function drawRibbonNoodle(context, { ramp = 'dough' }) {
  const bend = context.random(24, 48);
  const createCurve = (y) => `M-52 ${y}C-24 ${y - bend} 20 ${y + bend} 52 ${y - 8}`;
  return drawSolid(context, `${createCurve(-9)}v19C20 ${10 + bend} -24 ${10 - bend} -52 10Z`, ramp, {
    elevation: 2,
    bevel: 1.5,
    details: strokePath(createCurve(-4), '#fffdf4', 1.6, 0.4),
  });
}

/** A cooked, shucked oyster, about 46 by 32 units. */
export const drawCookedOyster = (context) => [
  drawSolid(context, createBlobPath(context.random, 22, 16, { jitter: 0.14, vertexCount: 26, center: [3, 2] }), '#a8957a', { elevation: 1.5 }),
  drawSolid(context, 'M-22 0C-22 -18 4 -17 18 -4C14 10 -22 18 -22 0Z', 'dough', { elevation: 0, bevel: 3 }),
  strokePath('M-15 -4q4 -6 12 -5', '#ffffff', 2.2, 0.9),
];
