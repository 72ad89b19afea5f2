import { createClosedPath, createOpenPath, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawBlob, drawDisc } from './shapes.js';

export function drawDumpling(context) {
  const { random } = context;
  const crimpPoints = mapRange(15, (index) => {
    const [x, y] = getPolarPoint(Math.PI * (1.06 + (index / 14) * 0.88), index % 2 ? 57 : 53, index % 2 ? 47 : 40);
    return [x, y + 13];
  });
  const path = createClosedPath([[-64, 20], ...crimpPoints, [64, 20], [30, 20], [0, 23], [-30, 20]]);
  const searPath = createClosedPath(
    [
      [-56, 16],
      [-34, -3],
      [-14, -9],
      [12, -9],
      [34, -3],
      [56, 16],
      [26, 17],
      [0, 19],
      [-26, 17],
    ].map(([x, y]) => [x, y + random(-1.5, 1.5)]),
  );
  const pleatPaths = [2, 4, 6, 8, 10, 12].map((index) => {
    const [x, y] = crimpPoints[index];
    return createOpenPath([
      [x, y - 2],
      [x * 0.95 + 5, y + 6],
      [x * 0.82 + 3, y + 15],
    ]);
  });
  return drawSolid(context, path, 'dough', {
    elevation: 4,
    bevel: 2.5,
    details: [
      translateGroup([-1.5, 0], strokePath(pleatPaths, getRamp('dough')[2], 4, 0.7)),
      strokePath(pleatPaths, getRamp('dough')[3], 1.2),
      strokePath(searPath, '#f3c566', 6, 0.75),
      fillPath(
        searPath,
        context.addRadialGradient([
          [0, '#a04c14'],
          [0.6, '#c97420'],
          [1, '#e8a43e'],
        ]),
      ),
      translateGroup(
        [0, 6],
        [
          drawBrowning(context, { count: 7, spread: [36, 8], radius: 7, color: '#6a2a0a', opacity: 0.6 }),
          drawSpeckles(context, { count: 28, spread: [40, 10], color: '#fbd684', width: 1.7, length: 0.5, opacity: 0.55 }),
        ],
      ),
      strokePath('M-26 1q10 -5 20 -5', HIGHLIGHT_COLOR, 1.8, 0.55),
    ],
  });
}

/** A round bun from above. A steamed one is pleated; set `isPleated` to false and `ramp` to `crust` for a baked one. */
export function drawBun(context, { radius = 36, ramp = 'ivory', isPleated = true }) {
  const pleatPaths = mapRange(10, (index) =>
    createOpenPath([0.1, 0.45, 0.72].map((distance) => getPolarPoint((index / 10) * TAU + distance * distance * 1.1, radius * distance))),
  );
  const [, , shade, outline] = getRamp(ramp);
  return [
    drawBlob(context, { radii: [radius], ramp, jitter: 0.03, elevation: 4, bevel: radius * 0.16, isGlossy: !isPleated }),
    isPleated && [
      strokePath(pleatPaths, shade, radius * 0.1, 0.8),
      strokePath(pleatPaths, outline, 1),
      drawDisc(context, { radii: [radius * 0.13], ramp, elevation: 1 }),
    ],
  ];
}
