import { createClosedPath, interpolatePoints, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { strokePath, translateGroup } from '../svg.js';

const drawTailFin = (context) =>
  drawSolid(context, 'M-6 -8Q16 -12 36 -28Q33 -8 25 0Q33 8 36 28Q16 12 -6 8Z', '#8a7358', {
    details: strokePath('M2 -2l27 -17M2 2l27 17M2 0h20', '#f0dcb8', 1, 0.6),
  });

/** A glazed eel fillet, about 170 by 62 units. */
export function drawKabayaki(context) {
  const ribPaths = mapRange(13, (index) => `M${index * 13 - 78} -28q5 13 0 26m0 4q5 13 0 26`);
  return drawSolid(context, 'M-82 -26Q-40 -35 0 -31T82 -28Q89 0 82 28Q40 34 0 31T-82 28Q-88 0 -82 -26Z', 'glaze', {
    elevation: 4,
    bevel: 6,
    details: [
      drawBrowning(context, { count: 16, spread: [80, 26], radius: 13, color: '#5e2208', opacity: 0.65 }),
      strokePath(ribPaths, getRamp('glaze')[2], 1.5, 0.6),
      strokePath('M-84 0Q0 -4 84 1', '#6c300d', 3.5, 0.7),
      strokePath('M-66 -18l24 -3m18 0h16m30 1h18M-54 11h22m34 0h20', HIGHLIGHT_COLOR, 2.4, 0.6),
    ],
  });
}

/** A split, dried and grilled fish, flesh up with its tail to the right, about 250 by 130 units. */
export function drawHimono(context) {
  const path = 'M-100 0L-120 -22C-100 -78 10 -84 94 -9V9C10 84 -100 78 -120 22Z';
  const flakePaths = mapRange(12, (index) => `M${index * 14 - 58} -62q-2 40 -20 62q18 22 20 62`);
  return [
    translateGroup([94, 0], drawTailFin(context)),
    drawSolid(context, path, 'crust', {
      elevation: 4,
      bevel: 5,
      fill: context.addRadialGradient(['#fbe6b4', '#f4cb80', '#dc9a44']),
      details: [
        strokePath(flakePaths, '#c4782a', 1.4, 0.55),
        drawBrowning(context, { count: 14, spread: [96, 50], radius: 20, color: '#a8500f', opacity: 0.5 }),
        strokePath('M-100 0H94', '#9a5520', 8, 0.7),
        strokePath('M-96 0H90', '#fcebc6', 3),
        strokePath('M-80 -56Q-66 -26 -84 0Q-66 26 -80 56', '#8f5018', 2, 0.8),
        strokePath(path, '#74502e', 8, 0.8),
        strokePath('M-52 -40q16 -5 34 -2M-44 20h22', HIGHLIGHT_COLOR, 2.4, 0.7),
      ],
    }),
  ];
}

/** A butterflied, crumbed horse mackerel with its tail to the right, about 160 by 110 units. */
export function drawAjiFry(context) {
  // prettier-ignore
  const corners = [[58, -9], [10, -40], [-48, -57], [-64, -34], [-60, 0], [-64, 34], [-48, 57], [10, 40], [58, 9]];
  const points = corners.flatMap((corner, index) =>
    mapRange(7, (step) => interpolatePoints(corner, corners[(index + 1) % corners.length], step / 7).map((value) => value + context.random(-2, 2))),
  );
  const crumbs = { count: 130, spread: [70, 62], width: 2, length: 2.2, opacity: 0.8 };
  const [, , shade] = getRamp('crumb');
  return [
    context.transformGroup([58, 0, 0, 0.85], drawTailFin),
    drawSolid(context, createClosedPath(points), 'crumb', {
      elevation: 4,
      bevel: 5,
      details: [
        drawBrowning(context, { count: 7, spread: [52, 40], radius: 22, color: shade, opacity: 0.5 }),
        drawSpeckles(context, { ...crumbs, color: shade }),
        drawSpeckles(context, { ...crumbs, color: '#ffeab0' }),
      ],
    }),
  ];
}

/** A scored mackerel fillet with its striped skin upward, about 160 by 76 units. `browning` is the opacity of its seared patches. */
export function drawSabaFillet(context, { browning = 0.7 }) {
  const path = 'M-70 -30Q-66 -37 -52 -37C0 -39 48 -30 80 -16Q85 -2 76 10C36 26 -14 33 -68 30Q-81 29 -79 18Z';
  const stripePaths = mapRange(14, (index) => `M${index * 11 - 66} ${Math.round(index ** 2 / 12) - 38}q6 5 1 10t0 11`);
  const scorePath = 'M-30 -14L6 16M4 -14L-28 18';
  return [
    translateGroup([1, 7], drawSolid(context, path, 'dough', { elevation: 4, bevel: 3 })),
    drawSolid(context, path, 'wood', {
      elevation: 0,
      fill: context.addLinearGradient(['#48657c', '#9fb0b4', '#f4e6c4', '#f0cf8e'], [0, 1]),
      details: [
        strokePath(stripePaths, '#2c3d4d', 2.4, 0.7),
        translateGroup([0, 6], drawBrowning(context, { count: 16, spread: [70, 18], radius: 13, color: '#cf8420', opacity: browning })),
        strokePath(scorePath, '#9a5a20', 5.5, 0.8),
        strokePath(scorePath, '#fbe9c2', 2.6),
        strokePath('M-66 -6q8 -4 20 -4M26 -4h20', HIGHLIGHT_COLOR, 2, 0.7),
      ],
    }),
  ];
}
