import { createBlobPath, createEllipsePath } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawHighlight, drawSolid, drawSpeckles } from '../shading.js';
import { createElement, fillPath, strokePath } from '../svg.js';

export const RAMPS = { crust: ['#f8cf7f', '#e5a045', '#c4782a', '#8f5018'] };

export function drawToast(context) {
  const path =
    'M-58 -26C-78 -42 -64 -72 -30 -72Q-12 -73 0 -69Q12 -73 30 -72C64 -72 78 -42 58 -26Q62 20 60 56Q60 68 46 68Q0 65 -46 68Q-60 68 -60 56Q-62 20 -58 -26Z';
  return [
    drawSolid(context, path, 'fried', { elevation: 6, bevel: 4, fill: '#c97a2b' }),
    createElement('g', { transform: 'translate(-1 -1.5) scale(.89)' }, [
      fillPath(path, '#fce6b0'),
      fillPath(
        path,
        context.addRadialGradient([
          [0, '#dd8d2c'],
          [0.65, '#eaa947'],
          [1, '#f6cd7c'],
        ]),
      ),
      strokePath(path, '#fdeaba', 4),
    ]),
    drawSpeckles(context, { count: 70, spread: [48, 54], color: '#b9671c', width: 1.8, length: 2, opacity: 0.4 }),
    drawSpeckles(context, { count: 60, spread: [50, 56], color: '#fff0c4', width: 1.7, length: 1.8, opacity: 0.65 }),
  ];
}

/** The hole winds opposite to the outline, so the nonzero fill rule leaves it open. */
const createRingPath = (random, radius, holeRadius, jitter) =>
  createBlobPath(random, radius, radius, { jitter, vertexCount: 22 }) + createEllipsePath(holeRadius);

/** A bagel or doughnut, 120 units across. `toppingRamp` adds a glaze or spread. */
export const drawBakedRing = (context, { ramp = 'crust', toppingRamp, holeRadius = 15 }) => [
  drawSolid(context, createRingPath(context.random, 60, holeRadius, 0.012), ramp, {
    elevation: 4,
    bevel: 4,
    fill: context.addRadialGradient([2, 1, 0, 1].map((index) => getRamp(ramp)[index])),
  }),
  toppingRamp && drawSolid(context, createRingPath(context.random, 52, holeRadius + 5, 0.07), toppingRamp, { elevation: 1, bevel: 3 }),
  drawHighlight(context, 40, 4, { opacity: 0.6 }),
];

/** An oval slice of toasted country bread, about 170 by 104 units. */
export function drawRusticToast(context, { ramp = '#f6d792' }) {
  const path = 'M-84 14C-88 -66 88 -66 84 14Q82 52 44 52H-44Q-82 52 -84 14Z';
  return drawSolid(context, path, 'fried', {
    elevation: 5,
    fill: getRamp(ramp)[1],
    details: [
      drawBrowning(context, { count: 8, spread: [62, 34], radius: 24, color: '#d98627', opacity: 0.45 }),
      drawSpeckles(context, { count: 50, spread: [72, 42], color: getRamp(ramp)[2], width: 2.6, length: 2 }),
      strokePath(path, '#b9681f', 12),
    ],
  });
}

/** A sugared bun with a crosshatched cookie crust, 128 units across. */
export function drawMelonPan(context) {
  const groovePaths = [-38, -13, 13, 38].map(
    (offset) => `M${offset * 0.7} -66Q${offset * 1.4} 0 ${offset * 0.7} 66M-66 ${offset * 0.7}Q0 ${offset * 1.4} 66 ${offset * 0.7}`,
  );
  return drawSolid(context, createBlobPath(context.random, 65, 64, { jitter: 0.02, vertexCount: 22 }), 'sponge', {
    elevation: 5,
    bevel: 7,
    details: [
      drawBrowning(context, { count: 12, spread: [58], radius: 20, color: '#e5a045', opacity: 0.4 }),
      strokePath(groovePaths, '#fff6cf', 6, 0.7),
      strokePath(groovePaths, '#d29c42', 2.6),
      drawSpeckles(context, { count: 120, spread: [58], color: '#ffffff', width: 1.4, length: 0.3 }),
    ],
  });
}

/** A long loaf, about 230 by 66 units. Two of them around fillings make a sub or hot dog. */
export function drawBaguette(context, { ramp = 'crust', isScored = true }) {
  const scorePaths = [-62, 0, 62].map((x) => `M${x - 26} 8Q${x - 8} -16 ${x + 26} -11Q${x + 8} 12 ${x - 26} 8Z`);
  return drawSolid(context, 'M-116 0C-112 -26 -70 -33 0 -33S112 -26 116 0C112 26 70 33 0 33S-112 26 -116 0Z', ramp, {
    elevation: 4,
    bevel: 7,
    details: [
      drawBrowning(context, { count: 7, spread: [92, 18], radius: 22, color: '#b5601a', opacity: 0.35 }),
      isScored && [strokePath(scorePaths, getRamp(ramp)[2], 3), fillPath(scorePaths, '#fdebbd')],
    ],
  });
}
