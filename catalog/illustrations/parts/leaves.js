import { createBlobPath, createClosedPath, createRectanglePath, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawSolid, drawSpeckles } from '../shading.js';
import { strokePath } from '../svg.js';

export function drawRuffledLeaf(context, { ramp = 'lettuce' }) {
  const points = mapRange(30, (index) => {
    const scale = (index % 2 ? 0.88 : 1.08) + context.random(-0.07, 0.07);
    return getPolarPoint((index / 30) * TAU, 29 * scale, 37 * scale);
  });
  const veinPath = 'M0 32Q2 0 0 -26M0 20Q-8 8 -19 4M0 20Q10 8 19 3M1 3Q-6 -9 -15 -15M1 3Q8 -9 15 -16';
  return [drawSolid(context, createClosedPath(points), ramp, { bevel: 3, elevation: 2 }), strokePath(veinPath, '#eef9c4', 1.5, 0.7)];
}

export function drawWiltedLeaf(context, { ramp = 'herb' }) {
  return [
    drawSolid(context, createBlobPath(context.random, 20, 11, { jitter: 0.3, vertexCount: 11 }), ramp, { bevel: 3, elevation: 2 }),
    strokePath('M-15 1Q0 -4 13 0M-2 -2l7 5', getRamp(ramp)[0], 1.7),
  ];
}

export function drawKimchi(context) {
  const points = [
    [-25, -13],
    [-21, -14],
    [-4, -12],
    [4, -19],
    [11, -14],
    [21, -19],
    [27, -10],
    [23, -3],
    [29, 4],
    [24, 9],
    [24, 19],
    [12, 14],
    [4, 19],
    [-5, 12],
    [-21, 14],
    [-25, 13],
  ];
  return drawSolid(context, createClosedPath(points.map(([x, y]) => [x + context.random(-2, 2), y + context.random(-2, 2)])), 'kimchi', {
    bevel: 2.6,
    fill: context.addLinearGradient(['#ffe9ac', '#fba647', '#d93a14'], [1, 0]),
    details: [
      strokePath('M-23 -5Q0 -3 15 -11M-23 0H21M-23 6Q0 4 14 11', '#ffe2a4', 1.6, 0.7),
      drawSpeckles(context, { count: 20, spread: [23, 13], color: '#b41f0c', width: 1.6, length: 1.4, opacity: 0.85 }),
    ],
  });
}

export function drawNori(context) {
  return drawSolid(context, createRectanglePath(50, 68, 2), 'seaweed', {
    elevation: 3.5,
    details: [
      strokePath(
        mapRange(10, (index) => `M-25 ${index * 7 - 31}h50`),
        getRamp('seaweed')[3],
        1.2,
        0.35,
      ),
      drawSpeckles(context, { count: 60, spread: [30, 40], color: '#86a35e', width: 1, length: 2, opacity: 0.45 }),
    ],
  });
}
