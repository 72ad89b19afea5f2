import { createEllipsePath, createRectanglePath, createSegmentPath, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawShadow, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath } from '../svg.js';
import { drawRings } from './garnishes.js';
import { drawBroth } from './liquids.js';
import { drawBowl } from './vessels.js';

export const RAMPS = {
  bamboo: ['#f3d9a0', '#e2bb74', '#c4964c', '#8f672c'],
  turmeric: ['#ffe36e', '#f9c633', '#e5a01c', '#ad7010'],
  caramelSauce: ['#d9853a', '#b45a1e', '#8c3f12', '#642a0b'],
};

export function drawSteamer(context) {
  const [, , shade, outline] = getRamp('bamboo');
  const slatPaths = mapRange(11, (index) => `M-120 ${index * 22 - 110}h240`);
  const bindingPaths = mapRange(24, (index) => {
    const angle = (Math.floor(index / 3) / 8) * TAU + (index % 3) * 0.035;
    return createSegmentPath(getPolarPoint(angle, 128), angle, 15);
  });
  return [
    drawShadow(context, createEllipsePath(138), 11, 0.12),
    drawSolid(context, createEllipsePath(138), 'bamboo', { bevel: 3 }),
    strokePath([createEllipsePath(131), createEllipsePath(124)], shade, 1.3),
    strokePath(bindingPaths, outline, 2, 0.7),
    drawSolid(context, createEllipsePath(118), 'wood', { elevation: 0, bevel: -9, details: strokePath(slatPaths, outline, 3, 0.55) }),
  ];
}

/** A small dish of dipping sauce. */
export const drawDip = (context, { ramp = 'soy', radius = 38, bowlRamp = 'indigo', oilColor = '#ff9a4a' }) => [
  drawBowl(context, { radius, ramp: bowlRamp, innerRamp: 'porcelain' }),
  drawBroth(context, { radius: radius * 0.72, ramp, oilColor }),
];

/** A dish cover on its plate, from the side. */
export function drawCloche(context, { ramp = 'porcelain', bandRamp = 'indigo' }) {
  const bandColor = getRamp(bandRamp)[1];
  return [
    drawSolid(context, createEllipsePath(120, 30, [0, 50]), ramp, { elevation: 6, bevel: 4 }),
    strokePath(createEllipsePath(112, 24, [0, 49]), bandColor, 2),
    drawSolid(context, createEllipsePath(14, 13, [0, -72]), 'brass', { elevation: 0, bevel: 4 }),
    drawSolid(context, 'M-96 42C-98 -98 98 -98 96 42C80 70 -80 70 -96 42Z', ramp, {
      bevel: 12,
      details: [fillPath('M-100 22C-80 52 80 52 100 22v9C80 61 -80 61 -100 31Z', bandColor), strokePath('M-100 14C-80 44 80 44 100 14', bandColor, 1.5)],
    }),
    strokePath('M-72 -4Q-62 -36 -32 -47', HIGHLIGHT_COLOR, 6),
  ];
}

/** A square of banana leaf that lines a plate, `size` units across. */
export const drawBananaLeafLiner = (context, { size = 200 }) =>
  drawSolid(context, createRectanglePath(size, size, size * 0.2), 'herb', {
    elevation: 1.5,
    details: strokePath(
      mapRange(27, (index) => `M-130 ${index * 10 - 136}q130 2 260 14`),
      getRamp('herb')[2],
      1,
      0.45,
    ),
  });

/** A small dish of fish sauce with chili and garlic. */
export const drawNuocChamDip = (context, { radius = 42, bowlRamp }) => [
  drawDip(context, { radius, bowlRamp, ramp: '#eb9f3c' }),
  drawSpeckles(context, { count: 14, spread: [radius * 0.52], color: '#fff6dc', width: 2.6 }),
  drawRings(context, { count: 4, spread: [radius * 0.42], ramp: 'tomato' }),
];
