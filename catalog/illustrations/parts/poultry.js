import { createClosedPath, createRectanglePath, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawSpeckles } from '../shading.js';
import { strokePath, translateGroup } from '../svg.js';
import { drawShape, drawSlab } from './shapes.js';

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

/** A grilled chicken breast cut into fanned slices, about 150 by 84 units. */
export const drawCarvedBreast = (context, { ramp = '#e2a152', meatRamp = '#fbe9d0', hasGrillMarks = true }) =>
  [46, 68, 80, 84, 78, 60].map((height, index) =>
    context.transformGroup([60 - index * 24, 0, 16 - index * 2], (sliceContext) => {
      const markPaths = mapRange(5, (row) => `M-12 ${row * 19 - 44}l24 9`);
      return [
        translateGroup([5, 1], drawSlab(sliceContext, { size: [24, height - 2], cornerRadius: 11, ramp: meatRamp, bevel: 1 })),
        translateGroup(
          [-2, 0],
          drawSolid(sliceContext, createRectanglePath(20, height, 10), ramp, {
            elevation: 0,
            bevel: 2,
            details: [
              drawBrowning(sliceContext, { count: 4, spread: [6, height * 0.4], radius: 11, color: '#a5500f', opacity: 0.5 }),
              hasGrillMarks && strokePath(markPaths, '#66290b', 4, 0.7),
            ],
          }),
        ),
      ];
    }),
  );

/** A chicken leg with the bone to the right, about 140 by 66 units. */
export function drawDrumstick(context, { ramp = 'glaze' }) {
  const path = 'M-66 0C-66 -30 -34 -38 -8 -28C10 -21 22 -11 40 -9Q45 0 40 9C22 11 10 23 -8 29C-34 38 -66 30 -66 0Z';
  return [
    drawSolid(context, 'M34 -6H58C62 -18 78 -12 71 0C78 12 62 18 58 6H34Z', 'dough', { bevel: 2.5 }),
    drawShape(context, { path, radii: [58, 30], ramp, elevation: 4.5, browning: 0.6 }),
    translateGroup([-24, 0], drawSpeckles(context, { count: 30, spread: [34, 23], color: getRamp(ramp)[3], opacity: 0.5 })),
    drawHighlight(context, 22, 3, { centers: [[-32, 0]], opacity: 0.6 }),
  ];
}

/** A chopped piece of poached chicken with its yellow skin, about 36 by 68 units. */
export function drawPoachedChickenCut(context) {
  const createCutPath = (points) =>
    createClosedPath(
      points.map((point) => point.map((value) => value + context.random(-2.5, 2.5))),
      0.35,
    );
  const fiberPaths = mapRange(7, (index) => `M-4 ${index * 9 - 24}q10 -1 20 -7`);
  const skinRamp = '#f2c25c';
  // prettier-ignore
  const [meatPath, skinPath] = [[[-17, -31], [15, -35], [21, 0], [16, 33], [-17, 34]], [[-19, -33], [6, -35], [1, -10], [7, 12], [1, 34], [-19, 35]]].map(createCutPath);
  return [
    drawSolid(context, meatPath, '#fae0c4', { bevel: 3, details: strokePath(fiberPaths, '#dfb088', 1.1) }),
    drawSolid(context, skinPath, skinRamp, { elevation: 1, bevel: 3, details: strokePath('M-10 -22q-2 8 -1 16', HIGHLIGHT_COLOR, 2.4, 0.7) }),
  ];
}
